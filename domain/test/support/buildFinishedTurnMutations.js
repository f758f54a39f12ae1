import { randomUUID } from 'node:crypto';
import { PHASE_SEQUENCE, VENDOR_STATUSES } from '../../src/index.js';
import { buildAssignmentArgs, buildTurnArgs, getRelativeDate } from './argumentBuilders.js';

function buildVendorMutations(turnId, vendorId, scheduledDate) {
  const assignment = buildAssignmentArgs({ turnId, vendorId, scheduledDate });
  return [
    { type: 'assignVendor', args: assignment },
    ...VENDOR_STATUSES.slice(1).map((toStatus, index) => ({
      type: 'setVendorStatus',
      args: { turnId, assignmentId: assignment.id, fromStatus: VENDOR_STATUSES[index], toStatus },
    })),
  ];
}

/**
 * Returns a manager's backdated mutations for a turn that became ready `daysAgo` (at least 1) after
 * `dayCount` days, `daysLate` after its ready date. The job of `vendorId` is as late as the turn.
 */
export function buildFinishedTurnMutations({
  daysAgo = 1,
  dayCount = 5,
  daysLate = 0,
  vendorId,
  ...turnFields
}) {
  const turnId = randomUUID();
  const readyDate = getRelativeDate(-daysAgo - daysLate);
  const moveOutDate = getRelativeDate(-daysAgo - dayCount);
  const mutations = [
    {
      type: 'createTurn',
      args: buildTurnArgs({ id: turnId, moveOutDate, readyDate, punchItems: [], ...turnFields }),
    },
    ...(vendorId ? buildVendorMutations(turnId, vendorId, readyDate) : []),
    ...PHASE_SEQUENCE.slice(1).map((toPhase, index) => ({
      type: 'setTurnPhase',
      args: { turnId, fromPhase: PHASE_SEQUENCE[index], toPhase },
    })),
  ];
  const createdAt = `${getRelativeDate(-daysAgo)}T18:00:00.000Z`;
  return mutations.map((mutation) => ({ ...mutation, createdAt }));
}
