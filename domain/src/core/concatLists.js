/** Equals `lists.flat()`, which is several times slower for thousands of elements. */
export function concatLists(lists) {
  return [].concat(...lists);
}
