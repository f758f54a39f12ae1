import { selectHistoryEntries } from './historySelectors';

it('omits a closed turn whose property is not on the phone', () => {
  const turn = { propertyId: 'cedar', phase: 'cancelled', closedAt: '2027-01-12T15:00:00.000Z' };

  expect(selectHistoryEntries.resultFunc([{ turn }], {}, {})).toEqual([]);
});
