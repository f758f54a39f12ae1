import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

/**
 * A card of labelled values in two columns. Facts without a value are skipped.
 * @param {{facts: {label: string, value?: string, isWide?: boolean, color?: string}[]}} props
 */
export function FactGrid({ facts }) {
  return (
    <Card style={styles.grid}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, isWide, color }) => (
          <View key={label} accessible style={isWide ? styles.wideFact : styles.fact}>
            <Text variant="secondary" color="mutedText">
              {label}
            </Text>
            <Text selectable variant="bodyStrong" color={color}>
              {value}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.medium },
  fact: { flexGrow: 1, flexBasis: '40%' },
  wideFact: { width: '100%' },
});
