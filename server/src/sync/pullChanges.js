import {
  canSeeTurn,
  createWorkspaceState,
  filterTurnState,
  filterWorkspaceState,
  findRow,
  groupChangesByTurn,
} from '@keyturn/domain';
import { assertActiveMember } from '../auth/authenticateRequest.js';
import { buildChanges } from './buildChanges.js';
import { decodeCursor, encodeCursor, getScopeHash } from './cursor.js';
import { omitFieldWrites } from './omitFieldWrites.js';
import { readPage } from './readPage.js';

const NO_CHANGES = buildChanges(createWorkspaceState(), []);

function getNextCursor(member, cursor, page) {
  const nextCursor = {
    version: page.version,
    commitId: page.commitId,
    scopeHash: getScopeHash(member),
  };
  if (!page.hasMore) return nextCursor;
  const summaryVersion = cursor ? (cursor.page?.summaryVersion ?? 0) : page.version;
  return { ...nextCursor, page: { ...page.lastTurn, summaryVersion } };
}

function filterPage(member, page) {
  const summaries = page.turns.map((turn) => ({ ...turn, isSummary: true }));
  const turnStates = [
    ...groupChangesByTurn({ ...page, turns: summaries }),
    ...page.turnStatesById.values(),
  ];
  const visibleStates = turnStates
    .map((turnState) => filterTurnState(member, omitFieldWrites(turnState)))
    .filter(Boolean);
  return {
    changes: buildChanges(
      filterWorkspaceState(member, page, page.vendorPropertyIds),
      visibleStates,
    ),
    removedTurnIds: turnStates
      .filter((turnState) => !canSeeTurn(member, turnState))
      .map(({ turn }) => turn.id),
  };
}

async function pullPage(services, { member, cursor, requiresReset }) {
  const page = await readPage(services, member, cursor);

  // The page is a later snapshot than authentication, so it can hold a newer row of the member.
  const currentMember = page && (findRow(page.members, member.id) ?? member);
  assertActiveMember(currentMember);
  const isFromOtherHistory = cursor !== null && cursor.commitId !== page.cursorCommitId;
  if (isFromOtherHistory || getScopeHash(currentMember) !== getScopeHash(member)) {
    return pullPage(services, { member: currentMember, cursor: null, requiresReset: true });
  }

  return {
    cursor: encodeCursor(getNextCursor(member, cursor, page)),
    hasMore: page.hasMore,
    requiresReset,
    ...filterPage(member, page),
  };
}

/**
 * Returns the next page of changes that the member may see.
 * @param {object} services
 * @param {{member: object, head: {commitId: string}}} auth
 * @param {string} [since] The cursor of the previous response. One that no longer applies, after a
 *   scope change or a restored backup, yields a first pull with `requiresReset`.
 */
export async function pullChanges(services, { member, head }, since) {
  const cursor = since ? decodeCursor(since) : null;
  if (cursor?.scopeHash !== getScopeHash(member)) {
    return pullPage(services, { member, cursor: null, requiresReset: Boolean(since) });
  }

  // Every pull of a Vendor carries all their properties, so it is never empty.
  const isUpToDate = cursor.commitId === head.commitId && !cursor.page && member.role !== 'Vendor';
  if (isUpToDate) {
    return {
      cursor: since,
      hasMore: false,
      requiresReset: false,
      changes: NO_CHANGES,
      removedTurnIds: [],
    };
  }
  return pullPage(services, { member, cursor, requiresReset: false });
}
