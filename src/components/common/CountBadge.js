import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A count at the top right corner of its parent, which must say the count in its own label. */
export function CountBadge({ count }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View aria-hidden style={styles.anchor}>
      <View style={[styles.badge, { backgroundColor: colors.action, borderColor: colors.card }]}>
        <Text variant="caption" color="onAction" allowFontScaling={false}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: -7, left: 12, width: 40, alignItems: 'flex-start' },
  badge: {
    minWidth: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
