import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status as a word, an icon and a tone. */
export function Badge({ label, icon, tone = 'neutral' }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Lays badges out from the left, wrapping as needed. */
export function BadgeRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
