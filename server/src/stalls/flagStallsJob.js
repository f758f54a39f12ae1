import { updateStallFlags } from '@keyturn/domain';
import { writeWorkspace } from '../database/writeWorkspace.js';
import { beginUnitOfWork } from '../sync/beginUnitOfWork.js';

/** Returns, for each workspace, the ids of its active turns that have an open vendor assignment. */
function listCandidateTurns(database) {
  return database('vendorAssignments as assignment')
    .join('turns', {
      'turns.workspaceId': 'assignment.workspaceId',
      'turns.id': 'assignment.turnId',
    })
    .join('workspaces', 'workspaces.id', 'turns.workspaceId')
    .where({ closedAt: null, deleted: false })
    .whereNot({ status: 'completed' })
    .whereNot({ subscriptionState: 'lapsed' })
    .groupBy('turns.workspaceId')
    .select('turns.workspaceId', database.raw('array_agg(distinct turns.id) as turn_ids'));
}

/** The flags are read under the workspace's lock, so concurrent runs notify once per stall. */
function flagWorkspaceStalls({ database, clock, pushGateway }, { workspaceId, turnIds }) {
  return writeWorkspace(database, workspaceId, async (transaction, version) => {
    const unitOfWork = await beginUnitOfWork(transaction, { workspaceId, version, turnIds });
    for (const turnId of turnIds) {
      unitOfWork.applyChanges(
        turnId,
        updateStallFlags(
          unitOfWork.getTurnState(turnId),
          unitOfWork.workspaceState,
          clock.getNow(),
        ),
      );
    }
    await unitOfWork.save(pushGateway);
  });
}

/** A workspace that fails is checked again in the next run, and delays no other. */
async function flagStalls(services) {
  for (const candidate of await listCandidateTurns(services.database)) {
    try {
      await flagWorkspaceStalls(services, candidate);
    } catch (error) {
      const { workspaceId } = candidate;
      services.logger.error({ err: error, workspaceId }, 'Stall check failed');
    }
  }
}

export const flagStallsJob = { name: 'flag-stalls', cron: '0 * * * *', run: flagStalls };
