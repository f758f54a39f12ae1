import { DomainError, ROLES } from '../core/index.js';

const ROLES_BY_PERMISSION = {
  viewTurnDetails: ['PM', 'SM', 'RM', 'Tech'],
  editTurn: ['PM', 'SM'],
  cancelTurn: ['PM'],
  manageProperties: ['PM'],
  editProperty: ['PM', 'SM'],
  workOnTurn: ['PM', 'SM', 'Tech'],
  reopenPunchItem: ['PM', 'SM'],
  manageVendors: ['PM', 'SM'],
  advanceVendorStatus: ['PM', 'SM', 'Vendor'],
  requestExtension: ['Tech'],
  decideExtension: ['PM', 'SM', 'RM'],
  addComment: ['PM', 'SM', 'Tech'],
  viewReports: ['PM', 'SM', 'RM'],
  manageTeam: ['PM'],
  manageSubscription: ['PM'],
  readNotifications: ROLES,
};

/**
 * @param {{role: string}} member
 * @param {keyof typeof ROLES_BY_PERMISSION} permission
 */
export function hasPermission(member, permission) {
  return ROLES_BY_PERMISSION[permission].includes(member.role);
}

export function assertPermission(member, permission) {
  if (!hasPermission(member, permission)) {
    throw new DomainError('forbidden', `Role ${member.role} lacks permission ${permission}`);
  }
}

/**
 * Returns whether `member` may complete items, inspect and request extensions on `turn`. A Tech
 * works on own or unassigned turns.
 * @param {object} member
 * @param {object} turn
 * @param {string} [occurredAt] When the work was recorded. Work that precedes the last
 *   reassignment is also accepted from the turn's former techs.
 */
export function canWorkOnTurn(member, turn, occurredAt) {
  if (member.role !== 'Tech') return hasPermission(member, 'workOnTurn');
  const precedesReassignment =
    Boolean(occurredAt && turn.techAssignedAt) && occurredAt < turn.techAssignedAt;
  const techIds = precedesReassignment
    ? [turn.techId, turn.previousTechId, ...turn.earlierTechIds]
    : [turn.techId];
  return techIds.includes(member.id) || techIds.includes(null);
}

export function assertCanWorkOnTurn(turn, { actor, occurredAt }) {
  if (!canWorkOnTurn(actor, turn, occurredAt)) {
    throw new DomainError('not_assigned', `Turn ${turn.id} is not assigned to member ${actor.id}`);
  }
}
