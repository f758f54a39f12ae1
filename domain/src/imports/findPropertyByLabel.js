function normalizeName(name) {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.'’-]/g, '')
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
