import {
  getDaysToReady,
  getPunchProgress,
  getUnitKey,
  getUnitSortKey,
  getUrgency,
  isMoveInAtRisk,
  isTurnClosed,
} from '@keyturn/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { matchesUnitQuery } from '../../services/turns/unitLabels';
import { selectProjection, selectTurnStates } from './turnSelectors';
import { selectTodayByPropertyId } from './workspaceSelectors';

/** An entry keeps its identity until its turn or the date changes, so other cards do not render again. */
const getBoardEntry = weakMapMemoize((turnState, today) => {
  const { turn } = turnState;
  const daysToReady = getDaysToReady(turn, today);
  return {
    id: turn.id,
    turn,
    turnState,
    today,
    daysToReady,
    urgency: getUrgency(daysToReady),
    isAtRisk: isMoveInAtRisk(turn, today),
    progress: getPunchProgress(turnState),
    unitKey: getUnitKey(turn),
    sortKey: `${getUnitSortKey(turn.unit)}\t${turn.id}`,
  };
});

function compareEntries(a, b) {
  return (
    Number(b.isAtRisk) - Number(a.isAtRisk) ||
    a.daysToReady - b.daysToReady ||
    (a.sortKey < b.sortKey ? -1 : 1)
  );
}

/** Returns an entry for each active turn whose property, and so its current date, is known. */
function listEntries(turnStatesById, todayByPropertyId) {
  return [...turnStatesById.values()]
    .filter(({ turn }) => !isTurnClosed(turn) && turn.propertyId in todayByPropertyId)
    .map((turnState) => getBoardEntry(turnState, todayByPropertyId[turnState.turn.propertyId]));
}

/** Changes only with a pull, so an action neither reads closed turns nor sorts the Board from scratch. */
const selectConfirmedEntries = createSelector(
  [(state) => selectProjection(state).confirmedTurnStates, selectTodayByPropertyId],
  (turnStatesById, todayByPropertyId) =>
    listEntries(turnStatesById, todayByPropertyId).sort(compareEntries),
);

/** The active turns: move-in at risk first, then fewest days to ready, then by unit. */
export const selectBoardEntries = createSelector(
  [
    selectConfirmedEntries,
    (state) => selectProjection(state).pendingTurnStates,
    selectTodayByPropertyId,
  ],
  (confirmedEntries, pendingTurnStates, todayByPropertyId) =>
    confirmedEntries
      .filter(({ id }) => !pendingTurnStates.has(id))
      .concat(listEntries(pendingTurnStates, todayByPropertyId))
      .sort(compareEntries),
);

/** The `unitKey` of each unit that has more than one active turn. */
export const selectDuplicateUnitKeys = createSelector([selectBoardEntries], (entries) => {
  const unitKeys = new Set();
  const duplicateKeys = new Set();
  for (const { unitKey } of entries) {
    if (unitKeys.has(unitKey)) duplicateKeys.add(unitKey);
    unitKeys.add(unitKey);
  }
  return duplicateKeys;
});

/** Whether the member can see any turn, active or closed. */
export const selectHasTurns = (state) => selectTurnStates(state).length > 0;

/** Returns the entries that match every filter. An absent or `null` filter matches all entries. */
export function filterEntries(entries, { propertyId, techId, phase, urgency }) {
  return entries.filter(
    (entry) =>
      (!propertyId || entry.turn.propertyId === propertyId) &&
      (!techId || entry.turn.techId === techId) &&
      (!phase || entry.turn.phase === phase) &&
      (!urgency || entry.urgency === urgency),
  );
}

export function searchEntries(entries, query) {
  return entries.filter(({ turn }) => matchesUnitQuery(turn.unit, query));
}
