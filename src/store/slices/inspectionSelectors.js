import {
  canBulkPass,
  canWorkOnTurn,
  compareUnits,
  createLatestResultLookup,
  excludeDeleted,
  getInspectionStatus,
  getMissingInput,
  groupByArea,
  hasDraftInspection,
  isTurnClosed,
  listResultPhotos,
  listResults,
  sortByOrder,
} from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { selectActiveTurnStates } from './turnSelectors';
import { selectIsReadOnly, selectMember, selectTodayByPropertyId } from './workspaceSelectors';

const STATUS_ORDER = ['due', 'upcoming', 'passed'];

/** Whether the signed-in member may start or edit an inspection of `turn` now. */
export const selectCanInspect = (state, turn) =>
  !selectIsReadOnly(state) && !isTurnClosed(turn) && canWorkOnTurn(selectMember(state), turn);

/** Returns the drafts and finished inspections of a turn, newest first. */
export function listTurnInspections({ inspections }) {
  return sortByOrder(excludeDeleted(inspections)).reverse();
}

function compareTurnStates(a, b) {
  return (
    Number(hasDraftInspection(b)) - Number(hasDraftInspection(a)) ||
    Date.parse(a.turn.readyDate) - Date.parse(b.turn.readyDate) ||
    compareUnits(a.turn.unit, b.turn.unit)
  );
}

/** The active turns with their inspection status: drafts first, then by ready date and unit. */
export const selectInspectionQueue = createSelector(
  [selectActiveTurnStates, selectTodayByPropertyId],
  (turnStates, todayByPropertyId) =>
    [...turnStates].sort(compareTurnStates).map((turnState) => ({
      type: 'turn',
      id: turnState.turn.id,
      turnState,
      status: getInspectionStatus(turnState, todayByPropertyId[turnState.turn.propertyId]),
    })),
);

/**
 * Returns the rows of the Inspections tab: a header for each status, followed by its turns.
 * @param {ReturnType<typeof selectInspectionQueue>} queue
 * @param {{propertyId: string|null, query: string}} filter
 */
export function buildQueueRows(queue, { propertyId, query }) {
  const unitQuery = query.trim().toLowerCase();
  const matchingRows = queue.filter(
    ({ turnState: { turn } }) =>
      (!propertyId || turn.propertyId === propertyId) &&
      turn.unit.toLowerCase().includes(unitQuery),
  );
  return STATUS_ORDER.flatMap((status) => {
    const rows = matchingRows.filter((row) => row.status === status);
    if (rows.length === 0) return [];
    return [{ type: 'header', id: `header:${status}`, status, count: rows.length }, ...rows];
  });
}

/** Returns the rows of a checklist: for each area a `header`, its `item`s and, while it applies, a `bulkPass`. */
export function buildChecklistRows(turnState, inspection) {
  const findPreviousResult = createLatestResultLookup(turnState, inspection.kind);
  const findMoveOutResult = createLatestResultLookup(turnState, 'moveOut');

  function buildItem(result) {
    const previousResult = findPreviousResult(result);
    const hasFailedBefore = previousResult?.result === 'fail' && previousResult.id !== result.id;
    const moveOutResult = inspection.kind === 'final' && findMoveOutResult(result);
    return {
      id: result.id,
      turnId: result.turnId,
      label: result.label,
      result: result.result,
      note: result.note,
      photoRequired: result.photoRequired,
      photos: listResultPhotos(turnState, result),
      isOpen: getMissingInput(turnState, result) !== null,
      previousFailureNote: hasFailedBefore ? previousResult.note : null,
      hasMoveOutPhotos:
        Boolean(moveOutResult) && listResultPhotos(turnState, moveOutResult).length > 0,
    };
  }

  return groupByArea(listResults(turnState, inspection.id)).flatMap(({ area, items: results }) => {
    const items = results.map(buildItem);
    const doneCount = items.filter((item) => !item.isOpen).length;
    const resultIds = results.filter(canBulkPass).map(({ id }) => id);
    return [
      { type: 'header', id: `header:${area}`, area, doneCount, totalCount: items.length },
      ...items.map((item, index) => ({
        type: 'item',
        id: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
      ...(resultIds.length > 0
        ? [{ type: 'bulkPass', id: `bulkPass:${area}`, area, resultIds }]
        : []),
    ];
  });
}

/** Returns the index of the first open item after the row `currentId`, wrapping around, or -1. */
export function findNextOpenIndex(rows, currentId) {
  const currentIndex = rows.findIndex((row) => row.id === currentId);
  const nextIndex = rows.findIndex((row, index) => index > currentIndex && row.item?.isOpen);
  return nextIndex === -1 ? rows.findIndex((row) => row.item?.isOpen) : nextIndex;
}
