import { groupChangesByTurn } from '@keyturn/domain';
import { mergePages } from './mergePages';

/** Acknowledged entries leave the outbox together with the last page, so their work never flickers away. */
function commitPages(replica, pages) {
  const { cursor, hasMore } = pages[pages.length - 1];
  return replica.commitUpdate(({ confirmedState, outbox }) => {
    const deletedEntryIds = hasMore
      ? []
      : outbox.filter(({ status }) => status === 'acknowledged').map(({ id }) => id);
    if (cursor === confirmedState.cursor && deletedEntryIds.length === 0) return null;

    const update = { confirmedState: mergePages(confirmedState, pages, replica.member.id) };
    if (!pages.some((page) => page.requiresReset)) return { ...update, deletedEntryIds };
    // A restored backup can lack acknowledged work. Sending it again is safe, since an id applies once.
    return {
      ...update,
      updatedEntries: deletedEntryIds.map((id) => ({
        previousId: id,
        id,
        status: 'queued',
        error: null,
      })),
    };
  });
}

/** Pulls every page. Only a first pull into an empty database commits page by page. */
export async function pullChanges({ replica, api }, signal) {
  let { cursor } = replica.getState().confirmedState;
  const commitsEachPage = cursor === null;
  let uncommittedPages = [];
  let hasMore = true;

  while (hasMore) {
    const page = await api.pullChanges(cursor, signal);
    ({ cursor, hasMore } = page);
    uncommittedPages.push(page);
    if (commitsEachPage || !hasMore) {
      await commitPages(replica, uncommittedPages);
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
