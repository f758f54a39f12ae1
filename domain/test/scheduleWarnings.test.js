import { getScheduleConflict, listVisibleStalls, reachesMoveIn } from '../src/index.js';

describe('getScheduleConflict', () => {
  it.each([
    ['2027-02-28', 'beforeMoveOut'],
    ['2027-03-01', null],
    ['2027-03-08', null],
    ['2027-03-09', 'afterReady'],
    [null, null],
  ])('classifies %s in a turn from March 1 to 8 as %s', (scheduledDate, expectedConflict) => {
    const turn = { moveOutDate: '2027-03-01', readyDate: '2027-03-08' };

    expect(getScheduleConflict(turn, scheduledDate)).toBe(expectedConflict);
  });
});

describe('reachesMoveIn', () => {
  it.each([
    ['2027-03-09', '2027-03-10', false],
    ['2027-03-10', '2027-03-10', true],
    ['2027-03-10', null, false],
  ])('for proposedDate %s and moveInDate %s is %s', (proposedDate, moveInDate, expected) => {
    expect(reachesMoveIn({ moveInDate }, proposedDate)).toBe(expected);
  });
});

describe("listVisibleStalls when the device's clock is behind the server's", () => {
  const now = '2027-03-01T15:00:00Z';

  function listCauses({ phase = 'inProgress', skipsStallForFutureBookings = false, ...fields }) {
    const assignment = { statusChangedAt: now, scheduledDate: null, stalled: true, ...fields };
    const property = { timeZone: 'America/Chicago', skipsStallForFutureBookings };
    return listVisibleStalls(
      { turn: { phase }, vendorAssignments: [assignment] },
      property,
      now,
    ).map(({ cause }) => cause);
  }

  it('attributes the flag of a contacted vendor to the unchanged status', () => {
    expect(listCauses({ status: 'contacted' })).toEqual(['statusUnchanged']);
  });

  it('attributes the flag to a date that ends before the timeout', () => {
    expect(listCauses({ status: 'confirmed', scheduledDate: '2027-03-01' })).toEqual([
      'missedDate',
    ]);
  });

  it('attributes the flag to the date when the property exempts future bookings', () => {
    expect(
      listCauses({
        status: 'confirmed',
        scheduledDate: '2027-03-20',
        skipsStallForFutureBookings: true,
      }),
    ).toEqual(['missedDate']);
  });

  it('ignores the flag on a closed turn', () => {
    expect(listCauses({ status: 'contacted', phase: 'cancelled' })).toEqual([]);
  });
});
