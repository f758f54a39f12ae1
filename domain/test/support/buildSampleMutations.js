import { randomUUID } from 'node:crypto';
import {
  buildAssignmentArgs,
  buildChecklistItem,
  buildCompletionArgs,
  buildPhotoEvidence,
  buildPropertyArgs,
  buildTurnArgs,
  buildVendorArgs,
  getRelativeDate,
} from './argumentBuilders.js';
import { buildInspection } from './inspectionBuilders.js';

/**
 * Returns valid arguments for every mutation type. Each set applies after `setupMutations`, which a
 * PM runs, followed by `techSetupMutation`, which a Tech of the property runs.
 * @param {{propertyId: string, vendorId: string}} ids
 */
export function buildSampleMutations({ propertyId, vendorId }) {
  const [turn, otherTurn, cancelledTurn] = [1, 2, 3].map(() => buildTurnArgs({ propertyId }));
  const turnId = turn.id;
  const itemId = turn.punchItems[0].id;
  const emptyProperty = buildPropertyArgs();
  const templateItem = buildChecklistItem({ propertyId, kind: 'punch' });
  const assignment = buildAssignmentArgs({ turnId, vendorId });
  const laterDate = getRelativeDate(9);
  const request = { id: randomUUID(), turnId, proposedDate: laterDate, reason: 'Late parts' };
  const finished = buildInspection(turnId, [{ result: 'fail' }]);
  const draft = buildInspection(turnId, [{ result: 'pass', photoCount: 1 }], { isDraft: true });
  const { inspectionId, resultIds } = draft;
  const [resultId] = resultIds;

  return {
    setupMutations: [
      { type: 'createProperty', args: emptyProperty },
      { type: 'createTemplateItem', args: templateItem },
      ...[turn, otherTurn, cancelledTurn].map((args) => ({ type: 'createTurn', args })),
      { type: 'cancelTurn', args: { turnId: cancelledTurn.id } },
      { type: 'completePunchItem', args: buildCompletionArgs(turn, 0) },
      { type: 'assignVendor', args: assignment },
      ...finished.mutations,
      ...draft.mutations,
    ],
    techSetupMutation: { type: 'requestExtension', args: request },
    argsByType: {
      createProperty: buildPropertyArgs({ address: '1 Main St', defaultTurnDays: 5 }),
      updateProperty: { propertyId, fields: { name: 'Cedar', skipsStallForFutureBookings: true } },
      deleteProperty: { propertyId: emptyProperty.id },
      createTemplateItem: buildChecklistItem({ propertyId, kind: 'inspection' }),
      updateTemplateItem: { itemId: templateItem.id, fields: { label: 'Oven', order: 3 } },
      reorderTemplateItems: { itemIds: [templateItem.id] },
      deleteTemplateItem: { itemId: templateItem.id },
      createVendor: buildVendorArgs({ contactEmail: 'sam@example.com', phone: '312 555 0142' }),
      updateVendor: { vendorId, fields: { name: 'Brightline', trade: 'other' } },
      deleteVendor: { vendorId },
      markNotificationsRead: { notificationIds: ['unknown'] },
      createTurn: buildTurnArgs({ propertyId, moveInDate: laterDate, techId: null }),
      updateTurn: { turnId, fields: { readyDate: laterDate, techId: null }, reason: 'Late parts' },
      importTurnDates: { turnId, fields: { readyDate: laterDate }, reason: 'Imported' },
      addComment: { turnId, text: 'Key is at the office' },
      setTurnPhase: { turnId, fromPhase: 'inspection', toPhase: 'punch' },
      cancelTurn: { turnId },
      restoreTurn: { turnId: cancelledTurn.id },
      completePunchItem: buildCompletionArgs(turn, 1, {
        evidence: { id: randomUUID(), type: 'reason', reasonCode: 'other', note: 'No sink' },
      }),
      addEvidence: { turnId, itemId, evidence: buildPhotoEvidence() },
      markUploadFailed: { turnId, evidenceId: draft.photos[0].id },
      addPunchItem: buildChecklistItem({ turnId }),
      reopenPunchItem: { turnId, itemId },
      removePunchItem: { turnId, itemId },
      assignVendor: buildAssignmentArgs({ turnId, vendorId, scheduledDate: laterDate }),
      updateVendorAssignment: {
        turnId,
        assignmentId: assignment.id,
        fields: { note: 'Two coats' },
      },
      setVendorStatus: {
        turnId,
        assignmentId: assignment.id,
        fromStatus: 'notContacted',
        toStatus: 'contacted',
      },
      removeVendorAssignment: { turnId, assignmentId: assignment.id },
      requestExtension: { ...request, id: randomUUID(), turnId: otherTurn.id },
      withdrawExtension: { turnId, requestId: request.id },
      decideExtension: { turnId, requestId: request.id, decision: 'approve', note: 'Fine' },
      startInspection: { id: randomUUID(), turnId, kind: 'final', results: [buildChecklistItem()] },
      recheckInspection: { id: randomUUID(), turnId, sourceInspectionId: finished.inspectionId },
      finishInspection: { turnId, inspectionId },
      discardInspection: { turnId, inspectionId },
      updateInspectionResult: { turnId, resultId, fields: { result: 'fail', note: 'Leaks' } },
      passInspectionResults: { turnId, inspectionId, resultIds },
      addInspectionPhoto: { turnId, resultId, evidence: buildPhotoEvidence() },
      removeInspectionPhoto: { turnId, evidenceId: draft.photos[0].id },
    },
  };
}
