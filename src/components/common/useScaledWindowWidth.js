import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme';

/** Returns the window width divided by the font scale, so that one breakpoint covers small screens and large text. */
export function useScaledWindowWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE);
}
