import { beforeEach, describe, expect, it } from 'vitest';
import { createTurnCache } from '../../src/sync/createTurnCache.js';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { pushWithServices } from '../support/pushWithServices.js';
import { readTurnRows } from '../support/syncReads.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let team;
let turn;

beforeEach(async () => {
  team = await createSyncTeam(server);
  turn = await team.createTurn({ unit: '204', techId: null });
});

function editAccessNote() {
  return team.manager.applyMutation('updateTurn', {
    turnId: turn.id,
    fields: { accessNote: 'Key at the office' },
  });
}

describe.each(['before', 'after'])(
  'a push with a concurrent write %s it reads its turn',
  (timing) => {
    /** Edits the turn as the SM, and commits `writeConcurrently` during the first attempt. */
    function pushEdit(fields, writeConcurrently) {
      const turnCache = createTurnCache();
      let concurrentWrite;
      async function loadTurns(...parameters) {
        if (timing === 'before') await (concurrentWrite ??= writeConcurrently());
        const turnStatesById = await turnCache.loadTurns(...parameters);
        if (timing === 'after') await (concurrentWrite ??= writeConcurrently());
        return turnStatesById;
      }
      const services = { ...server.services, turnCache: { ...turnCache, loadTurns } };
      return pushWithServices(services, team.serviceManager.member, 'updateTurn', {
        turnId: turn.id,
        fields,
      });
    }

    it('keeps both changes', async () => {
      await pushEdit({ unit: '205' }, editAccessNote);

      const { turns } = await readTurnRows(team.manager, turn.id);
      expect(turns).toMatchObject([{ unit: '205', accessNote: 'Key at the office' }]);
    });

    it('is checked against the new state of the turn', async () => {
      const cancelTurn = () => team.manager.applyMutation('cancelTurn', { turnId: turn.id });

      const result = await pushEdit({ unit: '205' }, cancelTurn);

      expect(result).toMatchObject({ status: 'rejected', error: { code: 'turn_closed' } });
    });

    it('is checked against the new role of its actor', async () => {
      const changeRole = () => team.updateMember(team.serviceManager, { role: 'RM' });

      const result = await pushEdit({ unit: '205' }, changeRole);

      expect(result).toMatchObject({ status: 'rejected', error: { code: 'forbidden' } });
    });

    it('notifies once', async () => {
      const techId = team.tech.member.id;

      await pushEdit({ techId }, editAccessNote);

      expect(server.services.pushGateway.listPushes(techId)).toHaveLength(1);
    });

    it('fails with member_removed when that write deletes the workspace', async () => {
      const deleteWorkspace = async () =>
        server.services.database('workspaces').where({ id: team.workspaceId }).delete();

      const push = pushEdit({ unit: '205' }, deleteWorkspace);

      await expect(push).rejects.toMatchObject({ code: 'member_removed' });
    });
  },
);
