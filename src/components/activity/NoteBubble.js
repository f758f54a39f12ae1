import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Text } from '../common';

/** Text that a member typed, selectable so that it can be copied. Renders nothing without `text`. */
export function NoteBubble({ text }) {
  const { colors } = useTheme();
  if (!text) return null;
  return (
    <View style={[styles.bubble, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Text selectable variant="secondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.iconSquare,
  },
});
