import { canWorkOnTurn, isTurnClosed } from '@keyturn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { getTurnState, listTurnStates } from '../../services/sync/projection';
import { selectIsReadOnly, selectMember } from './workspaceSelectors';

const selectProjection = (state) => state.replica.projection;

/** Returns one turn with all its rows, or `undefined`. The cost is independent of the number of turns. */
export const selectTurnState = (state, turnId) => getTurnState(selectProjection(state), turnId);

/** All turns, in no particular order. A closed turn with `turn.isSummary` has no child rows yet. */
export const selectTurnStates = createSelector([selectProjection], listTurnStates);

export const selectActiveTurnStates = createSelector([selectTurnStates], (turnStates) =>
  turnStates.filter(({ turn }) => !isTurnClosed(turn)),
);

/** Whether the signed-in member may complete punch items of `turn` and inspect it now. */
export const selectCanWorkOnTurn = (state, turn) =>
  !selectIsReadOnly(state) && !isTurnClosed(turn) && canWorkOnTurn(selectMember(state), turn);
