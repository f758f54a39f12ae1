import { LIMITS } from '@keyturn/domain';
import { listEntryUploads } from './createOutbox';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8; the rest is left for the envelope. */
const MAX_BATCH_LENGTH = LIMITS.pushBytes / 4;

/** Returns the queued entries that precede the one whose Undo timeout is running. */
export function listSendableEntries({ outbox, undoableId }) {
  const endIndex = undoableId ? outbox.findIndex(({ id }) => id === undoableId) : outbox.length;
  return outbox.slice(0, endIndex).filter(({ status }) => status === 'queued');
}

function takeBatch(entries) {
  const mutations = [];
  let batchLength = 0;
  for (const { id, type, createdAt, args } of entries.slice(0, LIMITS.pushMutationCount)) {
    const mutation = { id, type, createdAt, args };
    batchLength += JSON.stringify(mutation).length;
    if (batchLength > MAX_BATCH_LENGTH && mutations.length > 0) break;
    mutations.push(mutation);
  }
  return mutations;
}

function recordResults(state, mutations, results) {
  const appliedMutations = mutations.filter(
    (_mutation, index) => results[index].status === 'applied',
  );
  return {
    updatedEntries: results.map(({ id, status, error = null }) => ({
      previousId: id,
      id,
      status: status === 'applied' ? 'acknowledged' : 'rejected',
      error,
    })),
    upsertedUploads: listEntryUploads(state, appliedMutations).map((upload) => ({
      ...upload,
      status: 'queued',
    })),
    // Only a rejection changes what the screens show.
    projection: appliedMutations.length === mutations.length ? state.projection : undefined,
  };
}

/** Sends the sendable entries, in as many requests as the limits require, and records the results. */
export async function pushOutbox({ replica, api, clock }, signal) {
  let mutations = takeBatch(listSendableEntries(replica.getState()));
  while (mutations.length > 0) {
    const { results } = await api.pushMutations({ sentAt: clock.getNow(), mutations }, signal);
    await replica.commitUpdate((state) => recordResults(state, mutations, results));
    mutations = takeBatch(listSendableEntries(replica.getState()));
  }
}
