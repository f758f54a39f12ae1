import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill that draws 44 pt high inside a 56 pt tap target. `role` is `radio`, or `checkbox` for a toggle. */
export function Chip({
  label,
  accessibilityLabel = label,
  role = 'radio',
  trailingIcon,
  isSelected = false,
  onPress,
}) {
  const { colors } = useTheme();
  const color = isSelected ? 'onAction' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.pill, pillColors]}>
        <Text variant="secondaryStrong" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips. It extends through the gutter of its parent. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 44,
    flexDirection: 'row',
    gap: SPACING.tiny,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
