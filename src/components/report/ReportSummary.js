import { StyleSheet, View } from 'react-native';
import { RESULT_APPEARANCE } from '../../config/appearance';
import { SPACING, useTheme } from '../../theme';
import { Card, IconSquare, Text } from '../common';

/** The outcome and the facts that head a report. */
export function ReportSummary({ report }) {
  const { colors } = useTheme();
  const { tone, icon } = RESULT_APPEARANCE[report.outcome.result];
  return (
    <Card stripeTone={tone}>
      <View style={styles.outcome}>
        <IconSquare icon={icon} tone={tone} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" color={tone}>
            {report.outcome.label}
          </Text>
          <Text variant="secondary" color="mutedText">
            {report.title}
          </Text>
        </View>
      </View>
      <View style={[styles.counts, { borderColor: colors.border }]}>
        {report.counts.map(({ result, count, label }) => (
          <View key={result} accessible aria-label={`${label}: ${count}`} style={styles.count}>
            <Text variant="title">{count}</Text>
            <Text variant="secondary" color="mutedText">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.facts}>
        {report.facts.map(({ label, value }) => (
          <View key={label} style={styles.fact}>
            <Text variant="secondary" color="mutedText">
              {label}
            </Text>
            <Text variant="secondaryStrong" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  titles: { flex: 1 },
  counts: {
    flexDirection: 'row',
    paddingVertical: SPACING.small,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  count: { flex: 1, alignItems: 'center' },
  facts: { gap: SPACING.tiny },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
