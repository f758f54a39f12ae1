import { HOUR_MS } from '@keyturn/domain';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startDevServer } from '../../dev/startDevServer.js';
import { flagStallsJob } from '../../src/stalls/flagStallsJob.js';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { useTestServer } from '../support/useTestServer.js';
import { refreshClient } from '../support/workspaces.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });
let team;
let turn;
let assignment;

function setStatus(client, fromStatus, toStatus) {
  return client.applyMutation('setVendorStatus', { ...assignment, fromStatus, toStatus });
}

function runJobAfter(hours) {
  server.services.clock.advance(hours * HOUR_MS);
  return flagStallsJob.run(server.services);
}

function listStallCauses(client) {
  return server.services.pushGateway
    .listPushes(client.member.id)
    .map(({ payload: notification }) => notification)
    .filter(({ type }) => type === 'vendorStalled')
    .map(({ payload }) => payload.cause);
}

beforeEach(async () => {
  // 09:00 in Los Angeles.
  server.services.clock.setNow('2031-03-03T17:00:00Z');
  team = await createSyncTeam(server);
  const fields = { timeZone: 'America/Los_Angeles' };
  await team.manager.applyMutation('updateProperty', { propertyId: team.property.id, fields });
  turn = await team.createTurn();
  assignment = await team.assignVendor(turn, { scheduledDate: '2031-03-03' });
  await setStatus(team.manager, 'notContacted', 'contacted');
});

describe('a contacted vendor', () => {
  it('is not stalled after 47 hours', async () => {
    await runJobAfter(47);

    expect(listStallCauses(team.serviceManager)).toEqual([]);
  });

  it('is flagged in the next pull after 49 hours', async () => {
    const { cursor } = await team.serviceManager.pullChanges();

    await runJobAfter(49);

    const serviceManager = await refreshClient(server, team.serviceManager);
    expect((await serviceManager.pullChanges(cursor)).changes).toMatchObject({
      vendorAssignments: [{ stalled: true }],
      notifications: [{ type: 'vendorStalled' }],
    });
  });

  it('causes one push to the SM, however often the job runs', async () => {
    await runJobAfter(49);
    await runJobAfter(1);

    expect(listStallCauses(team.serviceManager)).toEqual(['statusUnchanged']);
    expect(listStallCauses(team.manager)).toEqual([]);
  });

  it('causes one push when two API instances run the job at once', async () => {
    const { clock, pushGateway } = server.services;
    const secondServer = await startDevServer({
      databaseName: server.databaseName,
      environment: { PORT: '0', DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent' },
      adapters: { clock, pushGateway },
    });
    onTestFinished(secondServer.stop);
    clock.advance(49 * HOUR_MS);

    await Promise.all([server, secondServer].map(({ services }) => flagStallsJob.run(services)));

    expect(listStallCauses(team.serviceManager)).toEqual(['statusUnchanged']);
  });

  it('causes a push to the PM when there is no SM', async () => {
    await team.updateMember(team.serviceManager, { active: false });

    await runJobAfter(49);

    expect(listStallCauses(team.manager)).toEqual(['statusUnchanged']);
  });

  it('causes a second push when the stall clears and returns', async () => {
    await runJobAfter(49);
    await setStatus(await refreshClient(server, team.manager), 'contacted', 'notContacted');

    await runJobAfter(49);

    expect(listStallCauses(team.serviceManager)).toEqual(['statusUnchanged', 'statusUnchanged']);
  });

  it('never stalls on a cancelled turn', async () => {
    await team.manager.applyMutation('cancelTurn', { turnId: turn.id });

    await runJobAfter(49);

    expect(listStallCauses(team.serviceManager)).toEqual([]);
  });
});

describe('a vendor confirmed this morning for today in Los Angeles', () => {
  beforeEach(async () => {
    await setStatus(team.manager, 'contacted', 'confirmed');
  });

  it('is not stalled at 17:30, when the UTC date has passed', async () => {
    await runJobAfter(8.5);

    expect(listStallCauses(team.serviceManager)).toEqual([]);
  });

  it('is stalled after local midnight', async () => {
    await runJobAfter(15.5);

    expect(listStallCauses(team.serviceManager)).toEqual(['missedDate']);
  });
});

it('checks the other workspaces when one of them fails', async () => {
  await setStatus(team.manager, 'contacted', 'confirmed');
  await server.services
    .database('properties')
    .where({ id: team.property.id })
    .update({ timeZone: 'Not/AZone' });
  const otherTeam = await createSyncTeam(server);
  await otherTeam.assignVendor(await otherTeam.createTurn());

  await runJobAfter(49);

  expect(listStallCauses(otherTeam.serviceManager)).toEqual(['statusUnchanged']);
});
