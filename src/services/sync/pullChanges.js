import { findRow, groupChangesByTurn } from '@keyturn/domain';
import { mergePages } from './mergePages';

/**
 * Returns the `uploads` that the server no longer has, as after a restored backup. Evidence that is
 * absent from the phone counts only after a reset: otherwise its turn is a summary or out of scope.
 */
function listLostUploads(uploads, { turnStatesById }, isReset) {
  return uploads.filter(({ evidenceId, description }) => {
    const evidence = findRow(turnStatesById.get(description.turnId)?.evidence ?? [], evidenceId);
    return evidence ? evidence.uploadState !== 'uploaded' : isReset;
  });
}

/**
 * Acknowledged entries are deleted with the last page, so no projection lacks their changes. A reset
 * queues them again: a restored backup can lack them, and an id applies only once.
 */
function settleAcknowledgedEntries(ids, { isReset, hasMore }) {
  if (!isReset) return { deletedEntryIds: hasMore ? [] : ids };
  return {
    updatedEntries: ids.map((id) => ({ previousId: id, id, status: 'queued', error: null })),
  };
}

/** `finishedUploads` ended before the pull began, so its pages must show them as uploaded. */
function commitPages(replica, pages, finishedUploads) {
  const { cursor, hasMore } = pages[pages.length - 1];
  const isReset = pages.some((page) => page.requiresReset);

  return replica.commitUpdate((state) => {
    const hasChanges = cursor !== state.confirmedState.cursor;
    const confirmedState = hasChanges
      ? mergePages(state.confirmedState, pages, replica.member.id)
      : state.confirmedState;
    const acknowledgedIds = state.outbox
      .filter(({ status }) => status === 'acknowledged')
      .map(({ id }) => id);
    const lostUploads = listLostUploads(finishedUploads, confirmedState, isReset);
    if (!hasChanges && acknowledgedIds.length === 0 && lostUploads.length === 0) return null;

    return {
      confirmedState,
      ...settleAcknowledgedEntries(acknowledgedIds, { isReset, hasMore }),
      upsertedUploads: lostUploads.map((upload) => ({ ...upload, status: 'queued' })),
    };
  });
}

/** Pulls every page. Only a first pull into an empty database commits page by page. */
export async function pullChanges({ replica, api }, signal) {
  const { confirmedState, photoUploads } = replica.getState();
  const finishedUploads = [...photoUploads.values()].filter(({ status }) => status === 'uploaded');
  let { cursor } = confirmedState;
  const commitsEachPage = cursor === null;
  let uncommittedPages = [];
  let hasMore = true;

  while (hasMore) {
    const page = await api.pullChanges(cursor, signal);
    ({ cursor, hasMore } = page);
    uncommittedPages.push(page);
    if (commitsEachPage || !hasMore) {
      await commitPages(replica, uncommittedPages, finishedUploads);
      uncommittedPages = [];
    }
  }
}

/** Replaces the summary of a closed turn with all its rows. */
export async function pullTurn({ replica, api }, turnId, signal) {
  const { changes } = await api.getTurn(turnId, signal);
  const [turnState] = groupChangesByTurn(changes);
  await replica.commitUpdate(({ confirmedState }) => ({
    confirmedState: {
      ...confirmedState,
      turnStatesById: new Map(confirmedState.turnStatesById).set(turnId, turnState),
    },
  }));
}
