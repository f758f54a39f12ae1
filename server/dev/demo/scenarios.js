/**
 * @typedef {object} Scenario One demo turn. Days are offsets from today.
 * @property {string} property A key of `PROPERTIES`.
 * @property {string} unit
 * @property {[number, number, number?]} days Move-out, ready and move-in.
 * @property {string} [tech] A key of the logins.
 * @property {number} [doneCount] Completed punch items.
 * @property {[string, number, number, number?][]} [jobs] Trade, status steps, scheduled day and day of the last step.
 * @property {{dayCount: number, reason: string, decision?: string}} [extension]
 * @property {{kind: string, outcome: 'draft'|'passed'|'failed'}} [inspection]
 * @property {number} [lastDay] The day of the last work. The default is yesterday.
 * @property {'punch'|'ready'|'cancelled'} [finalPhase]
 */

const ALL_ITEMS = Infinity;
const HISTORY_TURN_COUNT = 44;
const PASSED_INSPECTION = { kind: 'final', outcome: 'passed' };

/** @type {Scenario[]} */
const ACTIVE_SCENARIOS = [
  {
    property: 'maple',
    unit: '118',
    days: [-9, -2, 2],
    tech: 'dana',
    doneCount: 14,
    jobs: [
      ['paint', 3, -5, -5],
      ['cleaning', 2, 0],
    ],
    finalPhase: 'punch',
  },
  {
    property: 'cedar',
    unit: '204',
    days: [-5, 2, 5],
    tech: 'luis',
    doneCount: 3,
    accessNote: 'Key at the office',
    jobs: [
      ['paint', 1, 1, -3],
      ['cleaning', 2, 2],
      ['pest', 3, -1],
    ],
    extension: {
      dayCount: 3,
      reason: 'The replacement countertop arrives in three days. I can set it the day after.',
    },
    comment: 'Countertop is ordered. The supplier will call the office.',
  },
  {
    property: 'harbor',
    unit: '7',
    days: [-7, 0],
    tech: 'dana',
    doneCount: ALL_ITEMS,
    jobs: [['cleaning', 3, -1]],
    inspection: PASSED_INSPECTION,
  },
  {
    property: 'cedar',
    unit: '310',
    days: [-6, 1, 8],
    tech: 'luis',
    doneCount: ALL_ITEMS,
    inspection: { kind: 'final', outcome: 'failed' },
  },
  {
    property: 'maple',
    unit: '04',
    days: [-6, 2],
    tech: 'luis',
    doneCount: ALL_ITEMS,
    inspection: { kind: 'final', outcome: 'draft' },
  },
  {
    property: 'harbor',
    unit: '22',
    days: [-5, 3],
    tech: 'dana',
    doneCount: 9,
    jobs: [['carpet', 2, -1]],
    extension: {
      dayCount: 5,
      reason: 'The subfloor under the dishwasher is still wet.',
      decision: 'escalate',
    },
  },
  {
    property: 'cedar',
    unit: '12B',
    days: [-1, 6, 14],
    tech: 'luis',
    doneCount: 2,
    accessNote: 'Lockbox on the patio gate',
    jobs: [['paint', 2, 0]],
  },
  {
    property: 'maple',
    unit: '221',
    days: [-4, 2],
    tech: 'dana',
    doneCount: 7,
    jobs: [['hvac', 2, 2]],
    extension: { dayCount: 2, reason: 'Waiting for a blower motor.', decision: 'approve' },
  },
  {
    property: 'harbor',
    unit: '39-06',
    days: [-1, 7],
    tech: 'dana',
    inspection: { kind: 'moveOut', outcome: 'failed' },
  },
  { property: 'cedar', unit: '105', days: [-1, 6], jobs: [['paint', 0, 3]] },
  {
    property: 'maple',
    unit: '202B',
    days: [-2, 5, 12],
    tech: 'luis',
    doneCount: 5,
    jobs: [['cleaning', 1, 4]],
  },
  {
    property: 'harbor',
    unit: '15',
    days: [-3, 4],
    tech: 'dana',
    doneCount: ALL_ITEMS,
    jobs: [['carpet', 2, 1]],
    finalPhase: 'punch',
  },
  { property: 'cedar', unit: '402', days: [4, 11, 18], tech: 'luis' },
  { property: 'maple', unit: '131', days: [9, 16] },
  { property: 'harbor', unit: '31', days: [14, 21, 28], tech: 'dana' },
];

/** Returns one of the turns of the last 90 days, which get faster over time. */
function buildHistoryScenario(index) {
  const lastDay = -2 * (HISTORY_TURN_COUNT - index) + 1;
  const actualDayCount = 8 - Math.floor(index / 9) + (index % 3);
  const moveOutDay = lastDay - actualDayCount;
  const property = ['cedar', 'maple', 'cedar', 'harbor', 'maple'][index % 5];
  return {
    property,
    unit: String(501 + index),
    days: [moveOutDay, moveOutDay + 8],
    tech: property === 'cedar' ? 'luis' : 'dana',
    doneCount: ALL_ITEMS,
    jobs: [
      ['paint', 3, lastDay - (index % 4 === 0 ? 3 : 1), lastDay - 1],
      ['cleaning', 3, lastDay - (index % 11 === 0 ? 1 : 0)],
    ],
    extension:
      actualDayCount > 9
        ? { dayCount: 2, reason: 'The painter came two days late.', decision: 'approve' }
        : undefined,
    inspection: PASSED_INSPECTION,
    lastDay,
    finalPhase: 'ready',
  };
}

/** @type {Scenario[]} */
export const SCENARIOS = [
  ...Array.from({ length: HISTORY_TURN_COUNT }, (_value, index) => buildHistoryScenario(index)),
  {
    property: 'cedar',
    unit: '216',
    days: [-12, -5],
    lastDay: -11,
    comment: 'The resident renewed after all.',
    finalPhase: 'cancelled',
  },
  ...ACTIVE_SCENARIOS,
];
