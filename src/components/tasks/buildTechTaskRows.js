import { excludeDeleted, groupByArea } from '@keyturn/domain';

/** The number of open items that a collapsed unit shows. */
const PREVIEW_ITEM_COUNT = 3;

function buildUnitRows({ turn, punchItems }, { expandedTurnIds, retainedItemIds }) {
  const items = groupByArea(excludeDeleted(punchItems)).flatMap((area) => area.items);
  const overflowItems = items.filter((item) => !item.done).slice(PREVIEW_ITEM_COUNT);
  const isExpanded = expandedTurnIds.includes(turn.id);
  const hiddenItems = new Set(isExpanded ? [] : overflowItems);
  const visibleItems = items.filter((item) =>
    item.done ? retainedItemIds.includes(item.id) : !hiddenItems.has(item),
  );
  if (visibleItems.length === 0) return [];

  const rows = [
    { type: 'unit', id: turn.id, turn },
    ...visibleItems.map((item) => ({ type: 'item', id: `${turn.id}:${item.id}`, item })),
  ];
  if (overflowItems.length > 0) {
    rows.push({
      type: 'toggle',
      id: `${turn.id}:toggle`,
      turn,
      isExpanded,
      overflowCount: overflowItems.length,
    });
  }
  return rows.map((row, index) => ({ ...row, isLast: index === rows.length - 1 }));
}

/**
 * Returns the flat rows of a Tech's task list: for each unit a header, its items in the order of the
 * Punch tab, and a toggle for the rest.
 * @param {object[]} turnStates
 * @param {object} viewState
 * @param {string[]} viewState.expandedTurnIds
 * @param {string[]} viewState.retainedItemIds Items that keep their row once they are done, so that
 *   no other row moves under the user's thumb.
 */
export function buildTechTaskRows(turnStates, viewState) {
  return turnStates.flatMap((turnState) => buildUnitRows(turnState, viewState));
}
