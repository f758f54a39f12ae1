/** Returns a `Map` from each key to its items, in their original order. Node 20 has no `Map.groupBy`. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, []);
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
}
