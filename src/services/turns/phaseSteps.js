import { PHASE_SEQUENCE } from '@keyturn/domain';

/** Returns the phase `offset` steps after that of the active `turn`, or `undefined` past either end. */
export function getAdjacentPhase(turn, offset) {
  return PHASE_SEQUENCE[PHASE_SEQUENCE.indexOf(turn.phase) + offset];
}

/** Returns one `setTurnPhase` action for each step from the phase of the active `turn` to `ready`. */
export function buildReadyActions(turn) {
  const phases = PHASE_SEQUENCE.slice(PHASE_SEQUENCE.indexOf(turn.phase));
  return phases.slice(1).map((toPhase, index) => ({
    type: 'setTurnPhase',
    args: { turnId: turn.id, fromPhase: phases[index], toPhase },
  }));
}
