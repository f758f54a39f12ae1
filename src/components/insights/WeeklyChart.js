import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { SPACING, useTheme } from '../../theme';
import { Card, Text } from '../common';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
/** With more weeks, a bar is narrower than its value's text. */
const MAX_LABELLED_WEEK_COUNT = 14;

/** A bar for each week's median days to ready. The last week is the current one. */
export function WeeklyChart({ weeks, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const maxDays = Math.max(...weeks.map(({ medianDays }) => medianDays ?? 0));
  const isDense = weeks.length > MAX_LABELLED_WEEK_COUNT;
  const title = t('insights:topics.weeks');

  function getBarStyle(medianDays, index) {
    if (medianDays === null) return { height: MIN_BAR_HEIGHT, backgroundColor: colors.field };
    return {
      height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * medianDays) / Math.max(1, maxDays)),
      backgroundColor: index === weeks.length - 1 ? colors.action : colors.mutedAction,
    };
  }

  return (
    <Card label={title} style={styles.card} onPress={onPress}>
      <Text variant="sectionLabel" color="mutedText">
        {title}
      </Text>
      {isDense && (
        <Text variant="secondary" color="mutedText">
          {t('insights:slowestWeek', { count: maxDays })}
        </Text>
      )}
      <View style={[styles.bars, isDense && styles.denseBars]}>
        {weeks.map(({ startDate, medianDays }, index) => (
          <View key={startDate} style={styles.column}>
            {!isDense && medianDays !== null && (
              <Text
                variant="caption"
                color="mutedText"
                maxFontSizeMultiplier={1}
                style={styles.value}
              >
                {Math.round(medianDays)}
              </Text>
            )}
            <View style={[styles.bar, getBarStyle(medianDays, index)]} />
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="secondary" color="mutedText">
          {formatDate(weeks[0].startDate)}
        </Text>
        <Text variant="secondary" color="mutedText">
          {t('insights:thisWeek')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.tiny },
  denseBars: { gap: 2 },
  column: { flex: 1, gap: 2 },
  value: { marginHorizontal: -SPACING.tiny, textAlign: 'center' },
  bar: { borderRadius: 6 },
  axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
