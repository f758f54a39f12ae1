import {
  getDaysToReady,
  getPunchProgress,
  getUnitKey,
  getUnitSortKey,
  getUrgency,
  isMoveInAtRisk,
  isTurnClosed,
} from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { matchesUnitQuery } from '../../services/turns/unitLabels';
import { createTurnListSelector } from './createTurnListSelector';
import { selectTurnStates } from './turnSelectors';

function createBoardEntry(turnState, today) {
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
}

function compareEntries(a, b) {
  return (
    Number(b.isAtRisk) - Number(a.isAtRisk) ||
    a.daysToReady - b.daysToReady ||
    (a.sortKey < b.sortKey ? -1 : 1)
  );
}

/** The active turns: move-in at risk first, then fewest days to ready, then by unit. */
export const selectBoardEntries = createTurnListSelector({
  isListed: (turn) => !isTurnClosed(turn),
  createEntry: createBoardEntry,
  compareEntries,
});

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
