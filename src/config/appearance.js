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
