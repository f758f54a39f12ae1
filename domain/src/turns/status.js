import { countDaysBetween, DomainError } from '../core/index.js';

const DUE_SOON_DAYS = 3;
const MOVE_IN_RISK_DAYS = 2;

export function isTurnClosed(turn) {
  return turn.phase === 'ready' || turn.phase === 'cancelled';
}

export function assertTurnActive(turn) {
  if (isTurnClosed(turn)) throw new DomainError('turn_closed', `Turn ${turn.id} is ${turn.phase}`);
}

/** @param {object} turn @param {string} today The current date at the property. */
export function getDaysToReady(turn, today) {
  return countDaysBetween(today, turn.readyDate);
}

/** @returns {'due'|'soon'|'onTrack'} */
export function getUrgency(daysToReady) {
  if (daysToReady <= 0) return 'due';
  return daysToReady <= DUE_SOON_DAYS ? 'soon' : 'onTrack';
}

export function isMoveInAtRisk(turn, today) {
  if (!turn.moveInDate || isTurnClosed(turn)) return false;
  return (
    turn.readyDate >= turn.moveInDate ||
    countDaysBetween(today, turn.moveInDate) <= MOVE_IN_RISK_DAYS
  );
}

export function isUnitOccupied(turn, today) {
  return today < turn.moveOutDate;
}
