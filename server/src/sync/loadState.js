import { createWorkspaceState } from '@keyturn/domain';
import { runPrepared } from '../database/runPrepared.js';
import { selectRevisions } from './createTurnCache.js';
import { selectCollection } from './tables.js';

function selectStoredRows(collection, condition) {
  return selectCollection(collection, condition, { includesFieldWrites: true });
}

const LOAD_STATE_SQL = `
  select
    ${selectStoredRows('members', 'true')},
    ${selectStoredRows('properties', 'true')},
    ${selectStoredRows('vendors', 'true')},
    ${selectStoredRows('templateItems', '$editorId::uuid is not null')},
    ${selectStoredRows('notifications', 'member_id = $editorId and read_at is null')},
    array(
      select distinct property_id from turns
      where workspace_id = $workspaceId and $editorId is not null
        and closed_at is null and id <> all($turnIds)
    ) as "otherActivePropertyIds",
    ${selectRevisions('id = any($turnIds)')},
    concat(version, '/', commit_id) as "nextRevision"
  from workspace_versions where workspace_id = $workspaceId`;

/**
 * Loads the rows that domain functions read.
 * @param {object} turnCache
 * @param {import('knex').Knex.Transaction} transaction Holds the workspace's lock.
 * @param {object} request
 * @param {string} request.workspaceId
 * @param {string[]} request.turnIds
 * @param {string|null} [request.editorId] The member who runs workspace-scoped mutations, if any.
 *   Templates, that member's unread notifications and `otherActivePropertyIds` are loaded only then.
 * @returns {Promise<{workspaceState: object, turnStatesById: Map<string, object>, otherActivePropertyIds: string[], nextRevision: string}>}
 *   `otherActivePropertyIds` are the properties with an active turn that is not in `turnIds`.
 *   `nextRevision` is the revision of the turns that this transaction changes.
 */
export async function loadState(turnCache, transaction, { workspaceId, turnIds, editorId = null }) {
  const [row] = await runPrepared(transaction, LOAD_STATE_SQL, { workspaceId, turnIds, editorId });
  const { revisionsByTurnId, otherActivePropertyIds, nextRevision, ...collections } = row;
  return {
    workspaceState: { ...createWorkspaceState(), ...collections },
    turnStatesById: await turnCache.loadTurns(transaction, workspaceId, revisionsByTurnId),
    otherActivePropertyIds,
    nextRevision,
  };
}
