import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE, TYPOGRAPHY, useTheme } from '../../theme';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the font scale of a header or action bar, so that large text leaves room for the scrolling content. */
export function PinnedFontScale({ children }) {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Resolves the name of a tone (`danger`) or of a theme colour (`mutedText`) to a text colour. */
export function useTextColor(color) {
  const { colors, tones } = useTheme();
  return tones[color]?.text ?? colors[color];
}

/** @param {{variant?: keyof typeof TYPOGRAPHY, color?: string}} props See `useTextColor` for `color`. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const textColor = useTextColor(color);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[TYPOGRAPHY[variant], { color: textColor }, style]}
      {...props}
    />
  );
}
