import { hex as getContrastRatio } from 'wcag-contrast';
import { THEMES } from './colors';

function listTextPairs({ colors, tones }) {
  const surfaceNames = ['background', 'card', 'field'];
  const textColorsByName = { text: colors.text, mutedText: colors.mutedText };
  for (const [name, tone] of Object.entries(tones)) textColorsByName[name] = tone.text;

  return [
    ...Object.entries(textColorsByName).flatMap(([name, color]) =>
      surfaceNames.map((surfaceName) => [`${name} on ${surfaceName}`, color, colors[surfaceName]]),
    ),
    ...Object.entries(tones).map(([name, tone]) => [`${name} on its tint`, tone.text, tone.tint]),
    ['onAction on action', colors.onAction, colors.action],
    ['onInverse on inverse', colors.onInverse, colors.inverse],
    ['inverseAction on inverse', colors.inverseAction, colors.inverse],
  ];
}

describe.each(Object.values(THEMES))('the $scheme theme', (theme) => {
  it.each(listTextPairs(theme))(
    'gives %s a contrast of 4.5:1',
    (_name, textColor, backgroundColor) => {
      expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
