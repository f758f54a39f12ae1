/** Returns an activity entry of the mutation's turn. `runMutation` assigns its id. */
export function createActivityEntry(type, payload, { actor, turnId, occurredAt, receivedAt }) {
  return {
    turnId,
    actorId: actor.id,
    actorName: actor.name,
    actorRole: actor.role,
    type,
    payload,
    at: occurredAt,
    receivedAt,
  };
}
