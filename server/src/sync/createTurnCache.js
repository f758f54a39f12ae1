import { groupChangesByTurn, TURN_CHILD_COLLECTIONS } from '@keyturn/domain';
import { LRUCache } from 'lru-cache';
import { runPrepared } from '../database/runPrepared.js';
import { selectCollection } from './tables.js';

/** About 50 MB of heap, or 650 turns with 60 punch items and 100 activity entries each. */
const MAX_ROW_COUNT = 150_000;

/**
 * Returns a select expression named `revisionsByTurnId`. A revision names the commit that last
 * changed a turn. A version alone would not do: a rollback or a restored backup reuses versions.
 * @param {string} condition SQL that selects the turns.
 */
export function selectRevisions(condition) {
  return `(
    select coalesce(json_object_agg(id, concat(version, '/', (
      select commit_id from workspace_commits
      where workspace_id = $workspaceId and version = turns.version
    ))), '{}')
    from turns where workspace_id = $workspaceId and ${condition}
  ) as "revisionsByTurnId"`;
}

const STORED_ROWS = { includesFieldWrites: true };
const READ_TURNS_SQL = `
  select ${selectRevisions('id = any($turnIds)')},
    ${selectCollection('turns', 'id = any($turnIds)', STORED_ROWS)},
    ${TURN_CHILD_COLLECTIONS.map((name) => selectCollection(name, 'turn_id = any($turnIds)', STORED_ROWS))}`;

function countRows({ turnState }) {
  return TURN_CHILD_COLLECTIONS.reduce((sum, collection) => sum + turnState[collection].length, 1);
}

/**
 * Keeps recently used turns in memory, because every phone that sees a turn pulls all its rows after
 * each change. An entry is used only while PostgreSQL reports its revision, so processes that share
 * a database need no coordination.
 */
export function createTurnCache() {
  const entriesByKey = new LRUCache({ maxSize: MAX_ROW_COUNT, sizeCalculation: countRows });

  /** `turnState` must equal the stored rows at `revision`, and must never be modified. */
  function storeTurn(turnState, revision) {
    const { workspaceId, id } = turnState.turn;
    entriesByKey.set(`${workspaceId}/${id}`, { revision, turnState });
  }

  /**
   * Returns the turns at the given revisions, with `fieldWrites`.
   * @param {import('knex').Knex} database A Knex instance or transaction.
   * @param {string} workspaceId
   * @param {Record<string, string>} revisionsByTurnId The value of `selectRevisions`.
   * @returns {Promise<Map<string, object>|null>} By turn id, or `null` when a turn has changed since
   *   its revision was read. That cannot happen under the workspace's lock or within one snapshot.
   */
  async function loadTurns(database, workspaceId, revisionsByTurnId) {
    const turnStatesById = new Map();
    const missingIds = [];
    for (const [turnId, revision] of Object.entries(revisionsByTurnId)) {
      const entry = entriesByKey.get(`${workspaceId}/${turnId}`);
      if (entry?.revision === revision) turnStatesById.set(turnId, entry.turnState);
      else missingIds.push(turnId);
    }
    if (missingIds.length === 0) return turnStatesById;

    const [rows] = await runPrepared(database, READ_TURNS_SQL, {
      workspaceId,
      turnIds: missingIds,
    });
    for (const turnState of groupChangesByTurn(rows)) {
      storeTurn(turnState, rows.revisionsByTurnId[turnState.turn.id]);
      turnStatesById.set(turnState.turn.id, turnState);
    }
    const isCurrent = missingIds.every(
      (id) => rows.revisionsByTurnId[id] === revisionsByTurnId[id],
    );
    return isCurrent ? turnStatesById : null;
  }

  return { loadTurns, storeTurn, clearTurns: () => entriesByKey.clear() };
}
