import { createTurnState, findPropertyByLabel, planImport } from '../../src/index.js';

const PROPERTY = {
  id: 'cedar',
  name: 'Cedar Court',
  defaultTurnDays: 7,
  timeZone: 'America/Chicago',
};
const READY_FIELDS = { phase: 'ready', readyAt: '2027-02-06T18:00:00.000Z' };

function buildTurnState(overrides) {
  return createTurnState({
    id: 'turn-1',
    propertyId: 'cedar',
    unit: '202B',
    phase: 'notStarted',
    moveOutDate: '2027-01-31',
    readyDate: '2027-02-07',
    originalReadyDate: '2027-02-07',
    moveInDate: null,
    readyAt: null,
    ...overrides,
  });
}

function planRows(rowOverrides, turnStates = []) {
  const rows = rowOverrides.map((overrides, index) => ({
    rowNumber: index + 2,
    property: null,
    unit: '202B',
    moveOutDate: null,
    readyDate: null,
    moveInDate: null,
    ...overrides,
  }));
  return planImport({
    rows,
    propertiesByLabel: new Map([[null, PROPERTY]]),
    turnStates,
    today: '2027-01-12',
  });
}

describe('a unit without a turn', () => {
  it('gets a turn that is ready after the default number of days', () => {
    const [entry] = planRows([{ moveOutDate: '2027-01-31' }]);

    expect(entry).toMatchObject({
      status: 'new',
      fields: { moveOutDate: '2027-01-31', readyDate: '2027-02-07', moveInDate: null },
    });
  });

  it('is skipped without dates, but offers a turn that starts today', () => {
    const [entry] = planRows([{}]);

    expect(entry).toMatchObject({
      status: 'skipped',
      reason: 'noDates',
      fields: { moveOutDate: '2027-01-12', readyDate: '2027-01-19' },
    });
  });

  it.each([
    ['noMoveOut', { moveInDate: '2027-02-10' }],
    ['readyBeforeMoveOut', { moveOutDate: '2027-01-31', readyDate: '2027-01-30' }],
    ['noProperty', { moveOutDate: '2027-01-31', property: 'Unknown Gardens' }],
  ])('cannot be imported for the reason %s', (reason, row) => {
    const [entry] = planRows([row]);

    expect([entry.status, entry.reason, entry.fields]).toEqual(['skipped', reason, undefined]);
  });

  it('is not matched to the same label at another property', () => {
    const [entry] = planRows(
      [{ moveOutDate: '2027-01-31' }],
      [buildTurnState({ propertyId: 'maple' })],
    );

    expect(entry.status).toBe('new');
  });
});

describe('a unit with an active turn', () => {
  it.each(['202b', 'Unit 202B'])('is unchanged when the turn is labelled %s', (unit) => {
    const [entry] = planRows([{ moveOutDate: '2027-01-31' }], [buildTurnState({ unit })]);

    expect(entry.status).toBe('unchanged');
  });

  it('gets only the move-in from a move-in report', () => {
    const [entry] = planRows([{ moveInDate: '2027-02-10' }], [buildTurnState()]);

    expect([entry.status, entry.turn.id, entry.fields]).toEqual([
      'update',
      'turn-1',
      { moveInDate: '2027-02-10' },
    ]);
  });

  it('keeps its move-in when the file has none', () => {
    const [entry] = planRows(
      [{ readyDate: '2027-02-09' }],
      [buildTurnState({ moveInDate: '2027-02-10' })],
    );

    expect(entry.fields).toEqual({ readyDate: '2027-02-09' });
  });

  it("ignores the previous resident's move-in", () => {
    const [entry] = planRows([{ moveInDate: '2024-05-01' }], [buildTurnState()]);

    expect(entry).toMatchObject({ status: 'unchanged', reason: 'previousMoveIn' });
  });

  it('moves a default ready date with the move-out', () => {
    const [entry] = planRows([{ moveOutDate: '2027-02-02' }], [buildTurnState()]);

    expect(entry.fields).toEqual({ moveOutDate: '2027-02-02', readyDate: '2027-02-09' });
  });

  it('keeps the ready date of a started turn when the move-out changes', () => {
    const [entry] = planRows(
      [{ moveOutDate: '2027-02-02' }],
      [buildTurnState({ phase: 'inProgress' })],
    );

    expect(entry.fields).toEqual({ moveOutDate: '2027-02-02' });
  });

  it('keeps an extended ready date', () => {
    const [entry] = planRows(
      [{ readyDate: '2027-02-07' }],
      [buildTurnState({ readyDate: '2027-02-12' })],
    );

    expect(entry).toMatchObject({ status: 'unchanged', reason: 'readyDateExtended' });
  });

  it('is not updated from the row of its earlier, finished turn', () => {
    const activeTurnState = buildTurnState({
      id: 'turn-2',
      moveOutDate: '2027-08-31',
      readyDate: '2027-09-07',
    });

    const [entry] = planRows(
      [{ moveOutDate: '2027-01-31' }],
      [activeTurnState, buildTurnState(READY_FIELDS)],
    );

    expect(entry).toMatchObject({ status: 'unchanged', reason: 'alreadyReady' });
  });

  it('is updated although a cancelled turn has the same move-out', () => {
    const turnStates = [buildTurnState({ id: 'turn-0', phase: 'cancelled' }), buildTurnState()];

    const [entry] = planRows([{ moveOutDate: '2027-01-31', moveInDate: '2027-02-10' }], turnStates);

    expect(entry).toMatchObject({ status: 'update', turn: { id: 'turn-1' } });
  });
});

describe('a unit with a closed turn', () => {
  it.each([
    ['alreadyReady', READY_FIELDS],
    ['alreadyCancelled', { phase: 'cancelled' }],
  ])('is unchanged by the same move-out: %s', (reason, turnFields) => {
    const [entry] = planRows([{ moveOutDate: '2027-01-31' }], [buildTurnState(turnFields)]);

    expect([entry.status, entry.reason, entry.fields]).toEqual(['unchanged', reason, undefined]);
  });

  it('is skipped for a move-out that was corrected by a few days', () => {
    const [entry] = planRows([{ moveOutDate: '2027-02-10' }], [buildTurnState(READY_FIELDS)]);

    expect(entry).toMatchObject({ status: 'skipped', reason: 'nearClosedTurn' });
  });

  it('gets a new turn for the move-out of a later lease', () => {
    const [entry] = planRows([{ moveOutDate: '2027-08-31' }], [buildTurnState(READY_FIELDS)]);

    expect(entry.status).toBe('new');
  });
});

describe('a unit on two rows', () => {
  it('gets one turn with the dates of both', () => {
    const entries = planRows([{ moveOutDate: '2027-01-31' }, { moveInDate: '2027-02-10' }]);

    expect(entries).toMatchObject([
      { status: 'new', fields: { moveOutDate: '2027-01-31', moveInDate: '2027-02-10' } },
      { status: 'skipped', reason: 'mergedRow', firstRowNumber: 2 },
    ]);
  });

  it('reports a second row that contradicts the first', () => {
    const entries = planRows([{ moveOutDate: '2027-01-31' }, { moveOutDate: '2027-02-28' }]);

    expect(entries).toMatchObject([
      { fields: { moveOutDate: '2027-01-31' } },
      { reason: 'conflictingRow' },
    ]);
  });

  it('offers only one turn when neither row has dates', () => {
    expect(planRows([{}, {}]).filter((entry) => entry.fields)).toHaveLength(1);
  });
});

describe('a unit in a building', () => {
  const buildRow = (building) => ({ building, moveOutDate: '2027-01-31' });
  const listResults = (entries) => entries.map(({ row, status }) => `${row.unit} ${status}`);

  it('keeps a label that no other building has', () => {
    expect(listResults(planRows([buildRow('A')]))).toEqual(['202B new']);
  });

  it('gets the building as a prefix when another building has its label', () => {
    const entries = planRows([buildRow('A'), buildRow('B')]);

    expect(listResults(entries)).toEqual(['A-202B new', 'B-202B new']);
  });

  it('matches the turn that has its building as a prefix', () => {
    const entries = planRows([buildRow('B')], [buildTurnState({ unit: 'B-202B' })]);

    expect(listResults(entries)).toEqual(['B-202B unchanged']);
  });

  it('matches the turn that an earlier file created without a prefix', () => {
    const entries = planRows([buildRow('A'), buildRow('B')], [buildTurnState()]);

    expect(listResults(entries)).toEqual(['202B unchanged', 'B-202B new']);
  });
});

describe('findPropertyByLabel', () => {
  const properties = [
    PROPERTY,
    { id: 'east', name: 'Cedar Court - East' },
    { id: 'penasco', name: 'Peñasco Flats' },
  ];

  it.each([
    ['CEDAR COURT - 1 Example St', 'cedar'],
    ['Cedar Court (1000001)', 'cedar'],
    ['Cedar Court - East', 'east'],
    ['penasco flats', 'penasco'],
    ['Cedar Court II', undefined],
    ['Cedar Court, Peñasco Flats', undefined],
  ])('matches %s to %s', (label, expectedId) => {
    expect(findPropertyByLabel(properties, label)?.id).toBe(expectedId);
  });
});
