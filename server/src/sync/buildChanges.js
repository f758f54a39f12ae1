import { TURN_CHILD_COLLECTIONS } from '@keyturn/domain';

/** Returns the wire format of workspace-level rows and turn states: every collection, as an array. */
export function buildChanges(workspaceState, turnStates) {
  const changes = { ...workspaceState, turns: turnStates.map((turnState) => turnState.turn) };
  for (const collection of TURN_CHILD_COLLECTIONS) {
    changes[collection] = [].concat(...turnStates.map((turnState) => turnState[collection]));
  }
  return changes;
}
