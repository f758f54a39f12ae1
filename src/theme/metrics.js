export const SPACING = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24 };
export const RADII = { badge: 8, iconSquare: 12, card: 16, sheet: 24, pill: 999 };

/** The minimum width and height of anything that can be tapped with a gloved thumb. */
export const TAP_SIZE = 56;
