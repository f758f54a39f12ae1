import Ionicons from '@expo/vector-icons/Ionicons';
import { useTextColor } from './Text';

/** A decorative Ionicons glyph. `color` names a tone or a theme colour. */
export function Icon({ name, size = 22, color = 'text' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useTextColor(color)} />;
}
