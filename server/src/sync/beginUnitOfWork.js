import {
  findRow,
  isTurnClosed,
  mergeTurnChanges,
  mergeWorkspaceChanges,
  TURN_CHILD_COLLECTIONS,
} from '@keyturn/domain';
import { loadState } from './loadState.js';
import { saveRows } from './saveRows.js';
import { pickStoredFields } from './tables.js';

/** Reduces the rows to their columns, and adds the turn of a changed child row, so that its version is set. */
function normalizeChanges(changes, turnState) {
  const entries = Object.entries(changes).map(([collection, rows]) => [
    collection,
    rows.map((row) => pickStoredFields(collection, row)),
  ]);
  const hasChildRows = TURN_CHILD_COLLECTIONS.some((collection) => changes[collection]?.length);
  return {
    turns: hasChildRows && turnState ? [turnState.turn] : [],
    ...Object.fromEntries(entries),
  };
}

/**
 * Loads part of a workspace, collects the changes of domain functions in memory and writes them
 * together. The result is also the `reader` of `runMutation`.
 * @param {object} services
 * @param {import('knex').Knex.Transaction} transaction A transaction of `writeWorkspace`.
 * @param {{workspaceId: string, version: number, turnIds: string[], editorId?: string|null}} request See `loadState`.
 */
export async function beginUnitOfWork({ turnCache, pushGateway }, transaction, request) {
  const loaded = await loadState(turnCache, transaction, request);
  const turnStatesById = new Map(loaded.turnStatesById);
  const writesByKey = new Map();
  let { workspaceState } = loaded;

  function listCurrentRows(collection, turnState) {
    if (collection === 'turns') return turnState ? [turnState.turn] : [];
    return workspaceState[collection] ?? turnState?.[collection] ?? [];
  }

  /** A row that is written twice keeps its first operation and its last values. */
  function recordWrite(collection, row, turnState) {
    const key = `${collection}/${row.turnId}/${row.id}`;
    const operation =
      writesByKey.get(key)?.operation ??
      (findRow(listCurrentRows(collection, turnState), row.id) ? 'update' : 'insert');
    writesByKey.set(key, { collection, operation, row });
  }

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

    /** @param {string|null} turnId The turn that `domainChanges` belongs to, if any. */
    applyChanges(turnId, domainChanges) {
      const turnState = turnStatesById.get(turnId);
      const changes = normalizeChanges(domainChanges, turnState);
      for (const [collection, rows] of Object.entries(changes)) {
        for (const row of rows) recordWrite(collection, row, turnState);
      }
      workspaceState = mergeWorkspaceChanges(workspaceState, changes);
      if (turnId) turnStatesById.set(turnId, mergeTurnChanges(turnState, changes));
    },

    /** Writes the changed rows and hands each new notification to `pushGateway`. */
    async saveChanges() {
      const writes = [...writesByKey.values()];
      await saveRows(transaction, request, writes);

      for (const { collection, operation, row } of writes) {
        if (collection === 'turns')
          turnCache.storeTurn(turnStatesById.get(row.id), loaded.nextRevision);
        if (collection === 'notifications' && operation === 'insert')
          await pushGateway.notify(row.memberId, row, transaction);
      }
    },
  };
}
