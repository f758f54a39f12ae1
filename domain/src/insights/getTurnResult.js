import { countDaysBetween, getLocalDate } from '../core/index.js';

/**
 * @typedef {object} TurnResult
 * @property {object} turn
 * @property {string} finishedDate The date at the property when the unit became ready.
 * @property {number} dayCount Days from the move-out to `finishedDate`.
 * @property {number} daysLate Days past the original ready date, whatever was extended. 0 is on time.
 */

/** @returns {TurnResult} The result of a ready turn. */
export function getTurnResult(turn, { timeZone }) {
  const finishedDate = getLocalDate(turn.readyAt, timeZone);
  return {
    turn,
    finishedDate,
    dayCount: Math.max(0, countDaysBetween(turn.moveOutDate, finishedDate)),
    daysLate: Math.max(0, countDaysBetween(turn.originalReadyDate, finishedDate)),
  };
}
