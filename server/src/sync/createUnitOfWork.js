import {
  findRow,
  isTurnClosed,
  mergeTurnChanges,
  mergeWorkspaceChanges,
  TURN_CHILD_COLLECTIONS,
} from '@keyturn/domain';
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
 * Collects the changes of domain functions in memory. The result is also the `reader` of `runMutation`.
 * @param {import('./loadState.js').LoadedState} loaded
 */
export function createUnitOfWork(loaded) {
  const resultsById = new Map(loaded.mutationResults.map((result) => [result.id, result]));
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

    getResult: (mutationId) => resultsById.get(mutationId),

    /** @param {{id: string, memberId: string, status: string, error?: object}} row */
    addResult(row) {
      resultsById.set(row.id, row);
      recordWrite('mutationResults', row);
    },

    listWrites: () => [...writesByKey.values()],
  };
}
