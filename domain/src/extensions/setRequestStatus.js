import { createActivityEntry } from '../core/activity.js';

/** Returns the rows changed by moving an extension request to `status`, with an optional note. */
export function setRequestStatus(request, { status, note = '' }, context) {
  const { id: requestId, previousDate, proposedDate } = request;
  const decisionFields =
    status === 'escalated'
      ? { escalatedBy: context.actor.id }
      : { decidedBy: context.actor.id, decidedAt: context.occurredAt };
  return {
    extensionRequests: [{ ...request, ...decisionFields, status, decisionNote: note }],
    activityEntries: [
      createActivityEntry(
        'extensionDecided',
        { requestId, status, previousDate, proposedDate, note },
        context,
      ),
    ],
  };
}
