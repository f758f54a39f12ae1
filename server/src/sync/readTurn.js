import {
  createWorkspaceState,
  filterTurnState,
  groupChangesByTurn,
  TURN_CHILD_COLLECTIONS,
} from '@keyturn/domain';
import { runPrepared } from '../database/runPrepared.js';
import { ApiError } from '../http/ApiError.js';
import { encodeChanges } from './encodeChanges.js';
import { selectCollection } from './tables.js';

const childRowColumns = TURN_CHILD_COLLECTIONS.map((collection) =>
  selectCollection(collection, 'turn_id = $turnId'),
);
const READ_TURN_SQL = `select ${selectCollection('turns', 'id = $turnId')}, ${childRowColumns.join(', ')}`;

/** Returns the JSON bytes of `{changes}`, with the rows of one turn that `member` may see. */
export async function readTurn(database, member, turnId) {
  const [rows] = await runPrepared(database, READ_TURN_SQL, {
    workspaceId: member.workspaceId,
    turnId,
  });
  const [turnState] = groupChangesByTurn(rows);
  const visibleState = turnState && filterTurnState(member, turnState);
  if (!visibleState) throw new ApiError('not_found', `No turn with id ${turnId}`);
  return encodeChanges(createWorkspaceState(), [visibleState]);
}
