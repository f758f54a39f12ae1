import {
  getLocalDate,
  getTurnResult,
  isTurnClosed,
  removeDiacritics,
  removeUnitPrefix,
} from '@keyturn/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectTurnStates } from './turnSelectors';
import { selectMembersById, selectPropertiesById } from './workspaceSelectors';

function normalizeSearchText(text) {
  return removeDiacritics(text).toLowerCase();
}

/** The array keeps its identity while only active turns change. */
export const selectClosedTurnStates = createSelector(
  [selectTurnStates],
  (turnStates) => turnStates.filter(({ turn }) => isTurnClosed(turn)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

function createHistoryEntry(turnState, property, tech) {
  const { turn } = turnState;
  const result = turn.phase === 'ready' ? getTurnResult(turn, property) : undefined;
  const closedDate = result?.finishedDate ?? getLocalDate(turn.closedAt, property.timeZone);
  return {
    id: turn.id,
    turn,
    turnState,
    month: closedDate.slice(0, 'YYYY-MM'.length),
    dayCount: result?.dayCount,
    searchText: normalizeSearchText([turn.unit, property.name, tech?.name].join(' ')),
  };
}

/** One entry for each closed turn, the most recently closed first. */
export const selectHistoryEntries = createSelector(
  [selectClosedTurnStates, selectPropertiesById, selectMembersById],
  (turnStates, propertiesById, membersById) =>
    turnStates
      // An entry needs the name and time zone of the turn's property.
      .filter(({ turn }) => turn.propertyId in propertiesById)
      .map((turnState) => {
        const { propertyId, techId } = turnState.turn;
        return createHistoryEntry(turnState, propertiesById[propertyId], membersById[techId]);
      })
      .sort((a, b) => Date.parse(b.turn.closedAt) - Date.parse(a.turn.closedAt)),
);

/** An entry must contain every word of `query`. A `null` phase or property matches all. */
export function filterHistoryEntries(entries, { query, phase, propertyId }) {
  const words = normalizeSearchText(removeUnitPrefix(query.trim())).split(/\s+/);
  return entries.filter(
    ({ turn, searchText }) =>
      (!phase || turn.phase === phase) &&
      (!propertyId || turn.propertyId === propertyId) &&
      words.every((word) => searchText.includes(word)),
  );
}
