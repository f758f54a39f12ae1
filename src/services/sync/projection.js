import {
  findRow,
  getMutationTurnId,
  isTurnClosed,
  mergeTurnChanges,
  mergeWorkspaceChanges,
  runMutation,
} from '@keyturn/domain';

/**
 * @typedef {object} Projection The confirmed rows with the outbox replayed over them.
 * @property {object} workspaceState
 * @property {Map<string, object>} confirmedTurnStates
 * @property {Map<string, object>} pendingTurnStates Only the turns that the outbox changes, so
 *   that an action costs the same in any size of workspace.
 */

export function getTurnState({ pendingTurnStates, confirmedTurnStates }, turnId) {
  return pendingTurnStates.get(turnId) ?? confirmedTurnStates.get(turnId);
}

export function listTurnStates({ pendingTurnStates, confirmedTurnStates }) {
  const unchangedStates = [...confirmedTurnStates.values()].filter(
    ({ turn }) => !pendingTurnStates.has(turn.id),
  );
  return [...unchangedStates, ...pendingTurnStates.values()];
}

/** Returns a copy of `projection` that `applyMutation` may modify. */
export function createDraft(projection) {
  return { ...projection, pendingTurnStates: new Map(projection.pendingTurnStates) };
}

function omitOthersNotifications({ notifications = [], ...changes }, member) {
  return {
    ...changes,
    notifications: notifications.filter(({ memberId }) => memberId === member.id),
  };
}

/**
 * Runs `mutation` on `draft`, modifies `draft` and returns the changed rows. Throws `DomainError`.
 * @param {Projection} draft
 * @param {{id: string, type: string, args: object, createdAt: string}} mutation
 * @param {object} sessionMember The actor until the first pull brings the member's row.
 */
export function applyMutation(draft, mutation, sessionMember) {
  const reader = {
    workspaceState: draft.workspaceState,
    getTurnState: (turnId) => getTurnState(draft, turnId),
    hasActiveTurns: (propertyId) =>
      listTurnStates(draft).some(
        ({ turn }) => turn.propertyId === propertyId && !isTurnClosed(turn),
      ),
  };
  const actor = findRow(draft.workspaceState.members, sessionMember.id) ?? sessionMember;
  const changes = omitOthersNotifications(
    runMutation(mutation, reader, { actor, occurredAt: mutation.createdAt }),
    actor,
  );

  draft.workspaceState = mergeWorkspaceChanges(draft.workspaceState, changes);
  const turnId = getMutationTurnId(mutation);
  if (turnId)
    draft.pendingTurnStates.set(turnId, mergeTurnChanges(getTurnState(draft, turnId), changes));
  return changes;
}

/** Returns the confirmed rows with the queued and acknowledged entries applied. Never throws. */
export function replayOutbox(confirmedState, outbox, sessionMember) {
  const draft = {
    workspaceState: confirmedState.workspaceState,
    confirmedTurnStates: confirmedState.turnStatesById,
    pendingTurnStates: new Map(),
  };
  for (const entry of outbox.filter(({ status }) => status !== 'rejected')) {
    try {
      applyMutation(draft, entry, sessionMember);
    } catch {
      // The entry stays queued, since only the server rejects one. Rethrowing even an unexpected
      // error would fail every later pull and every start of the app.
    }
  }
  return draft;
}
