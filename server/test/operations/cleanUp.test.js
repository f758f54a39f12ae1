import { DAY_MS } from '@keyturn/domain';
import { buildPropertyArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { receiveCode, runJob, sendInvite, setSubscriptionState } from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { createWorkspace, refreshClient } from '../support/workspaces.js';

const server = useTestServer();

describe('the clean-up job', () => {
  let manager;

  beforeEach(async () => {
    manager = await createWorkspace(server);
    await setSubscriptionState(server, manager, 'active');
  });

  async function cleanUpAfter(dayCount) {
    server.services.clock.advance(dayCount * DAY_MS);
    await runJob(server, 'clean-up');
  }

  async function pullChanges(cursor) {
    return (await refreshClient(server, manager)).pullChanges(cursor);
  }

  it.each([
    [0, ['oneTimeCodes', 'rateLimits', 'sessionTokens', 'pushTokens']],
    [1, ['sessionTokens', 'pushTokens']],
    [91, []],
  ])('after %i days leaves rows only in %j', async (dayCount, expectedTableNames) => {
    await receiveCode(server, manager.member.email);
    await manager.request.post('/push-tokens').send({ token: 'phone' }).expect(204);

    await cleanUpAfter(dayCount);

    const tableNames = [];
    for (const tableName of ['oneTimeCodes', 'rateLimits', 'sessionTokens', 'pushTokens']) {
      if (await server.services.database(tableName).first()) tableNames.push(tableName);
    }
    expect(tableNames).toEqual(expectedTableNames);
  });

  it('syncs an overdue invite as expired', async () => {
    await sendInvite(server, manager);
    const { cursor } = await manager.pullChanges();

    await cleanUpAfter(7);

    expect((await pullChanges(cursor)).changes.invites).toMatchObject([{ status: 'expired' }]);
  });

  it('deletes an old revoked invite and keeps an expired one, which can be resent', async () => {
    await sendInvite(server, manager);
    const invite = await sendInvite(server, manager);
    await manager.request.delete(`/invites/${invite.id}`).expect(204);

    await cleanUpAfter(38);

    expect((await pullChanges()).changes.invites).toMatchObject([{ status: 'expired' }]);
  });

  it('keeps the head commit at any age', async () => {
    const { cursor } = await manager.pullChanges();

    await cleanUpAfter(60);

    manager = await refreshClient(server, manager);
    await manager.applyMutation('createProperty', buildPropertyArgs());
    expect((await manager.pullChanges(cursor)).requiresReset).toBe(false);
  });

  it.each([
    [29, false],
    [31, true],
  ])('gives an outdated cursor of %i days requiresReset %s', async (dayCount, requiresReset) => {
    const { cursor } = await manager.pullChanges();
    await manager.applyMutation('createProperty', buildPropertyArgs());

    await cleanUpAfter(dayCount);

    expect(await pullChanges(cursor)).toMatchObject({
      requiresReset,
      changes: { properties: [{ name: 'Cedar Court' }] },
    });
  });
});
