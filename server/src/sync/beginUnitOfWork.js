import { isTurnClosed, mergeTurnChanges, mergeWorkspaceChanges } from '@keyturn/domain';
import { buildChanges } from './buildChanges.js';
import { loadState } from './loadState.js';
import { saveRows } from './saveRows.js';

/** Rows are immutable, so a row that is not identical to a loaded one has changed. */
function listWrites(loadedRows, currentRows) {
  return Object.entries(currentRows).flatMap(([collection, rows]) => {
    const getKey = (row) => `${row.turnId}/${row.id}`;
    const loadedRowsByKey = new Map(loadedRows[collection].map((row) => [getKey(row), row]));
    const changedRows = rows.filter((row) => loadedRowsByKey.get(getKey(row)) !== row);
    return [
      {
        collection,
        operation: 'insert',
        rows: changedRows.filter((row) => !loadedRowsByKey.has(getKey(row))),
      },
      {
        collection,
        operation: 'update',
        rows: changedRows.filter((row) => loadedRowsByKey.has(getKey(row))),
      },
    ];
  });
}

/**
 * Loads part of a workspace, collects the changes of domain functions in memory and writes them
 * together. The result is also the `reader` of `runMutation`.
 * @param {import('knex').Knex.Transaction} transaction A transaction of `writeWorkspace`.
 * @param {{workspaceId: string, version: number, turnIds: string[], editorId?: string|null}} request See `loadState`.
 */
export async function beginUnitOfWork(transaction, { version, ...request }) {
  const loaded = await loadState(transaction, request);
  const turnStatesById = new Map(
    loaded.turnStates.map((turnState) => [turnState.turn.id, turnState]),
  );
  let workspaceState = loaded.workspaceState;

  return {
    get workspaceState() {
      return workspaceState;
    },

    getTurnState: (turnId) => turnStatesById.get(turnId),

    hasActiveTurns: (propertyId) =>
      loaded.otherActivePropertyIds.includes(propertyId) ||
      [...turnStatesById.values()].some(
        ({ turn }) => turn.propertyId === propertyId && !isTurnClosed(turn),
      ),

    /** @param {string|null} turnId The turn that `changes` belongs to, if any. */
    applyChanges(turnId, changes) {
      workspaceState = mergeWorkspaceChanges(workspaceState, changes);
      if (!turnId) return;
      const previousState = turnStatesById.get(turnId);
      const turnState = mergeTurnChanges(previousState, changes);
      // Copying the turn marks it as changed, so a change to a child row also sets its version.
      if (turnState !== previousState)
        turnStatesById.set(turnId, { ...turnState, turn: { ...turnState.turn } });
    },

    /** Writes the changed rows and hands each new notification to `pushGateway`. */
    async save(pushGateway) {
      const writes = listWrites(
        buildChanges(loaded.workspaceState, loaded.turnStates),
        buildChanges(workspaceState, [...turnStatesById.values()]),
      );
      await saveRows(transaction, { workspaceId: request.workspaceId, version }, writes);

      const { rows: newNotifications } = writes.find(
        ({ collection, operation }) => collection === 'notifications' && operation === 'insert',
      );
      for (const notification of newNotifications) {
        await pushGateway.notify(notification.memberId, notification, transaction);
      }
    },
  };
}
