import { StyleSheet, View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconSquare({ icon, tone = 'neutral' }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.square, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconSquare,
  },
});
