import { createTurnState, createWorkspaceState } from '../core/index.js';
import { hasPermission } from './permissions.js';

const VENDOR_TURN_FIELDS = [
  'id',
  'workspaceId',
  'propertyId',
  'unit',
  'phase',
  'moveOutDate',
  'readyDate',
  'accessNote',
  'isSummary',
];
const VENDOR_PROPERTY_FIELDS = ['id', 'workspaceId', 'name', 'address', 'timeZone'];

function pickFields(row, fields) {
  return Object.fromEntries(
    fields.filter((field) => field in row).map((field) => [field, row[field]]),
  );
}

/** Returns whether the role's access is limited to the member's `propertyIds`. */
export function isPropertyScopedRole(role) {
  return role === 'RM' || role === 'Tech';
}

/** Returns whether `member` sees every turn of the property. This is never true for a Vendor. */
export function canSeeProperty(member, propertyId) {
  if (isPropertyScopedRole(member.role)) return member.propertyIds.includes(propertyId);
  return member.role !== 'Vendor';
}

function listOwnAssignments(member, turnState) {
  return turnState.vendorAssignments.filter(
    (assignment) => assignment.vendorId === member.vendorId && !assignment.deleted,
  );
}

export function canSeeTurn(member, turnState) {
  if (member.role === 'Vendor') return listOwnAssignments(member, turnState).length > 0;
  return canSeeProperty(member, turnState.turn.propertyId);
}

/** Returns the rows and fields of `turnState` that `member` may receive, or `null` for none. */
export function filterTurnState(member, turnState) {
  if (!canSeeTurn(member, turnState)) return null;
  if (member.role !== 'Vendor') return turnState;

  const vendorAssignments = listOwnAssignments(member, turnState);
  const assignmentIds = vendorAssignments.map((assignment) => assignment.id);
  return {
    ...createTurnState(pickFields(turnState.turn, VENDOR_TURN_FIELDS)),
    vendorAssignments,
    activityEntries: turnState.activityEntries.filter(
      (entry) => entry.type === 'dateChanged' || assignmentIds.includes(entry.payload.assignmentId),
    ),
  };
}

function filterRowsForVendor(member, { members, properties, vendors }, vendorPropertyIds) {
  return {
    members: members.filter(({ id }) => id === member.id),
    vendors: vendors.filter(({ id }) => id === member.vendorId),
    properties: properties
      .filter(({ id }) => vendorPropertyIds.includes(id))
      .map((property) => pickFields(property, VENDOR_PROPERTY_FIELDS)),
  };
}

/** A Vendor who once had another role receives none of that role's notifications. */
function canSeeNotification(member, { memberId, type }) {
  return memberId === member.id && (member.role !== 'Vendor' || type === 'jobAssigned');
}

function omitEmail({ email: _email, ...member }) {
  return member;
}

function filterRowsForStaff(member, { members, invites, properties, templateItems, vendors }) {
  const managesTeam = hasPermission(member, 'manageTeam');
  return {
    members: members.map((row) => (managesTeam || row.id === member.id ? row : omitEmail(row))),
    invites: managesTeam ? invites : [],
    properties: properties.filter(({ id }) => canSeeProperty(member, id)),
    templateItems: templateItems.filter(({ propertyId }) => canSeeProperty(member, propertyId)),
    vendors,
  };
}

/**
 * Returns the workspace-level rows and fields that `member` may receive.
 * @param {object} member
 * @param {import('../core/state.js').WorkspaceState} workspaceState All rows, or the changed ones.
 * @param {string[]} [vendorPropertyIds] For a Vendor: the properties of their visible turns.
 */
export function filterWorkspaceState(member, workspaceState, vendorPropertyIds = []) {
  return {
    ...createWorkspaceState(),
    workspaces: workspaceState.workspaces,
    notifications: workspaceState.notifications.filter((row) => canSeeNotification(member, row)),
    ...(member.role === 'Vendor'
      ? filterRowsForVendor(member, workspaceState, vendorPropertyIds)
      : filterRowsForStaff(member, workspaceState)),
  };
}

/** Returns a string that changes whenever the member's role, properties or vendor change. */
export function getScopeKey({ role, propertyIds, vendorId }) {
  return JSON.stringify([role, [...propertyIds].sort(), vendorId]);
}
