import { TURN_CHILD_COLLECTIONS } from '@keyturn/domain';

// A cached turn is sent many times, and most of its collections outlast a change to the turn.
const syncedRowsByStoredRows = new WeakMap();

function omitFromRow({ fieldWrites: _fieldWrites, ...row }) {
  return row;
}

function omitFromRows(rows) {
  if (rows[0]?.fieldWrites === undefined) return rows;
  if (!syncedRowsByStoredRows.has(rows)) syncedRowsByStoredRows.set(rows, rows.map(omitFromRow));
  return syncedRowsByStoredRows.get(rows);
}

/** Returns a stored turn without `fieldWrites`, which never leaves the server. */
export function omitFieldWrites(turnState) {
  const syncedState = { turn: omitFromRow(turnState.turn) };
  for (const collection of TURN_CHILD_COLLECTIONS)
    syncedState[collection] = omitFromRows(turnState[collection]);
  return syncedState;
}
