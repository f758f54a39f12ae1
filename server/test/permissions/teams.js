import { createSyncTeam } from '../support/createSyncTeam.js';
import { pullAllPages } from '../support/syncReads.js';

/** Like `createSyncTeam`, with the API clients also listed by role. */
export async function createRoleTeam(server) {
  const team = await createSyncTeam(server);
  const clientsByRole = {
    PM: team.manager,
    SM: team.serviceManager,
    RM: team.regionalManager,
    Tech: team.tech,
    Vendor: team.vendorMember,
  };
  return { ...team, clientsByRole };
}

/** Returns the rows of the team's workspace that change while `operation` runs. */
export async function listChangedRows({ manager }, operation) {
  const { cursor } = await pullAllPages(manager);
  await operation();
  const { changes } = await manager.pullChanges(cursor);
  return Object.values(changes).flat();
}
