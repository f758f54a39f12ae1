import {
  createWorkspaceState,
  findRow,
  groupChangesByTurn,
  mergeWorkspaceChanges,
} from '@keyturn/domain';

/**
 * Returns the confirmed state after the responses of `GET /sync`. A pulled turn replaces the
 * phone's copy with all its rows.
 */
export function mergePages(confirmedState, pages, memberId) {
  let { workspaceState } = confirmedState;
  const turnStatesById = new Map(confirmedState.turnStatesById);

  for (const { requiresReset, changes, removedTurnIds } of pages) {
    if (requiresReset) {
      workspaceState = createWorkspaceState();
      turnStatesById.clear();
    }
    workspaceState = mergeWorkspaceChanges(workspaceState, changes);
    if (findRow(workspaceState.members, memberId)?.role === 'Vendor') {
      workspaceState = { ...workspaceState, properties: changes.properties };
    }
    for (const turnId of removedTurnIds) turnStatesById.delete(turnId);
    for (const turnState of groupChangesByTurn(changes))
      turnStatesById.set(turnState.turn.id, turnState);
  }
  return { cursor: pages[pages.length - 1].cursor, workspaceState, turnStatesById };
}
