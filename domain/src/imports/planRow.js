import { addDays, countDaysBetween, getLocalDate } from '../core/index.js';
import { isPreviousMoveIn, isReadyDateExtended, TURN_DATE_FIELDS } from './fields.js';

/** A move-out this soon after a closed turn's is more likely a correction than a new lease. */
const MIN_LEASE_DAYS = 30;

export function planNewTurn({ moveOutDate, readyDate, moveInDate }, property) {
  if (!moveOutDate) return { status: 'skipped', reason: 'noMoveOut' };
  if (readyDate && readyDate < moveOutDate) {
    return { status: 'skipped', reason: 'readyBeforeMoveOut' };
  }
  return {
    status: 'new',
    reason: readyDate ? null : 'defaultReadyDate',
    fields: {
      moveOutDate,
      readyDate: readyDate ?? addDays(moveOutDate, property.defaultTurnDays),
      moveInDate: isPreviousMoveIn(moveInDate, moveOutDate) ? null : moveInDate,
    },
  };
}

/** A default ready date follows the move-out, and so does one that the move-out has passed. */
function getFollowingReadyDate(turn, moveOutDate, { defaultTurnDays }) {
  const isDefault =
    turn.phase === 'notStarted' && turn.readyDate === addDays(turn.moveOutDate, defaultTurnDays);
  const shouldFollow = isDefault || turn.readyDate < moveOutDate;
  return shouldFollow ? addDays(moveOutDate, defaultTurnDays) : turn.readyDate;
}

export function planUpdate(row, turnState, property) {
  const { turn } = turnState;
  const isExtended = isReadyDateExtended(turnState);
  const moveOutDate = row.moveOutDate ?? turn.moveOutDate;
  const importedReadyDate = row.readyDate ?? getFollowingReadyDate(turn, moveOutDate, property);
  const ignoresMoveIn = isPreviousMoveIn(row.moveInDate, moveOutDate);
  const dates = {
    moveOutDate,
    readyDate: isExtended ? turn.readyDate : importedReadyDate,
    moveInDate: ignoresMoveIn ? turn.moveInDate : (row.moveInDate ?? turn.moveInDate),
  };
  if (dates.readyDate < moveOutDate) return { status: 'skipped', reason: 'readyBeforeMoveOut' };

  let reason = null;
  if (dates.readyDate !== importedReadyDate) reason = 'readyDateExtended';
  else if (ignoresMoveIn) reason = 'previousMoveIn';

  const changedFields = TURN_DATE_FIELDS.filter((field) => dates[field] !== turn[field]);
  if (changedFields.length === 0) return { status: 'unchanged', reason: reason ?? 'onBoard' };
  const fields = Object.fromEntries(changedFields.map((field) => [field, dates[field]]));
  return { status: 'update', reason, turn, fields };
}

/** Plans a row with a move-out whose nearest turn is closed. Returns `null` for a later lease. */
export function planAfterClosedTurn(row, closedTurn, property) {
  const dayCount = countDaysBetween(closedTurn.moveOutDate, row.moveOutDate);
  if (dayCount === 0) {
    const reason = closedTurn.phase === 'ready' ? 'alreadyReady' : 'alreadyCancelled';
    return { status: 'unchanged', reason };
  }
  const isLaterLease =
    dayCount >= MIN_LEASE_DAYS &&
    (!closedTurn.readyAt || row.moveOutDate > getLocalDate(closedTurn.readyAt, property.timeZone));
  return isLaterLease ? null : { status: 'skipped', reason: 'nearClosedTurn' };
}
