import { randomUUID } from 'node:crypto';
import {
  buildCompletionArgs,
  buildPropertyArgs,
  buildTurnArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { listEntries, readTurnRows } from '../support/syncReads.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });
let team;
let manager;
let turn;

beforeEach(async () => {
  team = await createSyncTeam(server);
  ({ manager } = team);
  turn = await team.createTurn();
});

function buildComment(text = 'Key is at the office') {
  return { id: randomUUID(), type: 'addComment', args: { turnId: turn.id, text } };
}

function buildTurnCreation(overrides) {
  const args = buildTurnArgs({ propertyId: turn.propertyId, ...overrides });
  return { id: randomUUID(), type: 'createTurn', args };
}

describe('a repeated mutation', () => {
  it('is applied once', async () => {
    const mutation = buildComment();
    await manager.pushMutations([mutation]);

    const results = await manager.pushMutations([mutation]);

    expect(results).toEqual([{ id: mutation.id, status: 'applied' }]);
    expect(await listEntries(manager, turn.id, 'commentAdded')).toHaveLength(1);
  });

  it('is applied once within one batch', async () => {
    const mutation = buildComment();

    const results = await manager.pushMutations([mutation, mutation]);

    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
    expect(await listEntries(manager, turn.id, 'commentAdded')).toHaveLength(1);
  });

  it('is applied once by concurrent requests', async () => {
    const mutation = buildComment();

    const results = await Promise.all([1, 2, 3].map(() => manager.pushMutations([mutation])));

    expect(results.flat().map(({ status }) => status)).toEqual(['applied', 'applied', 'applied']);
    expect(await listEntries(manager, turn.id, 'commentAdded')).toHaveLength(1);
  });

  it('stays rejected after the cause of its rejection is gone', async () => {
    await manager.applyMutation('cancelTurn', { turnId: turn.id });
    const edit = {
      id: randomUUID(),
      type: 'updateTurn',
      args: { turnId: turn.id, fields: { unit: '9' } },
    };
    await manager.pushMutations([edit]);
    await manager.applyMutation('restoreTurn', { turnId: turn.id });

    const results = await manager.pushMutations([edit]);

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'turn_closed' } }]);
  });

  it('returns the stored result of an id collision', async () => {
    const collision = buildTurnCreation({ punchItems: turn.punchItems });
    await manager.pushMutations([collision]);

    const results = await manager.pushMutations([{ ...buildTurnCreation(), id: collision.id }]);

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'duplicate_id' } }]);
  });

  it('does not reveal its result to another member', async () => {
    const mutation = buildComment();
    await manager.pushMutations([mutation]);

    const results = await team.tech.pushMutations([mutation]);

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'duplicate_id' } }]);
  });
});

describe('an invalid mutation', () => {
  async function pushBeforeComment(mutation) {
    const results = await manager.pushMutations([mutation, buildComment()]);
    return results.map(({ status, error }) => error?.code ?? status);
  }

  it('is rejected alone when it breaks a rule', async () => {
    const mutation = { type: 'completePunchItem', args: buildCompletionArgs(turn, 1) };

    expect(await pushBeforeComment(mutation)).toEqual(['evidence_required', 'applied']);
  });

  it.each([
    [{ id: 7 }, 'invalid_mutation'],
    [{ id: 'derived:0' }, 'invalid_mutation'],
    [{ type: 'constructor' }, 'unknown_mutation'],
    [{ createdAt: 'yesterday' }, 'invalid_mutation'],
    [{ args: [] }, 'invalid_mutation'],
    [{ args: { turnId: 'a\0b', text: 'Hello' } }, 'invalid_argument'],
  ])('is rejected alone when it has %j', async (fields, expectedCode) => {
    expect(await pushBeforeComment({ ...buildComment(), ...fields })).toEqual([
      expectedCode,
      'applied',
    ]);
  });

  it('is rejected alone when it reuses the id of an item of another turn', async () => {
    const mutation = buildTurnCreation({ punchItems: turn.punchItems });

    expect(await pushBeforeComment(mutation)).toEqual(['duplicate_id', 'applied']);
    expect((await readTurnRows(manager, turn.id)).punchItems).toHaveLength(2);
  });

  it('is rejected alone when its domain function throws an unexpected error', async () => {
    const { assignmentId } = await team.assignVendor(turn, { scheduledDate: turn.readyDate });
    const { database } = server.services;
    await database('vendorAssignments').where({ id: assignmentId }).update({ status: 'completed' });
    await database('properties').where({ id: turn.propertyId }).update({ timeZone: 'Not/AZone' });
    server.services.turnCache.clearTurns();

    const mutation = { type: 'cancelTurn', args: { turnId: turn.id } };

    expect(await pushBeforeComment(mutation)).toEqual(['internal_error', 'applied']);
  });

  it('is rejected alone when its row violates a database constraint', async () => {
    const { database } = server.services;
    await database.raw("alter table turns add constraint no_unit_13 check (unit <> '13')");
    onTestFinished(() => database.raw('alter table turns drop constraint no_unit_13'));

    const mutation = buildTurnCreation({ unit: '13' });

    expect(await pushBeforeComment(mutation)).toEqual(['internal_error', 'applied']);
  });
});

describe('a push that fails as a whole', () => {
  function postMutation(mutation) {
    const sentAt = new Date().toISOString();
    return manager.request
      .post('/sync')
      .send({ sentAt, mutations: [{ ...mutation, createdAt: sentAt }] });
  }

  it('stores neither rows nor a result after a transient failure', async () => {
    const mutation = buildTurnCreation({ techId: team.tech.member.id });
    vi.spyOn(server.services.pushGateway, 'notify').mockRejectedValueOnce(
      new Error('Queue is down'),
    );
    await postMutation(mutation).expect(500);
    await manager.request.get(`/turns/${mutation.args.id}`).expect(404);

    await postMutation(mutation).expect(200);

    expect(await listEntries(manager, mutation.args.id, 'turnCreated')).toHaveLength(1);
  });

  it('is applied after the renewal of a lapsed subscription', async () => {
    const mutation = buildComment();
    await team.updateWorkspace({ subscriptionState: 'lapsed' });
    await postMutation(mutation).expect(402);
    await team.updateWorkspace({ subscriptionState: 'active' });

    await postMutation(mutation).expect(200);

    expect(await listEntries(manager, turn.id, 'commentAdded')).toHaveLength(1);
  });
});

describe('the actor of a mutation', () => {
  it('comes from the token, not from the arguments', async () => {
    const forgedFields = { actorId: manager.member.id, actorName: 'Priya Shah', actorRole: 'PM' };

    await team.tech.applyMutation('addComment', { ...buildComment().args, ...forgedFields });

    expect(await listEntries(manager, turn.id, 'commentAdded')).toMatchObject([
      { actorId: team.tech.member.id, actorName: 'Luis Ortega', actorRole: 'Tech' },
    ]);
  });

  it('has the current role, not the role at sign-in', async () => {
    await team.updateMember(team.serviceManager, { role: 'RM' });

    const results = await team.serviceManager.pushMutations([buildTurnCreation()]);

    expect(results).toMatchObject([{ error: { code: 'forbidden' } }]);
  });

  it('cannot change a turn of another workspace', async () => {
    const otherTeam = await createSyncTeam(server);

    const results = await otherTeam.manager.pushMutations([buildComment()]);

    expect(results).toMatchObject([{ error: { code: 'turn_not_found' } }]);
  });

  it('cannot overwrite the rows of another workspace by reusing their ids', async () => {
    const rowsBefore = await readTurnRows(manager, turn.id);
    const { manager: otherManager } = await createSyncTeam(server);

    await otherManager.applyMutation('createProperty', buildPropertyArgs({ id: turn.propertyId }));
    await otherManager.applyMutation('createTurn', { ...turn, techId: null, unit: '999' });
    await otherManager.applyMutation('completePunchItem', buildCompletionArgs(turn, 0));

    expect(await readTurnRows(manager, turn.id)).toEqual(rowsBefore);
  });
});

describe('the activity log', () => {
  const queryEntries = () => server.services.database('activityEntries').where({ turnId: turn.id });

  it('rejects an UPDATE', async () => {
    await expect(queryEntries().update({ actorName: 'Nobody' })).rejects.toThrow('append-only');
  });

  it('rejects a DELETE', async () => {
    await expect(queryEntries().delete()).rejects.toThrow('append-only');
  });

  it('rejects the cascade from deleting its turn', async () => {
    const deletion = server.services.database('turns').where({ id: turn.id }).delete();

    await expect(deletion).rejects.toThrow('append-only');
  });

  it('is deleted with its workspace', async () => {
    await server.services.database('workspaces').where({ id: team.workspaceId }).delete();

    expect(await queryEntries()).toEqual([]);
  });
});
