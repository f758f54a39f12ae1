import { createActivityEntry } from '../core/activity.js';
import { combineChanges, getRow } from '../core/index.js';
import { findOpenRequest } from '../extensions/index.js';
import { setRequestStatus } from '../extensions/setRequestStatus.js';
import { findLatestInspection } from '../inspections/index.js';
import { getActiveProperty } from '../properties/index.js';
import { summarizeOutcome } from './outcome.js';
import { isTurnClosed } from './status.js';

function closeTurn(turnState, phase, context) {
  const { turn, vendorAssignments } = turnState;
  const property = getRow(context.workspaceState, 'properties', turn.propertyId);
  const openRequest = findOpenRequest(turnState);
  const closedTurn = {
    ...turn,
    phase,
    lastActivePhase: turn.phase,
    closedAt: context.occurredAt,
    readyAt: phase === 'ready' ? context.occurredAt : null,
    outcome: summarizeOutcome(turnState, property),
    updatedAt: context.occurredAt,
  };
  return combineChanges(
    {
      turns: [closedTurn],
      vendorAssignments: vendorAssignments
        .filter(({ stalled }) => stalled)
        .map((assignment) => ({ ...assignment, stalled: false })),
    },
    openRequest ? setRequestStatus(openRequest, { status: 'withdrawn' }, context) : {},
  );
}

function activateTurn({ turn }, phase, { workspaceState, occurredAt }) {
  getActiveProperty(workspaceState, turn.propertyId);
  return {
    turns: [
      {
        ...turn,
        phase,
        lastActivePhase: null,
        closedAt: null,
        readyAt: null,
        outcome: null,
        updatedAt: occurredAt,
      },
    ],
  };
}

/** Returns the rows changed by moving the turn to `toPhase`. The caller validates the transition. */
export function changePhase(turnState, toPhase, context) {
  const payload = {
    fromPhase: turnState.turn.phase,
    toPhase,
    ...(toPhase === 'ready' && { withoutInspection: !findLatestInspection(turnState, 'final') }),
  };
  const updatePhase = isTurnClosed({ phase: toPhase }) ? closeTurn : activateTurn;
  return combineChanges(
    { activityEntries: [createActivityEntry('phaseChanged', payload, context)] },
    updatePhase(turnState, toPhase, context),
  );
}
