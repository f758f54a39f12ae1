import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** Lays buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
