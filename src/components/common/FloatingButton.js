import { StyleSheet } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Button } from './Button';

/** A pill-shaped primary button for the `floatingAction` of a screen. */
export function FloatingButton(props) {
  const { floatingShadow } = useTheme();
  return <Button isCompact style={[styles.button, { boxShadow: floatingShadow }]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    paddingLeft: 18,
    paddingRight: SPACING.large,
    borderRadius: RADII.pill,
  },
});
