/** Compares by UTF-16 code units, which is much faster than `localeCompare`. */
export function compareStrings(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
