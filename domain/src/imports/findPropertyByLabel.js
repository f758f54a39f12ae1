import { removeDiacritics } from '../core/removeDiacritics.js';

function normalizeName(name) {
  return removeDiacritics(name)
    .replace(/[\s.'’-]/g, '')
    .toLowerCase();
}

/**
 * Returns the one property that a file's label names, ignoring letter case and accents. A label may
 * add a code or an address, as in `CEDAR COURT - 1 Example St`.
 */
export function findPropertyByLabel(properties, label) {
  const listMatches = (names) =>
    properties.filter((property) =>
      names.map(normalizeName).includes(normalizeName(property.name)),
    );
  const exactMatches = listMatches([label]);
  const matches = exactMatches.length > 0 ? exactMatches : listMatches(label.split(/ - |[(),:]/));
  return matches.length === 1 ? matches[0] : undefined;
}
