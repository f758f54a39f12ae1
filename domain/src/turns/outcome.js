import { countDaysBetween, excludeDeleted, getLocalDate } from '../core/index.js';

function countDaysLate({ status, scheduledDate, statusChangedAt }, timeZone) {
  if (status !== 'completed' || !scheduledDate) return null;
  return Math.max(0, countDaysBetween(scheduledDate, getLocalDate(statusChangedAt, timeZone)));
}

/**
 * Returns the figures that a closed turn stores, so that reports need none of its child rows.
 * `daysLate` is `null` for a job that was not completed or had no scheduled date.
 */
export function summarizeOutcome(turnState, property) {
  return {
    extensionDayCount: turnState.extensionRequests
      .filter((request) => request.status === 'approved')
      .reduce(
        (sum, request) => sum + countDaysBetween(request.previousDate, request.proposedDate),
        0,
      ),
    vendorJobs: excludeDeleted(turnState.vendorAssignments).map((assignment) => ({
      vendorId: assignment.vendorId,
      trade: assignment.trade,
      daysLate: countDaysLate(assignment, property.timeZone),
    })),
  };
}
