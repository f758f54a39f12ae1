import {
  addDays,
  combineChanges,
  countDaysBetween,
  getLocalDate,
  getNextOrder,
  groupByArea,
  groupChangesByTurn,
  mergeTurnChanges,
  schema,
} from '../src/index.js';
import { catchDomainError, createTestWorkspace } from './support/createTestWorkspace.js';

describe('schema', () => {
  it.each([
    ['name', '  04 ', '04'],
    ['name', '🚿', '🚿'],
    ['optionalNote', undefined, ''],
    ['date', '2028-02-29', '2028-02-29'],
    ['id', 'result:rework', 'result:rework'],
    ['timeZone', 'Pacific/Honolulu', 'Pacific/Honolulu'],
    ['optionalPhone', '+1 (312) 555-0142', '+1 (312) 555-0142'],
    ['boolean', false, false],
  ])('%s parses %p as %p', (parserName, value, expectedValue) => {
    expect(schema[parserName](value, 'field')).toBe(expectedValue);
  });

  it.each([
    ['name', '   ', 'required'],
    ['name', 204, 'type'],
    ['name', 'a\0b', 'characters'],
    ['name', '\ud83d', 'characters'],
    ['date', '2027-02-29', 'date'],
    ['date', '2027-03-01T00:00:00Z', 'date'],
    ['date', '0001-01-01', 'date'],
    ['newId', 'result:rework', 'type'],
    ['timeZone', 'Not/AZone', 'timeZone'],
    ['email', 'sam@example.com?subject=Hi', 'email'],
    ['optionalPhone', '555', 'phone'],
    ['boolean', 'true', 'type'],
  ])('%s rejects %j by the rule %s', (parserName, value, rule) => {
    const error = catchDomainError(() => schema[parserName](value, 'unit'));

    expect(error).toMatchObject({ code: 'invalid_argument', details: { field: 'unit', rule } });
  });

  it.each([
    ['name', 200],
    ['note', 2000],
  ])('%s holds at most %i characters', (parserName, limit) => {
    const parseLength = (length) =>
      catchDomainError(() => schema[parserName]('a'.repeat(length), 'field'));

    expect(parseLength(limit)).toBeNull();
    expect(parseLength(limit + 1).details).toMatchObject({ rule: 'maxLength', limit });
  });

  it.each([
    [0, 'min'],
    [6, 'max'],
    [1.5, 'integer'],
    ['3', 'integer'],
  ])('integer(1, 5) rejects %p by the rule %s', (value, rule) => {
    expect(catchDomainError(() => schema.integer(1, 5)(value, 'field')).details.rule).toBe(rule);
  });

  it('object drops unknown keys', () => {
    expect(schema.object({ unit: schema.name })({ unit: '1', phase: 'ready' })).toEqual({
      unit: '1',
    });
  });

  it('partial tells a cleared field from an absent one', () => {
    const parse = schema.partial({ techId: schema.optional(schema.id), note: schema.optionalNote });

    expect(parse({ techId: null })).toStrictEqual({ techId: null });
  });
});

describe('dates', () => {
  it.each([
    ['Pacific/Honolulu', '2026-10-31'],
    ['Asia/Tokyo', '2026-11-01'],
  ])('getLocalDate returns the date in %s', (timeZone, expectedDate) => {
    expect(getLocalDate('2026-11-01T05:00:00Z', timeZone)).toBe(expectedDate);
  });

  it('addDays crosses the end of a year', () => {
    expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
  });

  it('countDaysBetween counts whole days across a change of daylight saving time', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });
});

describe('checklists', () => {
  const items = [
    { id: 'c', area: 'kitchen', order: 7 },
    { id: 'b', area: 'Bath', order: 1 },
    { id: 'a', area: 'Kitchen', order: 1 },
  ];

  it('groupByArea ignores letter case and sorts by order, then id', () => {
    expect(groupByArea(items)).toMatchObject([
      { area: 'Kitchen', items: [{ id: 'a' }, { id: 'c' }] },
      { area: 'Bath', items: [{ id: 'b' }] },
    ]);
  });

  it('getNextOrder follows the highest order', () => {
    expect([getNextOrder([]), getNextOrder(items)]).toEqual([0, 8]);
  });
});

describe('state', () => {
  it('mergeTurnChanges replaces a row in its position and appends a new one', () => {
    const changes = { punchItems: [{ id: 'newItem' }, { id: 'plainItem', done: true }] };

    const { punchItems } = mergeTurnChanges(createTestWorkspace().getTurnState(), changes);

    expect(punchItems).toMatchObject([
      { id: 'plainItem', done: true },
      { id: 'photoItem' },
      { id: 'newItem' },
    ]);
  });

  it('mergeTurnChanges keeps the identity of unchanged rows and collections', () => {
    const turnState = createTestWorkspace().getTurnState();

    const mergedState = mergeTurnChanges(turnState, {
      punchItems: [{ id: 'plainItem' }],
      evidence: [],
    });

    expect(mergedState.punchItems[1]).toBe(turnState.punchItems[1]);
    expect(mergedState.evidence).toBe(turnState.evidence);
  });

  it('combineChanges concatenates rows by collection', () => {
    expect(combineChanges({ turns: [1] }, { turns: [2], evidence: [3] })).toEqual({
      turns: [1, 2],
      evidence: [3],
    });
  });

  it('groupChangesByTurn gives each turn its own rows', () => {
    const changes = { turns: [{ id: 'a' }, { id: 'b' }], evidence: [{ turnId: 'b' }] };

    expect(groupChangesByTurn(changes)).toMatchObject([
      { evidence: [] },
      { evidence: [{ turnId: 'b' }] },
    ]);
  });
});
