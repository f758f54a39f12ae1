import { StyleSheet, View } from 'react-native';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS_BY_TONE = {
  neutral: 'information-circle',
  info: 'information-circle',
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

/** A tinted message. Renders nothing without `message`. */
export function Notice({ message, tone = 'danger', icon = ICONS_BY_TONE[tone] }) {
  const { tones } = useTheme();
  useErrorAnnouncement(tone === 'danger' ? message : null);
  if (!message) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <Text variant="secondaryStrong" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 14,
    borderRadius: RADII.card,
  },
  message: { flex: 1 },
});
