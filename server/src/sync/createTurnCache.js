import { groupChangesByTurn, mergeTurnChanges, TURN_CHILD_COLLECTIONS } from '@keyturn/domain';
import { LRUCache } from 'lru-cache';
import { runPrepared } from '../database/runPrepared.js';
import { selectCollection } from './tables.js';

/** About 650 turns with 60 punch items and 100 activity entries each. */
const MAX_ROW_COUNT = 150_000;

/**
 * Returns a select expression named `revisionsByTurnId`. A revision, `<version>/<commitId>`, names
 * the commit that last changed a turn. A version alone would not do: a rollback or a restored backup
 * reuses versions.
 * @param {string} [turnQuery] SQL that selects the `id` and `version` of the turns.
 */
export function selectRevisions(
  turnQuery = 'select id, version from turns where workspace_id = $workspaceId and id = any($turnIds)',
) {
  return `(
    select coalesce(json_object_agg(id, concat(version, '/', (
      select commit_id from workspace_commits
      where workspace_id = $workspaceId and version = turn.version
    ))), '{}')
    from (${turnQuery}) turn
  ) as "revisionsByTurnId"`;
}

const STORED_ROW_OPTIONS = { includesFieldWrites: true };
const UNCACHED_ROW_CONDITION = `
  turn_id = any($turnIds) and version > coalesce((base.versions ->> turn_id)::bigint, -1)`;

// `base` omits a cached revision that is not in the database's history, so that turn is read whole.
const READ_TURNS_SQL = `
  with base as (
    select coalesce(jsonb_object_agg(turn_id, version), '{}') as versions
    from unnest($turnIds::text[], $cachedRevisions::text[]) as cached(turn_id, revision)
    join workspace_commits on workspace_id = $workspaceId
      and version = split_part(revision, '/', 1)::bigint
      and commit_id::text = split_part(revision, '/', 2)
  )
  select base.versions as "baseVersionsByTurnId", ${selectRevisions()},
    ${selectCollection('turns', 'id = any($turnIds)', STORED_ROW_OPTIONS)},
    ${TURN_CHILD_COLLECTIONS.map((name) => selectCollection(name, UNCACHED_ROW_CONDITION, STORED_ROW_OPTIONS))}
  from base`;

function countRows({ turnState }) {
  return TURN_CHILD_COLLECTIONS.reduce((sum, collection) => sum + turnState[collection].length, 1);
}

/**
 * Keeps recently used turns in memory, because every phone that sees a turn pulls all its rows after
 * each change. An entry is used only while PostgreSQL reports its revision, so processes that share
 * a database need no coordination. A write must therefore set `version` on both the child row and
 * its turn, and must never delete a child row.
 */
export function createTurnCache() {
  const entriesByKey = new LRUCache({ maxSize: MAX_ROW_COUNT, sizeCalculation: countRows });

  /** `turnState` must equal the stored rows at `revision`, and must never be modified. */
  function storeTurn(turnState, revision) {
    const { workspaceId, id } = turnState.turn;
    entriesByKey.set(`${workspaceId}/${id}`, { revision, turnState });
  }

  /** Returns the current entry of each turn. Only the rows that its cached entry lacks are read. */
  async function readEntries(database, workspaceId, turnIds) {
    const cachedEntries = turnIds.map((turnId) => entriesByKey.get(`${workspaceId}/${turnId}`));
    const [row] = await runPrepared(database, READ_TURNS_SQL, {
      workspaceId,
      turnIds,
      cachedRevisions: cachedEntries.map((entry) => entry?.revision),
    });
    return groupChangesByTurn(row).map(({ turn, ...childRows }) => {
      const baseState = Object.hasOwn(row.baseVersionsByTurnId, turn.id)
        ? cachedEntries[turnIds.indexOf(turn.id)].turnState
        : undefined;
      return {
        revision: row.revisionsByTurnId[turn.id],
        turnState: mergeTurnChanges(baseState, { turns: [turn], ...childRows }),
      };
    });
  }

  /**
   * Returns the turns at the given revisions, with `fieldWrites`.
   * @param {import('knex').Knex} database A Knex instance or transaction.
   * @param {string} workspaceId
   * @param {Record<string, string>} revisionsByTurnId The value of `selectRevisions`.
   * @returns {Promise<Map<string, object>|null>} By turn id, or `null` when a revision is no longer
   *   current: the turn has changed, or the clean-up job has deleted its commit.
   */
  async function loadTurns(database, workspaceId, revisionsByTurnId) {
    const turnStatesById = new Map();
    const outdatedIds = [];
    for (const [turnId, revision] of Object.entries(revisionsByTurnId)) {
      const entry = entriesByKey.get(`${workspaceId}/${turnId}`);
      if (entry?.revision === revision) turnStatesById.set(turnId, entry.turnState);
      else outdatedIds.push(turnId);
    }
    if (outdatedIds.length === 0) return turnStatesById;

    for (const { revision, turnState } of await readEntries(database, workspaceId, outdatedIds)) {
      const { id } = turnState.turn;
      storeTurn(turnState, revision);
      if (revision === revisionsByTurnId[id]) turnStatesById.set(id, turnState);
    }
    return outdatedIds.every((id) => turnStatesById.has(id)) ? turnStatesById : null;
  }

  return { loadTurns, storeTurn, clearTurns: () => entriesByKey.clear() };
}
