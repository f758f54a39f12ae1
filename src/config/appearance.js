/** The tone and icon of each result of `getUrgency`. */
export const URGENCY_APPEARANCE = {
  due: { tone: 'danger', icon: 'alert-circle' },
  soon: { tone: 'warning', icon: 'time' },
  onTrack: { tone: 'success', icon: 'checkmark-circle' },
};

export const CLOSED_PHASE_APPEARANCE = {
  ready: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export const TRADE_ICONS = {
  cleaning: 'sparkles-outline',
  carpet: 'layers-outline',
  paint: 'color-fill-outline',
  pest: 'bug-outline',
  hvac: 'snow-outline',
  other: 'construct-outline',
};

export const ROLE_ICONS = {
  PM: 'key-outline',
  SM: 'calendar-outline',
  RM: 'map-outline',
  Tech: 'hammer-outline',
  Vendor: 'briefcase-outline',
};

/** The tone, the app's icon and the printed symbol of each inspection result. */
export const RESULT_APPEARANCE = {
  pass: { tone: 'success', icon: 'checkmark-circle', symbol: '✓' },
  fail: { tone: 'danger', icon: 'close-circle', symbol: '✕' },
  na: { tone: 'neutral', icon: 'remove-circle', symbol: '–' },
  unset: { tone: 'neutral', icon: 'ellipse-outline', symbol: '' },
};
