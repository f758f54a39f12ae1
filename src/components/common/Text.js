import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY, useTheme } from '../../theme';

/** Resolves the name of a tone (`danger`) or of a theme colour (`mutedText`) to a text colour. */
export function useTextColor(color) {
  const { colors, tones } = useTheme();
  return tones[color]?.text ?? colors[color];
}

/** @param {{variant?: keyof typeof TYPOGRAPHY, color?: string}} props See `useTextColor` for `color`. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const textColor = useTextColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: textColor }, style]}
      {...props}
    />
  );
}
