import { combineChanges, DomainError, PHASE_SEQUENCE, schema } from '../core/index.js';
import { createNotifications, listStaffIds } from '../notifications/recipients.js';
import { changePhase } from './changePhase.js';
import { listReadyBlockers } from './readyGate.js';
import { assertTurnActive, isTurnClosed } from './status.js';

function markTurnReady(turnState, context) {
  const { turn } = turnState;
  const blockerTypes = listReadyBlockers(turnState).map((blocker) => blocker.type);
  if (blockerTypes.length > 0) {
    throw new DomainError(
      'turn_not_ready',
      `Turn ${turn.id} is blocked by ${blockerTypes.join(', ')}`,
      { blockerTypes },
    );
  }
  const memberIds = [
    turn.techId,
    ...listStaffIds(context.workspaceState, turn, ['PM', 'SM', 'RM']),
  ];
  return combineChanges(changePhase(turnState, 'ready', context), {
    notifications: createNotifications({ type: 'turnReady', turn, memberIds }, context),
  });
}

function setTurnPhase(turnState, { fromPhase, toPhase }, context) {
  const { turn } = turnState;
  if (Math.abs(PHASE_SEQUENCE.indexOf(toPhase) - PHASE_SEQUENCE.indexOf(fromPhase)) !== 1) {
    throw new DomainError('invalid_step', `Phase ${toPhase} is not adjacent to ${fromPhase}`);
  }
  if (turn.phase === toPhase) return {};
  assertTurnActive(turn);
  if (turn.phase !== fromPhase) {
    throw new DomainError(
      'stale_phase',
      `Expected phase ${fromPhase} for turn ${turn.id}, found ${turn.phase}`,
    );
  }
  return toPhase === 'ready'
    ? markTurnReady(turnState, context)
    : changePhase(turnState, toPhase, context);
}

function cancelTurn(turnState, _args, context) {
  if (turnState.turn.phase === 'cancelled') return {};
  assertTurnActive(turnState.turn);
  return changePhase(turnState, 'cancelled', context);
}

function restoreTurn(turnState, _args, context) {
  if (!isTurnClosed(turnState.turn)) return {};
  return changePhase(turnState, turnState.turn.lastActivePhase, context);
}

export const phaseMutations = {
  setTurnPhase: {
    scope: 'turn',
    permission: 'editTurn',
    args: {
      turnId: schema.id,
      fromPhase: schema.oneOf(PHASE_SEQUENCE),
      toPhase: schema.oneOf(PHASE_SEQUENCE),
    },
    apply: setTurnPhase,
  },
  cancelTurn: {
    scope: 'turn',
    permission: 'cancelTurn',
    args: { turnId: schema.id },
    apply: cancelTurn,
  },
  restoreTurn: {
    scope: 'turn',
    permission: 'cancelTurn',
    args: { turnId: schema.id },
    apply: restoreTurn,
  },
};
