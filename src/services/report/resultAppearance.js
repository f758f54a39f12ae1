/** The tone, the app's icon and the printed symbol of each inspection result. */
export const RESULT_APPEARANCE = {
  pass: { tone: 'success', icon: 'checkmark-circle', symbol: '✓' },
  fail: { tone: 'danger', icon: 'close-circle', symbol: '✕' },
  na: { tone: 'neutral', icon: 'remove-circle', symbol: '–' },
  unset: { tone: 'neutral', icon: 'ellipse-outline', symbol: '' },
};
