// `groups` is a result of `groupByArea`. `offset` is -1 for up and 1 for down.

function moveElement(elements, element, offset) {
  const movedElements = elements.filter((other) => other !== element);
  movedElements.splice(elements.indexOf(element) + offset, 0, element);
  return movedElements;
}

/** Returns the ids of all items after `group` has swapped positions with the adjacent area. */
export function moveArea(groups, group, offset) {
  return moveElement(groups, group, offset)
    .flatMap(({ items }) => items)
    .map(({ id }) => id);
}

/** Returns the ids of all items after `item` has swapped positions with the adjacent item of its area. */
export function moveItem(groups, item, offset) {
  return groups
    .flatMap(({ items }) => (items.includes(item) ? moveElement(items, item, offset) : items))
    .map(({ id }) => id);
}
