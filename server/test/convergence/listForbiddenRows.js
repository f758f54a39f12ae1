// The access rules, stated independently of the domain functions that enforce them.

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

function hasOnlyFields(row, fields) {
  return Object.keys(row).every((field) => fields.includes(field));
}

function isAllowedForVendor(member, changes, collection, row) {
  const assignments = changes.vendorAssignments.filter(
    ({ vendorId, deleted }) => vendorId === member.vendorId && !deleted,
  );
  switch (collection) {
    case 'workspaces':
      return row.id === member.workspaceId;
    case 'members':
      return row.id === member.id;
    case 'vendors':
      return row.id === member.vendorId;
    case 'notifications':
      return row.memberId === member.id && row.type === 'jobAssigned';
    case 'properties':
      return hasOnlyFields(row, VENDOR_PROPERTY_FIELDS);
    case 'turns':
      return (
        hasOnlyFields(row, VENDOR_TURN_FIELDS) &&
        (row.isSummary || assignments.some(({ turnId }) => turnId === row.id))
      );
    case 'vendorAssignments':
      return assignments.includes(row);
    case 'activityEntries':
      return (
        row.type === 'dateChanged' || assignments.some(({ id }) => id === row.payload.assignmentId)
      );
    default:
      return false;
  }
}

function isAllowedForStaff(member, changes, collection, row) {
  const isInScope = (propertyId) =>
    ['PM', 'SM'].includes(member.role) || member.propertyIds.includes(propertyId);
  switch (collection) {
    case 'workspaces':
      return row.id === member.workspaceId;
    case 'vendors':
      return row.workspaceId === member.workspaceId;
    case 'members':
      return member.role === 'PM' || row.id === member.id || !('email' in row);
    case 'invites':
      return member.role === 'PM';
    case 'notifications':
      return row.memberId === member.id;
    case 'properties':
      return isInScope(row.id);
    case 'templateItems':
    case 'turns':
      return isInScope(row.propertyId);
    default:
      return changes.turns.some(({ id, propertyId }) => id === row.turnId && isInScope(propertyId));
  }
}

/** Returns the rows of `changes` that `member` must not hold. */
export function listForbiddenRows(member, changes) {
  const isAllowed = member.role === 'Vendor' ? isAllowedForVendor : isAllowedForStaff;
  return Object.entries(changes).flatMap(([collection, rows]) =>
    rows
      .filter((row) => 'fieldWrites' in row || !isAllowed(member, changes, collection, row))
      .map((row) => ({ role: member.role, collection, row })),
  );
}
