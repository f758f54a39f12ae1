import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectTodayByPropertyId } from './workspaceSelectors';

const selectConfirmedTurnStates = (state) => state.replica.projection.confirmedTurnStates;
const selectPendingTurnStates = (state) => state.replica.projection.pendingTurnStates;

/**
 * Returns a selector of a sorted list with one entry for each listed turn. An entry keeps its
 * identity until its turn or the date changes. `today` is the current date at the turn's property.
 * @template {{id: string}} Entry `id` is the turn's id.
 * @param {object} definition
 * @param {(turn: object, today: string) => boolean} definition.isListed
 * @param {(turnState: object, today: string) => Entry} definition.createEntry
 * @param {(a: Entry, b: Entry) => number} definition.compareEntries
 */
export function createTurnListSelector({ isListed, createEntry, compareEntries }) {
  const getEntry = weakMapMemoize(createEntry);

  function listEntries(turnStatesById, todayByPropertyId) {
    const getToday = (turn) => todayByPropertyId[turn.propertyId];
    return [...turnStatesById.values()]
      .filter(({ turn }) => getToday(turn) && isListed(turn, getToday(turn)))
      .map((turnState) => getEntry(turnState, getToday(turnState.turn)));
  }

  // Only a pull changes these, so an action neither reads unlisted turns nor sorts from scratch.
  const selectConfirmedEntries = createSelector(
    [selectConfirmedTurnStates, selectTodayByPropertyId],
    (turnStatesById, todayByPropertyId) =>
      listEntries(turnStatesById, todayByPropertyId).sort(compareEntries),
  );

  return createSelector(
    [selectConfirmedEntries, selectPendingTurnStates, selectTodayByPropertyId],
    (confirmedEntries, pendingTurnStates, todayByPropertyId) =>
      confirmedEntries
        .filter(({ id }) => !pendingTurnStates.has(id))
        .concat(listEntries(pendingTurnStates, todayByPropertyId))
        .sort(compareEntries),
  );
}
