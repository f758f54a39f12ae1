import { TURN_CHILD_COLLECTIONS } from '@keyturn/domain';

const COMMA = Buffer.from(',');
const textEncoder = new TextEncoder();

// A cached turn is sent many times, and most of its collections outlast a change to the turn.
const bytesByRows = new WeakMap();

function omitFieldWrites({ fieldWrites: _fieldWrites, ...row }) {
  return row;
}

/** Returns the JSON of a non-empty array of `rows`, without its brackets. */
function encodeRows(rows) {
  if (!bytesByRows.has(rows)) {
    const json = JSON.stringify('fieldWrites' in rows[0] ? rows.map(omitFieldWrites) : rows);
    // A small result of Buffer.from would keep a whole slab of the buffer pool alive.
    bytesByRows.set(rows, textEncoder.encode(json).subarray(1, -1));
  }
  return bytesByRows.get(rows);
}

/** Returns the chunks of one more property of `changes`: the rows of `collection` in all turns. */
function encodeCollection(collection, turnStates) {
  const chunks = turnStates
    .filter((turnState) => turnState[collection].length > 0)
    .flatMap((turnState) => [COMMA, encodeRows(turnState[collection])]);
  return [Buffer.from(`,"${collection}":[`), ...chunks.slice(1), Buffer.from(']')];
}

/**
 * Returns the JSON bytes of `{...fields, changes}`, in which `changes` has every collection as an
 * array. It omits `fieldWrites`, which never leaves the server.
 * @param {object} workspaceState
 * @param {object[]} turnStates Their arrays must never be modified afterwards.
 * @param {object} [fields]
 * @returns {Buffer}
 */
export function encodeChanges(workspaceState, turnStates, fields = {}) {
  const turns = turnStates.map(({ turn }) => omitFieldWrites(turn));
  const json = JSON.stringify({ ...fields, changes: { ...workspaceState, turns } });
  return Buffer.concat([
    Buffer.from(json.slice(0, -'}}'.length)),
    ...TURN_CHILD_COLLECTIONS.flatMap((collection) => encodeCollection(collection, turnStates)),
    Buffer.from('}}'),
  ]);
}
