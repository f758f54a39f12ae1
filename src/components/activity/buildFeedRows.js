import { findRow } from '@keyturn/domain';
import dayjs from 'dayjs';
import { getDeviceDate } from '../../services/getDeviceDate';

/** The photos of one Evidence sheet are separate entries that are recorded within this interval. */
const PHOTO_BATCH_INTERVAL_MS = 5000;

/** The entries of one mutation share `at` and have the ids `<mutationId>:<index>`. */
function getEntryIndex({ id }) {
  return Number(id.slice(id.lastIndexOf(':') + 1));
}

function sortOldestFirst(entries) {
  return [...entries].sort(
    (a, b) => Date.parse(a.at) - Date.parse(b.at) || getEntryIndex(a) - getEntryIndex(b),
  );
}

function isInPhotoBatch(entry, firstEntry) {
  return (
    entry.type === 'evidence' &&
    !entry.payload.note &&
    entry.actorId === firstEntry.actorId &&
    entry.payload.itemId === firstEntry.payload.itemId &&
    Date.parse(entry.at) - Date.parse(firstEntry.at) <= PHOTO_BATCH_INTERVAL_MS
  );
}

/** @returns {{entry: object, photos: object[]}[]} Oldest first. A batch of photos is listed under its first entry. */
function attachPhotos({ activityEntries, evidence }) {
  const photosById = new Map(
    evidence.filter(({ type }) => type === 'photo').map((row) => [row.id, row]),
  );
  const events = [];
  let lastPhotoEvent = null;
  for (const entry of sortOldestFirst(activityEntries)) {
    const photo = photosById.get(entry.payload.evidenceId);
    if (!photo) {
      events.push({ entry, photos: [] });
    } else if (lastPhotoEvent && isInPhotoBatch(entry, lastPhotoEvent.entry)) {
      lastPhotoEvent.photos.push(photo);
    } else {
      lastPhotoEvent = { entry, photos: [photo] };
      events.push(lastPhotoEvent);
    }
  }
  return events;
}

function isSameDay(entry, otherEntry) {
  return Boolean(otherEntry) && dayjs(entry.at).isSame(otherEntry.at, 'day');
}

/** Returns the rows of a turn's feed, newest first: a `day` row, then the `entry` rows of that day. */
export function buildFeedRows(turnState) {
  const events = attachPhotos(turnState).reverse();
  return events.flatMap(({ entry, photos }, index) => {
    const entryRow = {
      type: 'entry',
      id: entry.id,
      entry,
      photos,
      isLast: !isSameDay(entry, events[index + 1]?.entry),
      hasReport: findRow(turnState.inspections, entry.payload.inspectionId)?.state === 'finished',
    };
    if (isSameDay(entry, events[index - 1]?.entry)) return [entryRow];
    const date = getDeviceDate(entry.at);
    return [{ type: 'day', id: date, date }, entryRow];
  });
}
