import { createWorkspaceState } from '@keyturn/domain';
import { runPrepared } from '../database/runPrepared.js';
import { selectRevisions } from './createTurnCache.js';
import { selectCollection } from './tables.js';

/**
 * @typedef {object} StateRequest
 * @property {string} workspaceId
 * @property {string[]} [turnIds]
 * @property {string[]} [mutationIds] The mutations whose stored results are needed.
 * @property {string|null} [editorId] The member who runs workspace-scoped mutations, if any.
 *   Templates, that member's unread notifications and `otherActivePropertyIds` are loaded only then.
 *
 * @typedef {object} LoadedState
 * @property {string} workspaceId
 * @property {string} commitId The commit that all rows were read at.
 * @property {object} workspaceState
 * @property {Map<string, object>} turnStatesById
 * @property {{id: string, memberId: string, status: string, error: object|null}[]} mutationResults
 * @property {string[]} otherActivePropertyIds The properties with an active turn not in `turnIds`.
 */

function selectStoredRows(collection, condition) {
  return selectCollection(collection, condition, { includesFieldWrites: true });
}

function buildStatement(columns) {
  return `select ${columns} from workspace_versions where workspace_id = $workspaceId`;
}

const COMMON_COLUMNS = [
  'commit_id as "commitId"',
  selectStoredRows('members', 'true'),
  selectStoredRows('properties', 'true'),
  selectStoredRows('vendors', 'true'),
  selectRevisions(),
  `(
    select coalesce(json_agg(selected), '[]') from (
      select id, member_id as "memberId", status, error from mutation_results
      where workspace_id = $workspaceId and id = any($mutationIds)
    ) selected
  ) as "mutationResults"`,
];

const EDITOR_COLUMNS = [
  selectStoredRows('templateItems', 'true'),
  selectStoredRows('notifications', 'member_id = $editorId and read_at is null'),
  `array(
    select distinct property_id from turns
    where workspace_id = $workspaceId and closed_at is null and id <> all($turnIds)
  ) as "otherActivePropertyIds"`,
];

const LOAD_STATE_SQL = buildStatement(COMMON_COLUMNS);
const LOAD_EDITOR_STATE_SQL = buildStatement([...COMMON_COLUMNS, ...EDITOR_COLUMNS]);

/**
 * Loads the rows that domain functions read.
 * @param {{database: import('knex').Knex, turnCache: object}} services `database` can be a transaction.
 * @param {StateRequest} request
 * @returns {Promise<LoadedState|null>} `null` when the workspace does not exist, or the revision of
 *   a turn changed during the call.
 */
export async function loadState({ database, turnCache }, request) {
  const { workspaceId, editorId } = request;
  const sql = editorId ? LOAD_EDITOR_STATE_SQL : LOAD_STATE_SQL;
  const [row] = await runPrepared(database, sql, { turnIds: [], mutationIds: [], ...request });
  if (!row) return null;

  const { commitId, revisionsByTurnId, mutationResults, otherActivePropertyIds, ...collections } =
    row;
  const turnStatesById = await turnCache.loadTurns(database, workspaceId, revisionsByTurnId);
  if (!turnStatesById) return null;

  return {
    workspaceId,
    commitId,
    workspaceState: { ...createWorkspaceState(), ...collections },
    turnStatesById,
    mutationResults,
    otherActivePropertyIds: otherActivePropertyIds ?? [],
  };
}
