import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text, useTextColor } from './Text';
import { Touchable } from './Touchable';

function getVariantColors({ colors, tones }, variant) {
  return {
    primary: { backgroundColor: colors.action, color: 'onAction' },
    secondary: { backgroundColor: colors.field, color: 'text' },
    tinted: { backgroundColor: tones.info.tint, color: 'info' },
    danger: { backgroundColor: tones.danger.tint, color: 'danger' },
    link: { backgroundColor: colors.transparent, color: 'info' },
  }[variant];
}

/**
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.accessibilityLabel] Replaces `label` for screen readers.
 * @param {string} [props.icon]
 * @param {'primary'|'secondary'|'tinted'|'danger'|'link'} [props.variant]
 * @param {boolean} [props.isCompact] In a `ButtonRow`, takes only the width of its label.
 */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  onPress,
}) {
  const { backgroundColor, color } = getVariantColors(useTheme(), variant);
  const indicatorColor = useTextColor(color);
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        { backgroundColor },
        !isCompact && styles.growing,
        isDisabled && styles.disabled,
        style,
      ]}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator color={indicatorColor} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    maxWidth: '100%',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
  },
  growing: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
