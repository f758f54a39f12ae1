const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const { medium, semiBold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.9 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 2;
export const MAX_PINNED_FONT_SCALE = 1.4;
