import { createWorkspaceState, groupChangesByTurn, TURN_CHILD_COLLECTIONS } from '@keyturn/domain';
import { runPrepared } from '../database/runPrepared.js';
import { selectCollection } from './tables.js';

function selectStoredRows(collection, condition) {
  return selectCollection(collection, condition, { includesFieldWrites: true });
}

const childRowColumns = TURN_CHILD_COLLECTIONS.filter(
  (collection) => collection !== 'activityEntries',
).map((collection) => selectStoredRows(collection, 'turn_id = any($turnIds)'));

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
    ${selectStoredRows('turns', 'id = any($turnIds)')},
    ${childRowColumns.join(', ')}`;

/**
 * Loads the rows that domain functions read. None of them reads activity entries.
 * @param {import('knex').Knex.Transaction} transaction
 * @param {object} request
 * @param {string} request.workspaceId
 * @param {string[]} request.turnIds
 * @param {string|null} [request.editorId] The member who runs workspace-scoped mutations, if any.
 *   Templates, that member's unread notifications and `otherActivePropertyIds` are loaded only then.
 * @returns {Promise<{workspaceState: object, turnStates: object[], otherActivePropertyIds: string[]}>}
 *   `otherActivePropertyIds` are the properties with an active turn that is not in `turnIds`.
 */
export async function loadState(transaction, { workspaceId, turnIds, editorId = null }) {
  const [rows] = await runPrepared(transaction, LOAD_STATE_SQL, { workspaceId, turnIds, editorId });
  const { members, properties, vendors, templateItems, notifications, otherActivePropertyIds } =
    rows;
  return {
    workspaceState: {
      ...createWorkspaceState(),
      members,
      properties,
      vendors,
      templateItems,
      notifications,
    },
    turnStates: groupChangesByTurn(rows),
    otherActivePropertyIds,
  };
}
