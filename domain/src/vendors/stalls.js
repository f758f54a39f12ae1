import { combineChanges, getLocalDate, getRow, HOUR_MS } from '../core/index.js';
import { createNotifications, listServiceManagerIds } from '../notifications/recipients.js';
import { isTurnClosed } from '../turns/status.js';

export const STALL_TIMEOUT_MS = 48 * HOUR_MS;

/**
 * Returns why an assignment of an active turn is stalled at the instant `now`, or `null`.
 * @param {object} assignment
 * @param {{timeZone: string, skipsStallForFutureBookings: boolean}} property
 * @param {string} now ISO 8601 instant.
 * @returns {'missedDate'|'statusUnchanged'|null}
 */
export function getStallCause(assignment, property, now) {
  if (assignment.deleted || assignment.status === 'completed') return null;
  if (assignment.status === 'confirmed' && assignment.scheduledDate) {
    if (assignment.scheduledDate < getLocalDate(now, property.timeZone)) return 'missedDate';
    if (property.skipsStallForFutureBookings) return null;
  }
  const unchangedMs = Date.parse(now) - Date.parse(assignment.statusChangedAt);
  return unchangedMs >= STALL_TIMEOUT_MS ? 'statusUnchanged' : null;
}

/** @returns {{assignment: object, cause: string}[]} The turn's stalls at the instant `now`. */
function listStalls(turnState, property, now) {
  if (isTurnClosed(turnState.turn)) return [];
  return turnState.vendorAssignments
    .map((assignment) => ({ assignment, cause: getStallCause(assignment, property, now) }))
    .filter((stall) => stall.cause !== null);
}

/** Returns the cause that applies first to an open assignment that nobody updates. */
function getEarliestStallCause(assignment, property) {
  const timeoutAt = new Date(Date.parse(assignment.statusChangedAt) + STALL_TIMEOUT_MS);
  return getStallCause(assignment, property, timeoutAt.toISOString()) ?? 'missedDate';
}

/**
 * Like `listStalls`, but also includes assignments that only the server has flagged, which happens
 * when the device's clock `now` is behind the server's.
 */
export function listVisibleStalls(turnState, property, now) {
  if (isTurnClosed(turnState.turn)) return [];
  return turnState.vendorAssignments
    .map((assignment) => ({
      assignment,
      cause:
        getStallCause(assignment, property, now) ??
        (assignment.stalled ? getEarliestStallCause(assignment, property) : null),
    }))
    .filter((stall) => stall.cause !== null);
}

function flagStall(turn, { assignment, cause }, workspaceState, now) {
  const { id: assignmentId, trade, status, scheduledDate } = assignment;
  const vendorName = getRow(workspaceState, 'vendors', assignment.vendorId).name;
  return {
    vendorAssignments: [{ ...assignment, stalled: true }],
    notifications: createNotifications(
      {
        type: 'vendorStalled',
        turn,
        memberIds: listServiceManagerIds(workspaceState, turn),
        payload: { assignmentId, vendorName, trade, status, scheduledDate, cause },
      },
      { workspaceState, mutationId: `${assignmentId}:${Date.parse(now)}`, occurredAt: now },
    ),
  };
}

/**
 * Returns the changes that bring the stored `stalled` flags up to date at the instant `now`. A flag
 * that turns on creates the stall's notifications, so each stall notifies once.
 */
export function updateStallFlags(turnState, workspaceState, now) {
  const property = getRow(workspaceState, 'properties', turnState.turn.propertyId);
  const stalls = listStalls(turnState, property, now);
  const clearedAssignments = turnState.vendorAssignments
    .filter(
      (assignment) =>
        assignment.stalled && !stalls.some((stall) => stall.assignment === assignment),
    )
    .map((assignment) => ({ ...assignment, stalled: false }));
  return combineChanges(
    { vendorAssignments: clearedAssignments, notifications: [] },
    ...stalls
      .filter((stall) => !stall.assignment.stalled)
      .map((stall) => flagStall(turnState.turn, stall, workspaceState, now)),
  );
}
