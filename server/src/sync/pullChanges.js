import {
  canSeeTurn,
  filterTurnState,
  filterWorkspaceState,
  findRow,
  groupChangesByTurn,
} from '@keyturn/domain';
import { assertActiveMember } from '../auth/authenticateRequest.js';
import { decodeCursor, encodeCursor, getScopeHash } from './cursor.js';
import { encodeChanges } from './encodeChanges.js';
import { readPage } from './readPage.js';
import { COLLECTIONS } from './tables.js';

const NO_CHANGES = Object.fromEntries(COLLECTIONS.map((collection) => [collection, []]));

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

function encodeVisibleRows(member, page, fields) {
  const summaries = page.turns.map((turn) => ({ ...turn, isSummary: true }));
  const turnStates = [
    ...groupChangesByTurn({ ...page, turns: summaries }),
    ...page.turnStatesById.values(),
  ];
  const removedTurnIds = turnStates
    .filter((turnState) => !canSeeTurn(member, turnState))
    .map(({ turn }) => turn.id);
  return encodeChanges(
    filterWorkspaceState(member, page, page.vendorPropertyIds),
    turnStates.map((turnState) => filterTurnState(member, turnState)).filter(Boolean),
    { ...fields, removedTurnIds },
  );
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

  return encodeVisibleRows(member, page, {
    cursor: encodeCursor(getNextCursor(member, cursor, page)),
    hasMore: page.hasMore,
    requiresReset,
  });
}

/**
 * Returns the next page of changes that the member may see, as a value or as its JSON bytes.
 * @param {object} services
 * @param {{member: object, head: {version: number, commitId: string}}} auth
 * @param {string} [since] The cursor of the previous response. One that no longer applies, after a
 *   scope change or a restored backup, yields a first pull with `requiresReset`.
 */
export async function pullChanges(services, { member, head }, since) {
  const scopeHash = getScopeHash(member);

  // Every pull of a Vendor carries all their properties, so it is never empty.
  if (since === encodeCursor({ ...head, scopeHash }) && member.role !== 'Vendor') {
    return {
      cursor: since,
      hasMore: false,
      requiresReset: false,
      changes: NO_CHANGES,
      removedTurnIds: [],
    };
  }

  const cursor = since ? decodeCursor(since) : null;
  if (cursor?.scopeHash !== scopeHash) {
    return pullPage(services, { member, cursor: null, requiresReset: Boolean(since) });
  }
  return pullPage(services, { member, cursor, requiresReset: false });
}
