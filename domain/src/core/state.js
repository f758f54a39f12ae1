import { DomainError } from './DomainError.js';

/**
 * @typedef {Record<string, object[]>} Changes Rows by collection name, as on the wire.
 * @typedef {Record<string, object[]>} WorkspaceState Rows of each of `WORKSPACE_COLLECTIONS`.
 * @typedef {{turn: object} & Record<string, object[]>} TurnState A turn and the rows of each of
 *   `TURN_CHILD_COLLECTIONS`. Row order within a collection is unspecified.
 */

export const WORKSPACE_COLLECTIONS = [
  'workspaces',
  'members',
  'invites',
  'properties',
  'templateItems',
  'vendors',
  'notifications',
];

export const TURN_CHILD_COLLECTIONS = [
  'punchItems',
  'evidence',
  'vendorAssignments',
  'extensionRequests',
  'inspections',
  'inspectionResults',
  'activityEntries',
];

function createCollections(collections) {
  return Object.fromEntries(collections.map((collection) => [collection, []]));
}

export function createWorkspaceState() {
  return createCollections(WORKSPACE_COLLECTIONS);
}

export function createTurnState(turn) {
  return { turn, ...createCollections(TURN_CHILD_COLLECTIONS) };
}

export function findRow(rows, id) {
  return rows.find((row) => row.id === id);
}

/** Returns the row `id` of `state[collection]`, or throws `not_found`. */
export function getRow(state, collection, id) {
  const row = findRow(state[collection], id);
  if (!row) throw new DomainError('not_found', `No row with id ${id} in ${collection}`);
  return row;
}

/** Throws `duplicate_id` unless the ids of `newRows` are distinct and absent from `rows`. */
export function assertNewIds(rows, newRows) {
  const usedIds = new Set(rows.map((row) => row.id));
  for (const { id } of newRows) {
    if (usedIds.has(id)) throw new DomainError('duplicate_id', `Id ${id} is already in use`);
    usedIds.add(id);
  }
}

export function excludeDeleted(rows) {
  return rows.filter((row) => !row.deleted);
}

function upsertRow(rows, changedRow) {
  const index = rows.findIndex((row) => row.id === changedRow.id);
  const mergedRows = [...rows];
  mergedRows[index === -1 ? rows.length : index] = changedRow;
  return mergedRows;
}

function upsertRows(rows, changedRows) {
  // Most mutations change one row of a collection, which needs no index by id.
  if (changedRows.length === 1) return upsertRow(rows, changedRows[0]);

  const newRowsById = new Map(changedRows.map((row) => [row.id, row]));
  const existingRows = rows.map((row) => {
    const changedRow = newRowsById.get(row.id);
    if (changedRow) newRowsById.delete(row.id);
    return changedRow ?? row;
  });
  return existingRows.concat([...newRowsById.values()]);
}

function mergeCollections(state, changes, collections) {
  const changedCollections = collections.filter((collection) => changes[collection]?.length);
  if (changedCollections.length === 0) return state;
  const mergedState = { ...state };
  for (const collection of changedCollections) {
    mergedState[collection] = upsertRows(state[collection], changes[collection]);
  }
  return mergedState;
}

/** Returns `workspaceState` with `changes` applied. Unchanged rows and collections keep their identity. */
export function mergeWorkspaceChanges(workspaceState, changes) {
  return mergeCollections(workspaceState, changes, WORKSPACE_COLLECTIONS);
}

/**
 * Returns `turnState` with one mutation's `changes` applied. Unchanged rows and collections keep their identity.
 * @param {TurnState|undefined} turnState `undefined` when `changes` creates the turn.
 * @param {Changes} changes
 */
export function mergeTurnChanges(turnState, changes) {
  const mergedState = mergeCollections(
    turnState ?? createTurnState(null),
    changes,
    TURN_CHILD_COLLECTIONS,
  );
  return changes.turns?.length ? { ...mergedState, turn: changes.turns[0] } : mergedState;
}

/** Concatenates the rows of several `Changes` objects. No row may occur in two of them. */
export function combineChanges(...changeSets) {
  const combined = {};
  for (const changes of changeSets) {
    for (const [collection, rows] of Object.entries(changes)) {
      combined[collection] = [...(combined[collection] ?? []), ...rows];
    }
  }
  return combined;
}

/** Groups the turns of `changes` with their child rows. @returns {TurnState[]} */
export function groupChangesByTurn(changes) {
  const turnStatesById = new Map(
    (changes.turns ?? []).map((turn) => [turn.id, createTurnState(turn)]),
  );
  for (const collection of TURN_CHILD_COLLECTIONS) {
    for (const row of changes[collection] ?? [])
      turnStatesById.get(row.turnId)[collection].push(row);
  }
  return [...turnStatesById.values()];
}
