import {
  buildAssignmentArgs,
  buildChecklistItem,
  buildPropertyArgs,
  buildTurnArgs,
  buildVendorArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';

const MANAGERS = ['PM', 'SM'];
const WORKERS = ['PM', 'SM', 'Tech'];

const turnId = 'turn';
const itemArgs = { turnId, itemId: 'item' };
const assignmentArgs = { turnId, assignmentId: 'assignment' };
const requestArgs = { turnId, requestId: 'request' };
const inspectionArgs = { turnId, inspectionId: 'inspection' };
const resultArgs = { turnId, resultId: 'result' };
const evidence = { id: 'photo', type: 'photo' };

/** Creates the turn that the cases refer to. */
export function createCaseTurn(team) {
  return team.createTurn({ id: turnId, punchItems: [buildChecklistItem({ id: 'item' })] });
}

/**
 * For each mutation: the `roles` that may apply it, valid `args` (or a function of the team that
 * returns them), and the cases to apply first (`requires`). `outsiderResult` is the result for a
 * member of another workspace, `turn_not_found` by default. It is `applied` only for a mutation
 * that acts on that member's own workspace.
 */
export const MUTATION_CASES = {
  createProperty: {
    roles: ['PM'],
    args: buildPropertyArgs({ id: 'property' }),
    outsiderResult: 'applied',
  },
  updateProperty: {
    roles: MANAGERS,
    args: { propertyId: 'property', fields: { name: 'Elm Park' } },
    requires: ['createProperty'],
    outsiderResult: 'not_found',
  },
  deleteProperty: {
    roles: ['PM'],
    args: { propertyId: 'property' },
    requires: ['createProperty'],
    outsiderResult: 'not_found',
  },
  createTemplateItem: {
    roles: MANAGERS,
    args: ({ property }) =>
      buildChecklistItem({ id: 'template', propertyId: property.id, kind: 'punch' }),
    outsiderResult: 'not_found',
  },
  updateTemplateItem: {
    roles: MANAGERS,
    args: { itemId: 'template', fields: { label: 'Test the oven' } },
    requires: ['createTemplateItem'],
    outsiderResult: 'not_found',
  },
  reorderTemplateItems: {
    roles: MANAGERS,
    args: { itemIds: ['template'] },
    requires: ['createTemplateItem'],
    outsiderResult: 'not_found',
  },
  deleteTemplateItem: {
    roles: MANAGERS,
    args: { itemId: 'template' },
    requires: ['createTemplateItem'],
    outsiderResult: 'not_found',
  },
  createVendor: {
    roles: MANAGERS,
    args: buildVendorArgs({ id: 'vendor' }),
    outsiderResult: 'applied',
  },
  updateVendor: {
    roles: MANAGERS,
    args: { vendorId: 'vendor', fields: { name: 'Fresh Coat' } },
    requires: ['createVendor'],
    outsiderResult: 'not_found',
  },
  deleteVendor: {
    roles: MANAGERS,
    args: { vendorId: 'vendor' },
    requires: ['createVendor'],
    outsiderResult: 'not_found',
  },
  markNotificationsRead: {
    roles: ['PM', 'SM', 'RM', 'Tech', 'Vendor'],
    args: { notificationIds: [] },
    outsiderResult: 'applied',
  },

  createTurn: {
    roles: MANAGERS,
    args: ({ property }) => buildTurnArgs({ propertyId: property.id }),
    outsiderResult: 'not_found',
  },
  updateTurn: { roles: MANAGERS, args: { turnId, fields: { unit: '205' } } },
  importTurnDates: {
    roles: MANAGERS,
    args: { turnId, fields: { readyDate: getRelativeDate(9) }, reason: 'Import' },
  },
  addComment: { roles: WORKERS, args: { turnId, text: 'Key is at the office' } },
  setTurnPhase: {
    roles: MANAGERS,
    args: { turnId, fromPhase: 'notStarted', toPhase: 'inProgress' },
  },
  cancelTurn: { roles: ['PM'], args: { turnId } },
  restoreTurn: { roles: ['PM'], args: { turnId }, requires: ['cancelTurn'] },

  completePunchItem: { roles: WORKERS, args: { ...itemArgs, reopenCount: 0 } },
  addEvidence: { roles: WORKERS, args: { ...itemArgs, evidence } },
  addPunchItem: { roles: WORKERS, args: buildChecklistItem({ turnId }) },
  reopenPunchItem: { roles: MANAGERS, args: itemArgs, requires: ['completePunchItem'] },
  removePunchItem: { roles: MANAGERS, args: itemArgs },

  assignVendor: {
    roles: MANAGERS,
    args: ({ vendor }) => buildAssignmentArgs({ id: 'assignment', turnId, vendorId: vendor.id }),
  },
  updateVendorAssignment: {
    roles: MANAGERS,
    args: { ...assignmentArgs, fields: { note: 'Two coats' } },
    requires: ['assignVendor'],
  },
  setVendorStatus: {
    roles: ['PM', 'SM', 'Vendor'],
    args: { ...assignmentArgs, fromStatus: 'notContacted', toStatus: 'contacted' },
    requires: ['assignVendor'],
  },
  removeVendorAssignment: { roles: MANAGERS, args: assignmentArgs, requires: ['assignVendor'] },

  requestExtension: {
    roles: ['Tech'],
    args: { id: 'request', turnId, proposedDate: getRelativeDate(9), reason: 'Parts are late' },
  },
  withdrawExtension: { roles: ['Tech'], args: requestArgs, requires: ['requestExtension'] },
  // The request is pending. An RM decides only escalated ones.
  decideExtension: {
    roles: MANAGERS,
    args: { ...requestArgs, decision: 'approve' },
    requires: ['requestExtension'],
  },

  startInspection: {
    roles: WORKERS,
    args: { id: 'inspection', turnId, results: [buildChecklistItem({ id: 'result' })] },
  },
  updateInspectionResult: {
    roles: WORKERS,
    args: { ...resultArgs, fields: { result: 'fail' } },
    requires: ['startInspection'],
  },
  passInspectionResults: {
    roles: WORKERS,
    args: { ...inspectionArgs, resultIds: ['result'] },
    requires: ['startInspection'],
  },
  addInspectionPhoto: {
    roles: WORKERS,
    args: { ...resultArgs, evidence },
    requires: ['startInspection'],
  },
  removeInspectionPhoto: {
    roles: WORKERS,
    args: { turnId, evidenceId: evidence.id },
    requires: ['startInspection', 'addInspectionPhoto'],
  },
  discardInspection: { roles: WORKERS, args: inspectionArgs, requires: ['startInspection'] },
  finishInspection: {
    roles: WORKERS,
    args: inspectionArgs,
    requires: ['startInspection', 'updateInspectionResult'],
  },
  recheckInspection: {
    roles: WORKERS,
    args: { id: 'recheck', turnId, sourceInspectionId: 'inspection' },
    requires: ['startInspection', 'updateInspectionResult', 'finishInspection'],
  },
};
