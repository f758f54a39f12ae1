import { excludeDeleted, sortByOrder } from '../core/index.js';
import { listItemEvidence, listOpenPunchItems } from '../punch/index.js';
import { getDaysToReady, isUnitOccupied } from '../turns/status.js';

function listInspections({ inspections }, kind, state) {
  return excludeDeleted(inspections).filter(
    (inspection) => inspection.kind === kind && inspection.state === state,
  );
}

/** @param {object} turnState @param {'final'|'moveOut'} kind */
export function listDraftInspections(turnState, kind) {
  return listInspections(turnState, kind, 'draft');
}

export function hasDraftInspection({ inspections }) {
  return excludeDeleted(inspections).some(({ state }) => state === 'draft');
}

/** Returns the most recently finished inspection of `kind`, if there is one. */
export function findLatestInspection(turnState, kind) {
  return listInspections(turnState, kind, 'finished').sort(
    (a, b) => Date.parse(b.finishedAt) - Date.parse(a.finishedAt) || b.order - a.order,
  )[0];
}

export function listResults({ inspectionResults }, inspectionId) {
  return sortByOrder(inspectionResults.filter((result) => result.inspectionId === inspectionId));
}

export function listFailedResults(turnState, inspectionId) {
  return listResults(turnState, inspectionId).filter(({ result }) => result === 'fail');
}

/** Returns a result's photos, including those of the earlier result that it was carried over from. */
export function listResultPhotos(turnState, result) {
  const sourceResult =
    result.carriedFromResultId &&
    turnState.inspectionResults.find(({ id }) => id === result.carriedFromResultId);
  const carriedPhotos = sourceResult ? listResultPhotos(turnState, sourceResult) : [];
  return [...carriedPhotos, ...listItemEvidence(turnState, result.id)];
}

/** @returns {'result'|'photo'|null} What the item lacks before its inspection can be finished. */
export function getMissingInput(turnState, result) {
  if (result.result === 'unset') return 'result';
  const requiresPhoto = result.photoRequired && result.result !== 'na';
  return requiresPhoto && listResultPhotos(turnState, result).length === 0 ? 'photo' : null;
}

/** Returns whether "Pass the rest of this area" applies to the item. */
export function canBulkPass(result) {
  return result.result === 'unset' && !result.photoRequired;
}

/** @returns {{pass: number, fail: number, na: number, unset: number}} */
export function countResults(results) {
  const counts = { pass: 0, fail: 0, na: 0, unset: 0 };
  for (const { result } of results) counts[result] += 1;
  return counts;
}

/**
 * Returns what comes next for the turn's inspection of `kind`, and the inspection that it applies
 * to. A move-out inspection records a past condition, so it is never re-checked.
 * @returns {{step: 'start'|'continue'|'recheck'|'review', inspection?: object}}
 */
export function getNextInspectionStep(turnState, kind) {
  const [draft] = sortByOrder(listDraftInspections(turnState, kind));
  if (draft) return { step: 'continue', inspection: draft };

  const inspection = findLatestInspection(turnState, kind);
  if (!inspection) return { step: 'start' };
  const needsRecheck = kind === 'final' && listFailedResults(turnState, inspection.id).length > 0;
  return { step: needsRecheck ? 'recheck' : 'review', inspection };
}

/**
 * Returns whether an active turn needs an inspector. It is due with a draft or a failed final
 * inspection, in the inspection phase, when vacant with no open punch item, and from its ready date on.
 * @param {object} turnState
 * @param {string} today The current date at the property.
 * @returns {'due'|'upcoming'|'passed'}
 */
export function getInspectionStatus(turnState, today) {
  const { step } = getNextInspectionStep(turnState, 'final');
  if (hasDraftInspection(turnState) || step === 'recheck') return 'due';
  if (step === 'review') return 'passed';

  const { turn } = turnState;
  const isPunchComplete =
    listOpenPunchItems(turnState).length === 0 && !isUnitOccupied(turn, today);
  const isDue = turn.phase === 'inspection' || isPunchComplete || getDaysToReady(turn, today) <= 0;
  return isDue ? 'due' : 'upcoming';
}

function getItemKey({ area, label }) {
  return JSON.stringify([area, label]).toLowerCase();
}

/**
 * Returns a function that finds an item's result in the latest finished inspection of `kind`.
 * Results are copies of template items, so they match by area and label, ignoring letter case.
 * @returns {(item: {area: string, label: string}) => object|undefined}
 */
export function createLatestResultLookup(turnState, kind) {
  const results = listResults(turnState, findLatestInspection(turnState, kind)?.id);
  const resultsByKey = new Map(results.map((result) => [getItemKey(result), result]));
  return (item) => resultsByKey.get(getItemKey(item));
}
