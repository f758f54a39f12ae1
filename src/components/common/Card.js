import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Touchable } from './Touchable';

/**
 * A bordered surface. With `onPress` and `label`, the whole card is a button.
 * @param {{stripeTone?: string, label?: string, onPress?: () => void}} props
 */
export function Card({ stripeTone, label, onPress, style, children }) {
  const { colors, tones } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    stripeTone && styles.striped,
    style,
  ];
  const content = (
    <>
      {stripeTone && (
        <View style={[styles.stripe, { backgroundColor: tones[stripeTone].stripe }]} />
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable label={label} style={cardStyle} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.medium,
    padding: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  striped: { paddingLeft: 20 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
