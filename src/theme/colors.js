const SHARED_COLORS = {
  action: '#2563eb',
  onAction: '#ffffff',
  onInverse: '#ffffff',
  inverseAction: '#b4ccff',
  photoBackground: '#000000',
  transparent: 'transparent',
};

/** Each tone has a `text` colour, a `tint` to put behind that text, and a `stripe` for shapes. */
export const THEMES = {
  light: {
    scheme: 'light',
    colors: {
      ...SHARED_COLORS,
      background: '#f4f5f7',
      card: '#ffffff',
      field: '#eceef2',
      border: '#e2e5ea',
      text: '#111827',
      mutedText: '#566070',
      inverse: '#1f2430',
      mutedAction: '#a8c1f7',
      backdrop: 'rgba(0, 0, 0, 0.5)',
    },
    tones: {
      neutral: { text: '#566070', tint: '#eceef2', stripe: '#566070' },
      info: { text: '#1d4ed8', tint: '#e3edff', stripe: '#2563eb' },
      danger: { text: '#b91c1c', tint: '#fde8e8', stripe: '#ef4444' },
      warning: { text: '#92400e', tint: '#fff1d6', stripe: '#f59e0b' },
      success: { text: '#166534', tint: '#dcf7e5', stripe: '#16a34a' },
    },
    floatingShadow: '0 6px 16px rgba(17, 24, 39, 0.25)',
  },
  dark: {
    scheme: 'dark',
    colors: {
      ...SHARED_COLORS,
      background: '#111113',
      card: '#1d1d20',
      field: '#2a2a2e',
      border: '#303035',
      text: '#f5f5f6',
      mutedText: '#a6a9b2',
      inverse: '#38383e',
      mutedAction: '#2c4478',
      backdrop: 'rgba(0, 0, 0, 0.65)',
    },
    tones: {
      neutral: { text: '#a6a9b2', tint: '#2a2a2e', stripe: '#a6a9b2' },
      info: { text: '#8ab4ff', tint: '#18284a', stripe: '#2563eb' },
      danger: { text: '#fb8a8a', tint: '#3b1a1c', stripe: '#f05252' },
      warning: { text: '#fbbf24', tint: '#372a10', stripe: '#f59e0b' },
      success: { text: '#4ade80', tint: '#12301f', stripe: '#16a34a' },
    },
    floatingShadow: '0 6px 16px rgba(0, 0, 0, 0.5)',
  },
};
