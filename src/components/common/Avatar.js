import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { Text } from './Text';

function getInitials(name) {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 28 }) {
  const { tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tones.info.tint }]}
    >
      <Text variant={size >= 40 ? 'bodyStrong' : 'caption'} color="info" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
