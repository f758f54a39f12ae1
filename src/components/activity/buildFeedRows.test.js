import { createTurnState } from '@keyturn/domain';
import { buildFeedRows } from './buildFeedRows';

// The instants have no offset, so they are in the device's time zone, as the feed's days are.
function buildEntry(id, at, overrides) {
  return { id, at, actorId: 'tech', type: 'commentAdded', payload: {}, ...overrides };
}

/** Returns the photo ids of each entry row, for a completion with a photo and a second photo. */
function listPhotoIds({
  at = '2027-01-12T09:00:01',
  actorId = 'tech',
  itemId = 'item-1',
  note = '',
}) {
  const rows = buildFeedRows({
    ...createTurnState({}),
    evidence: [
      { id: 'photo-1', type: 'photo' },
      { id: 'photo-2', type: 'photo' },
    ],
    activityEntries: [
      buildEntry('a:0', '2027-01-12T09:00:00', {
        type: 'punchDone',
        payload: { itemId: 'item-1', evidenceId: 'photo-1' },
      }),
      buildEntry('b:0', at, {
        type: 'evidence',
        actorId,
        payload: { itemId, note, evidenceId: 'photo-2' },
      }),
    ],
  });
  return rows
    .filter(({ type }) => type === 'entry')
    .map(({ photos }) => photos.map(({ id }) => id));
}

function listEntryIds(activityEntries) {
  const rows = buildFeedRows({ ...createTurnState({}), activityEntries });
  return rows.filter(({ type }) => type === 'entry').map(({ id }) => id);
}

describe('buildFeedRows', () => {
  it('lists the newest entry first', () => {
    const entries = [
      buildEntry('a:0', '2027-01-12T10:00:00'),
      buildEntry('b:0', '2027-01-12T11:00:00'),
      buildEntry('c:1', '2027-01-12T09:00:00'),
    ];

    expect(listEntryIds(entries)).toEqual(['b:0', 'a:0', 'c:1']);
  });

  it('orders the entries of one mutation by the numeric index in their id', () => {
    const entries = ['a:2', 'a:10', 'a:0'].map((id) => buildEntry(id, '2027-01-12T09:00:00'));

    expect(listEntryIds(entries)).toEqual(['a:10', 'a:2', 'a:0']);
  });

  it('starts each day with a day row', () => {
    const activityEntries = [
      buildEntry('a:0', '2027-01-11T23:59:00'),
      buildEntry('b:0', '2027-01-12T00:01:00'),
      buildEntry('c:0', '2027-01-12T09:00:00'),
    ];

    const rows = buildFeedRows({ ...createTurnState({}), activityEntries });

    expect(rows.map(({ id }) => id)).toEqual(['2027-01-12', 'c:0', 'b:0', '2027-01-11', 'a:0']);
  });

  it('lists the photos of one batch under one entry', () => {
    expect(listPhotoIds({})).toEqual([['photo-1', 'photo-2']]);
  });

  it.each([
    ['was added later', { at: '2027-01-12T09:05:00' }],
    ['is from another member', { actorId: 'manager' }],
    ['belongs to another item', { itemId: 'item-2' }],
    ['has a note', { note: 'Close-up' }],
  ])('gives a photo its own entry when it %s', (_condition, secondPhoto) => {
    expect(listPhotoIds(secondPhoto)).toEqual([['photo-2'], ['photo-1']]);
  });
});
