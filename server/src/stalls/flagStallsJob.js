import { getStallCause, groupBy, updateStallFlags } from '@keyturn/domain';
import { runUnitOfWork } from '../sync/runUnitOfWork.js';

/** Bounds how long the job holds a workspace's lock. */
const TURNS_PER_TRANSACTION = 50;

/** Returns the open assignments of active turns, each with the fields of its property that the rule reads. */
function listOpenAssignments(database) {
  return database('vendorAssignments as assignment')
    .join('turns', {
      'turns.workspaceId': 'assignment.workspaceId',
      'turns.id': 'assignment.turnId',
    })
    .join('properties', {
      'properties.workspaceId': 'turns.workspaceId',
      'properties.id': 'turns.propertyId',
    })
    .join('workspaces', 'workspaces.id', 'turns.workspaceId')
    .where({ closedAt: null, 'assignment.deleted': false })
    .whereNot({ status: 'completed' })
    .whereNot({ subscriptionState: 'lapsed' })
    .select('turns.workspaceId', 'turnId', 'status', 'statusChangedAt', 'scheduledDate', 'stalled')
    .select('timeZone', 'skipsStallForFutureBookings');
}

/** The unit of work reads the flags again, so concurrent runs notify once per stall. */
function updateTurns(services, workspaceId, turnIds) {
  return runUnitOfWork(services, { workspaceId, turnIds }, (unitOfWork) => {
    const now = services.clock.getNow();
    for (const turnId of turnIds) {
      const turnState = unitOfWork.getTurnState(turnId);
      unitOfWork.applyChanges(turnId, updateStallFlags(turnState, unitOfWork.workspaceState, now));
    }
  });
}

async function updateWorkspace(services, workspaceId, rows) {
  const now = services.clock.getNow();
  const outdatedRows = rows.filter(
    (row) => row.stalled !== (getStallCause(row, row, now) !== null),
  );
  const turnIds = [...new Set(outdatedRows.map((row) => row.turnId))];
  while (turnIds.length > 0)
    await updateTurns(services, workspaceId, turnIds.splice(0, TURNS_PER_TRANSACTION));
}

/** A workspace that fails is checked again in the next run, and delays no other. */
async function flagStalls(services) {
  const assignments = await listOpenAssignments(services.database);
  for (const [workspaceId, rows] of groupBy(assignments, (row) => row.workspaceId)) {
    try {
      await updateWorkspace(services, workspaceId, rows);
    } catch (error) {
      services.logger.error({ err: error, workspaceId }, 'Stall check failed');
    }
  }
}

export const flagStallsJob = { name: 'flag-stalls', cron: '0 * * * *', run: flagStalls };
