import { DomainError } from './DomainError.js';
import { groupBy } from './groupBy.js';
import { LIMITS } from './limits.js';

export function sortByOrder(items) {
  return [...items].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

/** Returns the `order` value that appends an item to `items`. */
export function getNextOrder(items) {
  return items.reduce((nextOrder, item) => Math.max(nextOrder, item.order + 1), 0);
}

/**
 * Groups checklist items by area, ignoring letter case. Areas are ordered by their first item.
 * @returns {{area: string, items: object[]}[]}
 */
export function groupByArea(items) {
  const itemsByArea = groupBy(sortByOrder(items), ({ area }) => area.toLowerCase());
  return [...itemsByArea.values()].map((areaItems) => ({
    area: areaItems[0].area,
    items: areaItems,
  }));
}

export function assertBelowItemLimit(items) {
  if (items.length >= LIMITS.itemCount) {
    throw new DomainError('too_many_items', `A checklist holds at most ${LIMITS.itemCount} items`, {
      limit: LIMITS.itemCount,
    });
  }
}
