import { buildCompletionArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('a turn that was stored before child rows had versions', () => {
  let team;
  let turn;
  let earlierPage;

  beforeEach(async () => {
    const { database, turnCache } = server.services;
    team = await createSyncTeam(server);
    turn = await team.createTurn();
    await team.assignVendor(turn);
    turnCache.clearTurns();
    earlierPage = await team.manager.pullChanges();

    await database.migrate.down({ name: '20270109000500_add_child_row_versions.js' });
    await database.migrate.latest();
    turnCache.clearTurns();
  });

  it('is pulled unchanged', async () => {
    expect(await team.manager.pullChanges()).toEqual(earlierPage);
  });

  it('reaches an earlier cursor whole after a change', async () => {
    await team.tech.applyMutation('completePunchItem', buildCompletionArgs(turn, 0));

    const { changes } = await team.manager.pullChanges(earlierPage.cursor);

    expect(changes.punchItems.map(({ done }) => done).sort()).toEqual([false, true]);
  });
});
