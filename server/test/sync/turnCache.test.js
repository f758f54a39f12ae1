import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTurnCache } from '../../src/sync/createTurnCache.js';
import { pullChanges } from '../../src/sync/pullChanges.js';
import { pushMutations } from '../../src/sync/pushMutations.js';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let team;
let turn;

beforeEach(async () => {
  team = await createSyncTeam(server);
  turn = await team.createTurn({ unit: '204', techId: null });
});

/** Pushes an edit of the turn through `serviceOverrides` instead of the running server's services. */
function pushTurnEdit(serviceOverrides, fields) {
  const sentAt = server.services.clock.getNow();
  const mutation = {
    id: randomUUID(),
    type: 'updateTurn',
    createdAt: sentAt,
    args: { turnId: turn.id, fields },
  };
  return pushMutations({ ...server.services, ...serviceOverrides }, team.manager.member, {
    sentAt,
    mutations: [mutation],
  });
}

describe('a pull of a cached turn', () => {
  it('has the change that another process made', async () => {
    await pushTurnEdit({ turnCache: createTurnCache() }, { unit: '205' });

    const { changes } = await team.manager.pullChanges();

    expect(changes.turns).toMatchObject([{ unit: '205' }]);
  });

  it('lacks a rolled-back change, even after another process reuses its version', async () => {
    const pushGateway = { notify: () => Promise.reject(new Error('Queue unavailable')) };
    await expect(
      pushTurnEdit({ pushGateway }, { unit: '205', techId: team.tech.member.id }),
    ).rejects.toThrow('Queue unavailable');
    await pushTurnEdit({ turnCache: createTurnCache() }, { accessNote: 'Key at the office' });

    const { changes } = await team.manager.pullChanges();

    expect(changes.turns).toMatchObject([{ unit: '204', accessNote: 'Key at the office' }]);
  });

  it('has a cursor that covers a change made while the page was being read', async () => {
    const emptyCache = createTurnCache();
    let concurrentEdit;
    async function loadTurns(...parameters) {
      await (concurrentEdit ??= pushTurnEdit({}, { unit: '205' }));
      return emptyCache.loadTurns(...parameters);
    }

    const page = await pullChanges(
      { ...server.services, turnCache: { loadTurns } },
      { member: team.manager.member },
    );

    const nextPage = await team.manager.pullChanges(page.cursor);
    expect([page.changes.turns, nextPage.changes.turns]).toMatchObject([[{ unit: '205' }], []]);
  });

  it('holds no fieldWrites', async () => {
    const { assignmentId } = await team.assignVendor(turn);
    await team.manager.applyMutation('updateVendorAssignment', {
      turnId: turn.id,
      assignmentId,
      fields: { note: 'Two coats' },
    });

    const page = await team.manager.pullChanges();

    expect(JSON.stringify(page)).not.toContain('fieldWrites');
  });
});
