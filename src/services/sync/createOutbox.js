import { getMutationTurnId } from '@keyturn/domain';
import { describeChanges } from './describeChanges';
import { applyMutation, createDraft, getTurnState } from './projection';

/** Returns the photo uploads that belong to outbox `entries`. */
export function listEntryUploads({ photoUploads }, entries) {
  return entries.map((entry) => photoUploads.get(entry.args.evidence?.id)).filter(Boolean);
}

function listRejectedEntries({ outbox }, ids) {
  return outbox.filter(({ id, status }) => status === 'rejected' && ids.includes(id));
}

function createRemoval(state, entries) {
  return {
    deletedEntryIds: entries.map(({ id }) => id),
    deletedUploads: listEntryUploads(state, entries),
  };
}

/** Returns the user's operations on the outbox. None of them uses the network. */
export function createOutbox({ replica, photoFiles, clock, createId }) {
  function deletePhotoFiles(update) {
    return Promise.all(
      update.deletedUploads.map(({ fileName }) => photoFiles.deletePhoto(fileName)),
    );
  }

  function createEntry(draft, { type, args }) {
    const mutation = { id: createId(), type, args, createdAt: clock.getNow() };
    const changes = applyMutation(draft, mutation, replica.member);
    const turnState = getTurnState(draft, getMutationTurnId(mutation));
    return {
      ...mutation,
      description: describeChanges(changes, draft.workspaceState, turnState),
      status: 'queued',
      error: null,
    };
  }

  async function storePhoto({ args, description }, photoUri) {
    const evidenceId = args.evidence.id;
    const fileName = `${replica.member.id}/${evidenceId}.jpg`;
    await photoFiles.savePhoto(fileName, photoUri);
    return { evidenceId, fileName, description, status: 'blocked', errorCode: null };
  }

  /**
   * Validates and saves `actions`, all or none. Rejects with `DomainError` for an invalid action.
   * @param {{type: string, args: object, photoUri?: string}[]} actions `photoUri` is the JPEG file of `args.evidence`.
   * @param {{isUndoable?: boolean}} [options] Undoable actions are not sent until their Undo timeout ends.
   * @returns {Promise<string|null>} The id to pass to `undoActions`.
   */
  async function submitActions(actions, { isUndoable = false } = {}) {
    const update = await replica.commitUpdate(async (state) => {
      const projection = createDraft(state.projection);
      const insertedEntries = actions.map((action) => createEntry(projection, action));
      const upsertedUploads = [];
      for (const [index, { photoUri }] of actions.entries()) {
        if (photoUri) upsertedUploads.push(await storePhoto(insertedEntries[index], photoUri));
      }
      return {
        insertedEntries,
        upsertedUploads,
        projection,
        undoableId: isUndoable ? insertedEntries[0].id : null,
      };
    });
    return update.undoableId;
  }

  /** Removes the last submitted actions. Resolves to `false` when their Undo timeout has ended. */
  async function undoActions(undoableId) {
    const update = await replica.commitUpdate((state) => {
      if (state.undoableId !== undoableId) return null;
      const startIndex = state.outbox.findIndex(({ id }) => id === undoableId);
      return { ...createRemoval(state, state.outbox.slice(startIndex)), undoableId: null };
    });
    if (update) await deletePhotoFiles(update);
    return update !== null;
  }

  /** @param {string} [expectedId] Ends only this timeout, not that of a later action. */
  function endUndoTimeout(expectedId) {
    return replica.commitUpdate(({ undoableId }) => {
      const isRunning = expectedId ? undoableId === expectedId : undoableId !== null;
      return isRunning ? { undoableId: null } : null;
    });
  }

  /** Queues rejected entries again in their original order. The server stores the result of each id, so they get new ids. */
  function retryRejected(ids) {
    return replica.commitUpdate((state) => ({
      updatedEntries: listRejectedEntries(state, ids).map((entry) => ({
        previousId: entry.id,
        id: createId(),
        status: 'queued',
        error: null,
      })),
    }));
  }

  async function discardRejected(ids) {
    await deletePhotoFiles(
      await replica.commitUpdate((state) => createRemoval(state, listRejectedEntries(state, ids))),
    );
  }

  return { submitActions, undoActions, endUndoTimeout, retryRejected, discardRejected };
}
