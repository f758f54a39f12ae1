import { existsSync } from 'node:fs';
import {
  buildCompletionArgs,
  buildPhotoEvidence,
  buildPropertyArgs,
  buildTurnArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { getOutcome, joinWorkspace, refreshTokens, signIn } from '../support/accounts.js';
import { createApiClient } from '../support/createApiClient.js';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createWorkspace } from '../support/workspaces.js';

const server = useTestServer();
let manager;
let tech;
let evidence;

beforeEach(async () => {
  manager = await createWorkspace(server);
  const { id: propertyId } = await manager.applyMutation('createProperty', buildPropertyArgs());
  tech = await addMember(server, manager, {
    role: 'Tech',
    name: 'Luis Ortega',
    propertyIds: [propertyId],
  });
  const turn = await manager.applyMutation(
    'createTurn',
    buildTurnArgs({ propertyId, techId: tech.member.id }),
  );
  evidence = buildPhotoEvidence();
  await tech.applyMutation('completePunchItem', buildCompletionArgs(turn, 1, { evidence }));
});

/** Returns the names of the tables in which some row contains `text`. */
async function listTablesContaining(text) {
  const { database } = server.services;
  const tableNames = [];
  for (const tableName of await database('pgTables')
    .where({ schemaname: 'public' })
    .pluck('tablename')) {
    const rows = await database(tableName);
    if (JSON.stringify(rows).includes(text)) tableNames.push(tableName);
  }
  return tableNames.sort();
}

describe('DELETE /account', () => {
  it('erases the e-mail address', async () => {
    await joinWorkspace(server, tech, await createWorkspace(server));
    expect(await listTablesContaining(tech.member.email)).toEqual(['invites', 'members', 'users']);

    await tech.request.delete('/account').expect(204);

    expect(await listTablesContaining(tech.member.email)).toEqual([]);
  });

  it("tells the user's other phones to wipe their data", async () => {
    const otherPhone = createApiClient(server, (await signIn(server, tech.member.email)).body);

    await tech.request.delete('/account').expect(204);

    expect(getOutcome(await otherPhone.request.get('/sync'))).toBe('403 member_removed');
    expect(getOutcome(await refreshTokens(server, otherPhone.session))).toBe('403 member_removed');
  });

  it('keeps the name and role in the activity log', async () => {
    await tech.request.delete('/account').expect(204);

    const { changes } = await manager.pullChanges();
    expect(changes.activityEntries).toContainEqual(
      expect.objectContaining({ type: 'punchDone', actorName: 'Luis Ortega', actorRole: 'Tech' }),
    );
  });

  it("unassigns a tech's turns", async () => {
    await tech.request.delete('/account').expect(204);

    const { changes } = await manager.pullChanges();
    expect(changes.turns).toMatchObject([{ techId: null }]);
  });

  it('keeps a workspace that has another PM', async () => {
    await addMember(server, manager, { role: 'PM' });

    await manager.request.delete('/account').send({ deletesWorkspaces: true }).expect(204);

    expect(getOutcome(await tech.request.get('/sync'))).toBe('200');
  });

  it('lets only one of two PMs leave at the same time', async () => {
    const secondManager = await addMember(server, manager, { role: 'PM' });

    const responses = await Promise.all(
      [manager, secondManager].map(({ request }) => request.delete('/account')),
    );

    expect(responses.map(getOutcome).sort()).toEqual(['204', '409 last_manager']);
  });
});

describe('DELETE /account by the last PM', () => {
  const deleteWithWorkspaces = () =>
    manager.request.delete('/account').send({ deletesWorkspaces: true }).expect(204);

  it('is refused with the names of the workspaces that would be deleted', async () => {
    await joinWorkspace(
      server,
      manager,
      await createWorkspace(server, { workspaceName: 'Lakeside Homes' }),
    );

    const { body } = await manager.request.delete('/account').expect(409);

    expect(body.error).toMatchObject({
      code: 'last_manager',
      details: { workspaceNames: ['Northgate Living'] },
    });
  });

  it('deletes every row of the workspace when deletesWorkspaces is set', async () => {
    await deleteWithWorkspaces();

    expect(await listTablesContaining(manager.member.workspaceId)).toEqual([]);
  });

  it("deletes the workspace's photos", async () => {
    const { mediaStore } = server.services;
    const photo = {
      workspaceId: manager.member.workspaceId,
      evidenceId: evidence.id,
      size: 'full',
    };
    await mediaStore.savePhoto(photo, Buffer.from('photo'));

    await deleteWithWorkspaces();

    await expect
      .poll(() => existsSync(mediaStore.getPhotoPath(photo)), { timeout: 30_000 })
      .toBe(false);
  });

  it("tells the other members' phones to wipe their data", async () => {
    await deleteWithWorkspaces();

    expect(getOutcome(await tech.request.get('/sync'))).toBe('403 member_removed');
    expect(getOutcome(await refreshTokens(server, tech.session))).toBe('403 member_removed');
  });
});
