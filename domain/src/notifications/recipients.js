import { canSeeProperty } from '../access/index.js';
import { getRow } from '../core/index.js';

/** Returns the ids of the active members with one of `roles` who see `turn`. */
export function listStaffIds(workspaceState, turn, roles) {
  return workspaceState.members
    .filter(
      (member) =>
        member.active && roles.includes(member.role) && canSeeProperty(member, turn.propertyId),
    )
    .map((member) => member.id);
}

/** Returns the ids of the SMs, or of the PMs when the workspace has no SM. */
export function listServiceManagerIds(workspaceState, turn) {
  const serviceManagerIds = listStaffIds(workspaceState, turn, ['SM']);
  return serviceManagerIds.length > 0
    ? serviceManagerIds
    : listStaffIds(workspaceState, turn, ['PM']);
}

function canReceiveNotification(member, type, turn) {
  if (!member.active) return false;
  return member.role === 'Vendor'
    ? type === 'jobAssigned'
    : canSeeProperty(member, turn.propertyId);
}

/**
 * Returns one notification for each of `memberIds`, except the actor and members without access.
 * @param {{type: string, turn: object, memberIds: (string|null)[], payload?: object}} notification
 * @param {{workspaceState: object, mutationId: string, occurredAt: string, actor?: object}} context
 */
export function createNotifications({ type, turn, memberIds, payload }, context) {
  const { workspaceState, actor, mutationId, occurredAt } = context;
  const propertyName = getRow(workspaceState, 'properties', turn.propertyId).name;
  return workspaceState.members
    .filter((member) => memberIds.includes(member.id) && member.id !== actor?.id)
    .filter((member) => canReceiveNotification(member, type, turn))
    .map((member) => ({
      id: `${mutationId}:${type}:${member.id}`,
      memberId: member.id,
      turnId: turn.id,
      type,
      payload: { unit: turn.unit, propertyName, actorName: actor?.name ?? null, ...payload },
      createdAt: occurredAt,
      readAt: null,
    }));
}
