import { createTurnState } from '@keyturn/domain';
import { selectBoardEntries, selectDuplicateUnitKeys } from './boardSelectors';

const PROPERTIES = [
  { id: 'cedar', timeZone: 'America/Chicago' },
  { id: 'palm', timeZone: 'Pacific/Honolulu' },
];

function buildTurnState(unit, fields) {
  return createTurnState({
    id: unit,
    unit,
    propertyId: 'cedar',
    phase: 'inProgress',
    moveOutDate: '2027-03-01',
    readyDate: '2027-03-10',
    ...fields,
  });
}

function indexByTurnId(turnStates) {
  return new Map(turnStates.map((turnState) => [turnState.turn.id, turnState]));
}

function buildState(turnStates, { pendingStates = [], now = '2027-03-05T18:00:00Z' } = {}) {
  const projection = {
    workspaceState: { properties: PROPERTIES },
    confirmedTurnStates: indexByTurnId(turnStates),
    pendingTurnStates: indexByTurnId(pendingStates),
  };
  return { clock: { now }, replica: { projection } };
}

function listUnits(turnStates, options) {
  return selectBoardEntries(buildState(turnStates, options)).map(({ turn }) => turn.unit);
}

describe('selectBoardEntries', () => {
  it('puts a move-in at risk before an overdue turn', () => {
    const overdueTurn = buildTurnState('1', { readyDate: '2027-03-02' });
    const atRiskTurn = buildTurnState('2', { moveInDate: '2027-03-10' });

    expect(listUnits([overdueTurn, atRiskTurn])).toEqual(['2', '1']);
  });

  it('puts the turn with fewer days to ready first', () => {
    const turnStates = [buildTurnState('1'), buildTurnState('2', { readyDate: '2027-03-09' })];

    expect(listUnits(turnStates)).toEqual(['2', '1']);
  });

  it('orders equally urgent turns by the natural order of their units', () => {
    const turnStates = [buildTurnState('10'), buildTurnState('2B'), buildTurnState('2')];

    expect(listUnits(turnStates)).toEqual(['2', '2B', '10']);
  });

  it.each(['ready', 'cancelled'])('omits a %s turn', (phase) => {
    expect(listUnits([buildTurnState('1', { phase }), buildTurnState('2')])).toEqual(['2']);
  });

  it('orders a turn by its unsent ready date', () => {
    const turnStates = [buildTurnState('1'), buildTurnState('2')];
    const pendingStates = [buildTurnState('2', { readyDate: '2027-03-09' })];

    expect(listUnits(turnStates, { pendingStates })).toEqual(['2', '1']);
  });

  it('omits a turn that an unsent action closed', () => {
    const pendingStates = [buildTurnState('1', { phase: 'cancelled' })];

    expect(listUnits([buildTurnState('1')], { pendingStates })).toEqual([]);
  });

  it('counts the days to ready from the date at each property', () => {
    const turnStates = [buildTurnState('1'), buildTurnState('2', { propertyId: 'palm' })];

    const entries = selectBoardEntries(buildState(turnStates, { now: '2027-03-06T07:00:00Z' }));

    expect(entries.map(({ daysToReady }) => daysToReady)).toEqual([4, 5]);
  });

  it('replaces only the entry of the turn that changed among 600', () => {
    const turnStates = Array.from({ length: 600 }, (_value, index) =>
      buildTurnState(String(index)),
    );
    const previousEntries = new Set(selectBoardEntries(buildState(turnStates)));
    const changedStates = [buildTurnState('0', { phase: 'punch' }), ...turnStates.slice(1)];

    const entries = selectBoardEntries(buildState(changedStates, '2027-03-05T18:01:00Z'));

    expect(entries.filter((entry) => !previousEntries.has(entry))).toMatchObject([{ id: '0' }]);
  });
});

describe('selectDuplicateUnitKeys', () => {
  it('finds two active turns of one unit, ignoring letter case', () => {
    const state = buildState([buildTurnState('12B'), buildTurnState('12b'), buildTurnState('14')]);

    expect([...selectDuplicateUnitKeys(state)]).toEqual(['cedar/12b']);
  });
});
