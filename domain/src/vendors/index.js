import { schema, TRADES, VENDOR_STATUSES } from '../core/index.js';

export * from './stalls.js';

export const VENDOR_FIELDS = {
  name: schema.name,
  trade: schema.oneOf(TRADES),
  contactEmail: schema.optionalEmail,
  phone: schema.optionalPhone,
};

export const ASSIGNMENT_FIELDS = {
  scheduledDate: schema.optional(schema.date),
  note: schema.optionalNote,
};

/** Returns the status one step forward, or `undefined` for the last status. */
export function getNextVendorStatus(status) {
  return VENDOR_STATUSES[VENDOR_STATUSES.indexOf(status) + 1];
}

/** Returns the status one step back, or `undefined` for the first status. */
export function getPreviousVendorStatus(status) {
  return VENDOR_STATUSES[VENDOR_STATUSES.indexOf(status) - 1];
}

/**
 * Returns how `scheduledDate` falls outside the turn. Such a date is allowed, with a warning.
 * @returns {'beforeMoveOut'|'afterReady'|null}
 */
export function getScheduleConflict(turn, scheduledDate) {
  if (!scheduledDate) return null;
  if (scheduledDate < turn.moveOutDate) return 'beforeMoveOut';
  return scheduledDate > turn.readyDate ? 'afterReady' : null;
}
