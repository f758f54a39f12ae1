import { findRow, listItemEvidence, listResultPhotos } from '@keyturn/domain';
import { shallowEqual } from 'react-redux';
import { selectTurnState } from './turnSelectors';

/** A pull replaces every row of a turn, so the results of these selectors are compared by value. */
export function areRowListsEqual(rows, otherRows) {
  return (
    rows.length === otherRows.length &&
    rows.every((row, index) => shallowEqual(row, otherRows[index]))
  );
}

export function selectIsItemDone(state, { turnId, id }) {
  return Boolean(findRow(selectTurnState(state, turnId)?.punchItems ?? [], id)?.done);
}

/** Returns the evidence of a punch item, oldest first. */
export function selectItemEvidence(state, { turnId, id }) {
  const turnState = selectTurnState(state, turnId);
  return turnState ? listItemEvidence(turnState, id) : [];
}

/** Returns the failed inspection result that created a rework item. */
export function selectSourceResult(state, { turnId, sourceResultId }) {
  return findRow(selectTurnState(state, turnId)?.inspectionResults ?? [], sourceResultId);
}

export function selectSourcePhotos(state, item) {
  const result = selectSourceResult(state, item);
  return result ? listResultPhotos(selectTurnState(state, item.turnId), result) : [];
}
