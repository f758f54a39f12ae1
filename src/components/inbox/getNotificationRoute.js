import { hasPermission } from '@keyturn/domain';

const TABS_BY_TYPE = {
  turnAssigned: 'punch',
  vendorStalled: 'vendors',
  extensionRequested: 'extension',
  extensionEscalated: 'extension',
  extensionDecided: 'extension',
};

/** @returns {[string, object]} The name and params of the route that a notification opens for `member`. */
export function getNotificationRoute({ type, turnId, payload }, member) {
  if (!hasPermission(member, 'viewTurnDetails'))
    return ['VendorJob', { turnId, assignmentId: payload.assignmentId }];
  return ['TurnDetail', { turnId, tab: TABS_BY_TYPE[type] ?? 'activity' }];
}
