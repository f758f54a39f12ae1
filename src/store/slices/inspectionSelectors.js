import {
  compareUnits,
  createLatestResultLookup,
  excludeDeleted,
  getInspectionStatus,
  getMissingInput,
  hasDraftInspection,
  listResultPhotos,
  listResults,
  sortByOrder,
} from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { matchesUnitQuery } from '../../services/turns/unitLabels';
import { selectActiveTurnStates } from './turnSelectors';
import { selectTodayByPropertyId } from './workspaceSelectors';

const STATUS_ORDER = ['due', 'upcoming', 'passed'];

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
 * @param {{propertyId?: string|null, query?: string}} filter
 */
export function buildQueueRows(queue, { propertyId, query = '' }) {
  const matchingRows = queue.filter(
    ({ turnState: { turn } }) =>
      (!propertyId || turn.propertyId === propertyId) && matchesUnitQuery(turn.unit, query),
  );
  return STATUS_ORDER.flatMap((status) => {
    const rows = matchingRows.filter((row) => row.status === status);
    if (rows.length === 0) return [];
    return [{ type: 'header', id: `header:${status}`, status, count: rows.length }, ...rows];
  });
}

/** Returns the results of an inspection, each with its photos and the hints that its row shows. */
export function buildChecklistItems(turnState, inspection) {
  const findPreviousResult = createLatestResultLookup(turnState, inspection.kind);
  const findMoveOutResult = createLatestResultLookup(turnState, 'moveOut');

  function buildItem(result) {
    const previousResult = findPreviousResult(result);
    const hasFailedBefore = previousResult?.result === 'fail' && previousResult.id !== result.id;
    const moveOutResult = inspection.kind === 'final' && findMoveOutResult(result);
    const missingInput = getMissingInput(turnState, result);
    return {
      id: result.id,
      turnId: result.turnId,
      area: result.area,
      order: result.order,
      label: result.label,
      result: result.result,
      note: result.note,
      photoRequired: result.photoRequired,
      photos: listResultPhotos(turnState, result),
      isOpen: missingInput !== null,
      isPhotoMissing: missingInput === 'photo',
      previousFailureNote: hasFailedBefore ? previousResult.note : null,
      hasMoveOutPhotos:
        Boolean(moveOutResult) && listResultPhotos(turnState, moveOutResult).length > 0,
    };
  }

  return listResults(turnState, inspection.id).map(buildItem);
}
