import { getUnitKey } from '../turns/units.js';

const UNIT_PREFIX_PATTERN = /^(?:(?:unit|unidad|apt\.?|apartment)[ #]+|#(?=\w))/i;

export const TURN_DATE_FIELDS = ['moveOutDate', 'readyDate', 'moveInDate'];

/** The date columns of a file. `noticeDate` supplies the move-out of a row that has none. */
export const IMPORT_DATE_FIELDS = [...TURN_DATE_FIELDS, 'noticeDate'];

/** The keys of a column mapping. Each value is a zero-based column index, or `null`. */
export const IMPORT_FIELDS = ['unit', 'property', ...IMPORT_DATE_FIELDS, 'building'];

export const DATE_ORDERS = ['monthFirst', 'dayFirst'];

/** Returns whether an approved request or a manager's edit has postponed the turn's ready date. */
export function isReadyDateExtended({ turn, extensionRequests }) {
  return (
    turn.readyDate > turn.originalReadyDate ||
    extensionRequests.some((request) => request.status === 'approved')
  );
}

/** Turns `Unit 204`, `Apt. 204` and `#204` into `204`. */
export function removeUnitPrefix(unit) {
  return unit.replace(UNIT_PREFIX_PATTERN, '');
}

/** Returns a key that is equal for a file's label and a turn's label of the same unit. */
export function getImportKey(propertyId, unit) {
  return getUnitKey({ propertyId, unit: removeUnitPrefix(unit) });
}

/** A move-in before the move-out is that of the resident who is leaving. */
export function isPreviousMoveIn(moveInDate, moveOutDate) {
  return Boolean(moveInDate && moveOutDate) && moveInDate < moveOutDate;
}
