import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';

/** One row of a card that a virtualized list renders row by row. */
export function GroupedRow({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** A card that draws a divider between its children. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, borderBottomWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
