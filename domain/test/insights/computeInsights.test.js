import { computeInsights } from '../../src/index.js';

const CEDAR_COURT = { id: 'cedar', name: 'Cedar Court', timeZone: 'America/Chicago' };
const MAPLE_ROW = { id: 'maple', name: 'Maple Row', timeZone: 'America/Chicago' };

/** By default the turn takes 5 days and is ready on its original ready date. */
function buildReadyTurn({ extensionDayCount = 0, vendorJobs = [], ...overrides } = {}) {
  return {
    propertyId: 'cedar',
    phase: 'ready',
    moveOutDate: '2027-03-05',
    originalReadyDate: '2027-03-10',
    readyAt: '2027-03-10T18:00:00.000Z',
    outcome: { extensionDayCount, vendorJobs },
    ...overrides,
  };
}

function computeForTurns(turns, overrides) {
  return computeInsights({
    turns,
    properties: [MAPLE_ROW, CEDAR_COURT],
    periodDays: 30,
    todayByPropertyId: { cedar: '2027-03-17', maple: '2027-03-17' },
    ...overrides,
  });
}

describe('median days to ready', () => {
  it('is 5 for turns of 2, 5 and 30 days', () => {
    const turns = ['2027-03-08', '2027-03-05', '2027-02-08'].map((moveOutDate) =>
      buildReadyTurn({ moveOutDate }),
    );

    expect(computeForTurns(turns).medianDays).toBe(5);
  });

  it('is 6.5 for turns of 5 and 8 days', () => {
    expect(
      computeForTurns([buildReadyTurn(), buildReadyTurn({ moveOutDate: '2027-03-02' })]).medianDays,
    ).toBe(6.5);
  });

  it('counts a turn that was ready before its move-out as 0 days', () => {
    expect(computeForTurns([buildReadyTurn({ moveOutDate: '2027-03-12' })]).medianDays).toBe(0);
  });

  it('is null without turns', () => {
    expect(computeForTurns([])).toMatchObject({ medianDays: null, onTimePercent: null, weeks: [] });
  });
});

describe('on-time rate', () => {
  it('counts a turn that met only its extended date as late', () => {
    const extendedTurn = buildReadyTurn({
      originalReadyDate: '2027-03-08',
      readyDate: '2027-03-11',
    });

    expect(computeForTurns([buildReadyTurn(), buildReadyTurn(), extendedTurn]).onTimePercent).toBe(
      67,
    );
  });

  it('counts 23:30 at the property on the ready date as on time', () => {
    expect(
      computeForTurns([buildReadyTurn({ readyAt: '2027-03-11T05:30:00.000Z' })]).onTimePercent,
    ).toBe(100);
  });
});

describe('scope', () => {
  it('starts a 30-day period 29 days before today', () => {
    const turns = ['2027-02-15T18:00:00.000Z', '2027-02-16T18:00:00.000Z'].map((readyAt) =>
      buildReadyTurn({ readyAt }),
    );

    expect(computeForTurns(turns).results).toMatchObject([{ finishedDate: '2027-02-16' }]);
  });

  it.each(['cancelled', 'punch'])('leaves out a turn in phase %s', (phase) => {
    expect(computeForTurns([buildReadyTurn({ phase, readyAt: null })]).results).toEqual([]);
  });

  it('leaves out the turns of other properties', () => {
    expect(computeForTurns([buildReadyTurn()], { properties: [MAPLE_ROW] }).results).toEqual([]);
  });
});

it('gives each property its own figures', () => {
  const turns = [
    buildReadyTurn(),
    buildReadyTurn({ propertyId: 'maple', readyAt: '2027-03-13T18:00:00.000Z' }),
  ];

  expect(computeForTurns(turns).properties).toMatchObject([
    { property: { id: 'cedar' }, medianDays: 5, onTimePercent: 100 },
    { property: { id: 'maple' }, medianDays: 8, onTimePercent: 0 },
  ]);
});

it('lists weeks from Monday, including empty ones, up to the current week', () => {
  const sundayTurn = buildReadyTurn({
    moveOutDate: '2027-02-19',
    readyAt: '2027-02-28T18:00:00.000Z',
  });

  expect(computeForTurns([sundayTurn, buildReadyTurn()]).weeks).toMatchObject([
    { startDate: '2027-02-22', medianDays: 9 },
    { startDate: '2027-03-01', medianDays: null },
    { startDate: '2027-03-08', medianDays: 5 },
    { startDate: '2027-03-15', medianDays: null },
  ]);
});

it('adds up the days of extensions', () => {
  const turns = [2, 0, 3].map((extensionDayCount, index) =>
    buildReadyTurn({ id: `turn-${index}`, extensionDayCount }),
  );

  expect(computeForTurns(turns).extensions).toMatchObject({
    dayCount: 5,
    results: [{ turn: { id: 'turn-0' } }, { turn: { id: 'turn-2' } }],
  });
});

it('ranks vendors by late jobs among their scheduled, completed jobs', () => {
  const createJobs = (vendorId, delays) => delays.map((daysLate) => ({ vendorId, daysLate }));
  const vendorJobs = [
    ...createJobs('carpet', [4]),
    ...createJobs('paint', [1, 2, 0, null]),
    ...createJobs('pest', [0]),
  ];

  expect(computeForTurns([buildReadyTurn({ vendorJobs })]).lateVendors).toMatchObject([
    { vendorId: 'paint', jobCount: 3, lateJobs: [{ daysLate: 1 }, { daysLate: 2 }] },
    { vendorId: 'carpet', jobCount: 1, lateJobs: [{ daysLate: 4 }] },
  ]);
});
