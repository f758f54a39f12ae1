import { compareStrings } from '../core/index.js';

/** Returns a key that is equal for two labels of the same unit: trimmed, letter case ignored. */
export function getUnitKey({ propertyId, unit }) {
  return `${propertyId}/${unit.trim().toLowerCase()}`;
}

/** Returns a key whose string order is the natural order of unit labels: `2` before `10`. */
export function getUnitSortKey(unit) {
  return unit.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

export function compareUnits(unitA, unitB) {
  return compareStrings(getUnitSortKey(unitA), getUnitSortKey(unitB));
}
