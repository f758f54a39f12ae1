import {
  compareUnits,
  getDaysToReady,
  getUnitKey,
  getUrgency,
  isMoveInAtRisk,
  isUnitOccupied,
} from '../src/index.js';

const TURN = {
  phase: 'punch',
  moveOutDate: '2027-02-28',
  readyDate: '2027-03-07',
  moveInDate: null,
};

it.each([
  ['2027-03-03', 4, 'onTrack'],
  ['2027-03-04', 3, 'soon'],
  ['2027-03-06', 1, 'soon'],
  ['2027-03-07', 0, 'due'],
  ['2027-03-09', -2, 'due'],
])(
  'on %s a turn that is due on March 7 has %i days and the urgency %s',
  (today, dayCount, urgency) => {
    expect(getDaysToReady(TURN, today)).toBe(dayCount);
    expect(getUrgency(dayCount)).toBe(urgency);
  },
);

it.each([
  [{}, '2027-03-09', false],
  [{ moveInDate: '2027-03-07' }, '2027-03-01', true],
  [{ moveInDate: '2027-03-08' }, '2027-03-05', false],
  [{ moveInDate: '2027-03-08' }, '2027-03-06', true],
  [{ moveInDate: '2027-03-07', phase: 'ready' }, '2027-03-06', false],
])('isMoveInAtRisk of %j on %s is %p', (fields, today, isAtRisk) => {
  expect(isMoveInAtRisk({ ...TURN, ...fields }, today)).toBe(isAtRisk);
});

it('counts a unit as occupied until the move-out date', () => {
  expect(['2027-02-27', '2027-02-28'].map((today) => isUnitOccupied(TURN, today))).toEqual([
    true,
    false,
  ]);
});

it('sorts unit labels naturally', () => {
  expect(['202B', '10', '39-06', '202a', '04', '2'].sort(compareUnits)).toEqual([
    '2',
    '04',
    '10',
    '39-06',
    '202a',
    '202B',
  ]);
});

it('treats unit labels as equal when only spaces and letter case differ', () => {
  expect(getUnitKey({ propertyId: 'a', unit: ' 202b ' })).toBe(
    getUnitKey({ propertyId: 'a', unit: '202B' }),
  );
});

it('treats one label at two properties as two units', () => {
  expect(getUnitKey({ propertyId: 'a', unit: '1' })).not.toBe(
    getUnitKey({ propertyId: 'b', unit: '1' }),
  );
});
