import { LIMITS } from '@keyturn/domain';
import { listEntryUploads } from './createOutbox';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8; the rest is left for the envelope. */
const MAX_BATCH_LENGTH = LIMITS.pushBytes / 4;

/** Returns the queued entries that precede the one whose Undo timeout is running. */
export function listSendableEntries({ outbox, undoableId }) {
  const endIndex = undoableId ? outbox.findIndex(({ id }) => id === undoableId) : outbox.length;
  return outbox.slice(0, endIndex).filter(({ status }) => status === 'queued');
}

function takeBatch(entries, maxCount) {
  const mutations = [];
  let batchLength = 0;
  for (const { id, type, createdAt, args } of entries.slice(0, maxCount)) {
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

/**
 * Resolves to the results of `mutations`, or to `null` when they must be sent in smaller batches:
 * a proxy can have a lower body limit than the API. A single mutation over that limit is rejected,
 * so that it blocks no later one.
 */
async function sendBatch({ api, clock }, mutations, signal) {
  try {
    const { results } = await api.pushMutations({ sentAt: clock.getNow(), mutations }, signal);
    return results;
  } catch (error) {
    if (error.status !== 413) throw error;
    if (mutations.length > 1) return null;
    const [{ id }] = mutations;
    return [{ id, status: 'rejected', error: { code: 'mutation_too_large', details: {} } }];
  }
}

/** Sends the sendable entries, in as many requests as the limits require, and records the results. */
export async function pushOutbox({ replica, api, clock }, signal) {
  let maxCount = LIMITS.pushMutationCount;
  let mutations = takeBatch(listSendableEntries(replica.getState()), maxCount);
  while (mutations.length > 0) {
    const results = await sendBatch({ api, clock }, mutations, signal);
    if (results) await replica.commitUpdate((state) => recordResults(state, mutations, results));
    else maxCount = Math.floor(mutations.length / 2);
    mutations = takeBatch(listSendableEntries(replica.getState()), maxCount);
  }
}
