import { buildCompletionArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTurnCache } from '../../src/sync/createTurnCache.js';
import { pullChanges } from '../../src/sync/pullChanges.js';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { buildPhotoAction, uploadPhoto } from '../support/photos.js';
import { pushWithServices } from '../support/pushWithServices.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let team;
let turn;

beforeEach(async () => {
  team = await createSyncTeam(server);
  turn = await team.createTurn({ unit: '204', techId: null });
});

function pushAsManager(serviceOverrides, type, args) {
  const services = { ...server.services, ...serviceOverrides };
  return pushWithServices(services, team.manager.member, type, { turnId: turn.id, ...args });
}

function pushInOtherProcess(type, args) {
  return pushAsManager({ turnCache: createTurnCache() }, type, args);
}

async function listDoneFlags() {
  const { changes } = await team.manager.pullChanges();
  return changes.punchItems.toSorted((a, b) => a.order - b.order).map(({ done }) => done);
}

describe('a pull of a cached turn', () => {
  it('has the field that another process changed', async () => {
    await pushInOtherProcess('updateTurn', { fields: { unit: '205' } });

    const { changes } = await team.manager.pullChanges();

    expect(changes.turns).toMatchObject([{ unit: '205' }]);
  });

  it('has the child row that another process changed, and the unchanged one', async () => {
    await pushInOtherProcess('completePunchItem', buildCompletionArgs(turn, 0));

    expect(await listDoneFlags()).toEqual([true, false]);
  });

  it('has the rows that another process added in several commits', async () => {
    await pushInOtherProcess('addComment', { text: 'First' });
    await pushInOtherProcess('addComment', { text: 'Second' });

    const { changes } = await team.manager.pullChanges();

    expect(changes.activityEntries.map(({ type }) => type).sort()).toEqual([
      'commentAdded',
      'commentAdded',
      'turnCreated',
    ]);
  });

  it('has the upload state of a photo that arrived since', async () => {
    const { type, args } = buildPhotoAction(turn);
    await team.manager.applyMutation(type, args);
    await uploadPhoto(team.manager, args.evidence.id).expect(200);

    const { changes } = await team.manager.pullChanges();

    expect(changes.evidence).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  it('lacks a rolled-back change, even after another process reuses its version', async () => {
    const transaction = await server.services.database.transaction();
    await pushAsManager(
      { database: transaction },
      'completePunchItem',
      buildCompletionArgs(turn, 0),
    );
    await transaction.rollback();
    await pushInOtherProcess('addComment', { text: 'Same version, other commit' });

    expect(await listDoneFlags()).toEqual([false, false]);
  });

  it('has a cursor that covers a change made while the page was being read', async () => {
    const emptyCache = createTurnCache();
    let concurrentEdit;
    async function loadTurns(...parameters) {
      await (concurrentEdit ??= pushInOtherProcess('updateTurn', { fields: { unit: '205' } }));
      return emptyCache.loadTurns(...parameters);
    }

    const services = { ...server.services, turnCache: { loadTurns } };
    const page = JSON.parse(await pullChanges(services, { member: team.manager.member }));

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
