import { createSerialQueue } from '../createSerialQueue';
import { readConfirmedState, writeConfirmedState } from '../database/confirmedTables';
import {
  deleteOutboxEntries,
  insertOutboxEntries,
  readOutbox,
  updateOutboxEntries,
} from '../database/outboxTable';
import {
  deletePhotoUploads,
  readPhotoUploads,
  upsertPhotoUploads,
} from '../database/photoUploadTable';
import { replayOutbox } from './projection';

/**
 * @typedef {object} ReplicaState
 * @property {{cursor: string|null, workspaceState: object, turnStatesById: Map<string, object>}} confirmedState
 * @property {import('../database/outboxTable').OutboxEntry[]} outbox
 * @property {Map<string, import('../database/photoUploadTable').PhotoUpload>} photoUploads
 * @property {import('./projection').Projection} projection
 * @property {string|null} undoableId The first outbox entry whose Undo timeout is still running.
 */

/** The row operations of an update. An update can also set `confirmedState`, `projection` and `undoableId`. */
const EMPTY_UPDATE = {
  insertedEntries: [],
  updatedEntries: [],
  deletedEntryIds: [],
  upsertedUploads: [],
  deletedUploads: [],
};

async function writeUpdate(database, state, update) {
  if (update.confirmedState)
    await writeConfirmedState(database, state.confirmedState, update.confirmedState);
  await insertOutboxEntries(database, update.insertedEntries);
  await updateOutboxEntries(database, update.updatedEntries);
  await deleteOutboxEntries(database, update.deletedEntryIds);
  await upsertPhotoUploads(database, update.upsertedUploads);
  await deletePhotoUploads(database, update.deletedUploads);
}

function updateOutbox(outbox, { insertedEntries, updatedEntries, deletedEntryIds }) {
  if (insertedEntries.length + updatedEntries.length + deletedEntryIds.length === 0) return outbox;
  const deletedIds = new Set(deletedEntryIds);
  const fieldsById = new Map(
    updatedEntries.map(({ previousId, ...fields }) => [previousId, fields]),
  );
  return outbox
    .filter(({ id }) => !deletedIds.has(id))
    .map((entry) => (fieldsById.has(entry.id) ? { ...entry, ...fieldsById.get(entry.id) } : entry))
    .concat(insertedEntries);
}

function updatePhotoUploads(photoUploads, { upsertedUploads, deletedUploads }) {
  if (upsertedUploads.length + deletedUploads.length === 0) return photoUploads;
  const nextUploads = new Map(photoUploads);
  for (const upload of upsertedUploads) nextUploads.set(upload.evidenceId, upload);
  for (const upload of deletedUploads) nextUploads.delete(upload.evidenceId);
  return nextUploads;
}

function getNextState(state, update, member) {
  const { confirmedState = state.confirmedState, undoableId = state.undoableId } = update;
  const outbox = updateOutbox(state.outbox, update);
  const isProjectionCurrent = confirmedState === state.confirmedState && outbox === state.outbox;
  const projection =
    update.projection ??
    (isProjectionCurrent ? state.projection : replayOutbox(confirmedState, outbox, member));
  return {
    confirmedState,
    outbox,
    projection,
    undoableId,
    photoUploads: updatePhotoUploads(state.photoUploads, update),
  };
}

/**
 * Loads one member's local data and keeps SQLite and memory identical.
 * @param {{database: object, member: object, onChange: (state: ReplicaState) => void}} options
 */
export async function openReplica({ database, member, onChange }) {
  const enqueueTask = createSerialQueue();
  const confirmedState = await readConfirmedState(database);
  const outbox = await readOutbox(database);
  const photoUploads = await readPhotoUploads(database);
  let state = {
    confirmedState,
    outbox,
    photoUploads,
    projection: replayOutbox(confirmedState, outbox, member),
    undoableId: null,
  };
  onChange(state);

  /**
   * Commits one update in one SQLite transaction, then publishes the new state. Updates run one at
   * a time, so `createUpdate` sees the current state.
   * @param {(state: ReplicaState) => object|null|Promise<object|null>} createUpdate `null` changes nothing.
   * @returns {Promise<object|null>} The update.
   */
  function commitUpdate(createUpdate) {
    return enqueueTask(async () => {
      const partialUpdate = await createUpdate(state);
      if (!partialUpdate) return null;
      const update = { ...EMPTY_UPDATE, ...partialUpdate };
      await database.withTransactionAsync(() => writeUpdate(database, state, update));
      state = getNextState(state, update, member);
      onChange(state);
      return update;
    });
  }

  return {
    member,
    getState: () => state,
    commitUpdate,
    close: () => enqueueTask(() => database.closeAsync()),
  };
}
