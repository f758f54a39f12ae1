import { DAY_MS, HOUR_MS } from '@keyturn/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { getOutcome, joinWorkspace, refreshTokens, signIn } from '../support/accounts.js';
import { createApiClient } from '../support/createApiClient.js';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createEmail, createWorkspace, refreshClient } from '../support/workspaces.js';

const server = useTestServer();
let manager;

beforeEach(async () => {
  manager = await createWorkspace(server);
});

describe('POST /auth/login', () => {
  it('ignores the case of the address', async () => {
    const { body } = await signIn(server, manager.member.email.toUpperCase());

    expect(body.member).toEqual(manager.member);
  });

  it('gives one response for a wrong password and an unknown address', async () => {
    const wrongPassword = await signIn(server, manager.member.email, 'wrong password');
    const unknownAddress = await signIn(server, createEmail());

    expect(getOutcome(wrongPassword)).toBe('401 invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it('reports a user without a workspace', async () => {
    const { member } = await addMember(server, manager, { role: 'SM' });
    await manager.request.delete(`/members/${member.id}`).expect(204);

    expect(getOutcome(await signIn(server, member.email))).toBe('403 no_workspace');
  });

  it('opens the workspace that was used last', async () => {
    const secondClient = await joinWorkspace(server, manager, await createWorkspace(server));

    const { body } = await signIn(server, manager.member.email);

    expect(body.member.id).toBe(secondClient.member.id);
  });

  it('opens another workspace after removal from the one used last', async () => {
    const otherManager = await createWorkspace(server);
    const secondClient = await joinWorkspace(server, manager, otherManager);
    await otherManager.request.delete(`/members/${secondClient.member.id}`).expect(204);

    const { body } = await signIn(server, manager.member.email);

    expect(body.member.id).toBe(manager.member.id);
  });
});

describe('an access token', () => {
  it('expires after an hour', async () => {
    server.services.clock.advance(HOUR_MS);

    expect(getOutcome(await manager.request.get('/sync'))).toBe('401 invalid_token');
  });

  it('is not accepted as a refresh token', async () => {
    const response = await refreshTokens(server, { refreshToken: manager.session.accessToken });

    expect(getOutcome(response)).toBe('401 invalid_token');
  });
});

describe('POST /auth/refresh', () => {
  it('accepts the same token again after a lost response', async () => {
    server.services.clock.advance(HOUR_MS);
    await refreshTokens(server, manager.session).expect(200);

    const client = await refreshClient(server, manager);

    expect(getOutcome(await client.request.get('/sync'))).toBe('200');
  });

  it('revokes a token and its unused successors once one successor is used', async () => {
    const lostClient = await refreshClient(server, manager);
    const client = await refreshClient(server, manager);

    await refreshClient(server, client);

    expect(getOutcome(await refreshTokens(server, manager.session))).toBe('401 invalid_token');
    expect(getOutcome(await refreshTokens(server, lostClient.session))).toBe('401 invalid_token');
  });

  it('rejects a token after 90 days', async () => {
    server.services.clock.advance(90 * DAY_MS);

    expect(getOutcome(await refreshTokens(server, manager.session))).toBe('401 invalid_token');
  });

  it('switches to another workspace of the user', async () => {
    const otherManager = await createWorkspace(server, { workspaceName: 'Lakeside Homes' });
    const { member } = await joinWorkspace(server, manager, otherManager);

    const { body } = await refreshTokens(server, manager.session, member.id);

    const { changes } = await createApiClient(server, body).pullChanges();
    expect(changes.workspaces).toMatchObject([{ name: 'Lakeside Homes' }]);
  });

  it("refuses to switch to another user's member", async () => {
    const otherManager = await createWorkspace(server);

    const response = await refreshTokens(server, manager.session, otherManager.member.id);

    expect(getOutcome(response)).toBe('403 member_removed');
  });
});

describe('POST /auth/logout', () => {
  it('revokes every token of the session', async () => {
    const client = await refreshClient(server, manager);

    await client.request.post('/auth/logout').expect(204);

    expect(getOutcome(await client.request.get('/sync'))).toBe('401 invalid_token');
    expect(getOutcome(await refreshTokens(server, manager.session))).toBe('401 invalid_token');
  });

  it("keeps the user's other sessions", async () => {
    const { body: otherSession } = await signIn(server, manager.member.email);

    await manager.request.post('/auth/logout').expect(204);

    expect(getOutcome(await refreshTokens(server, otherSession))).toBe('200');
  });
});

describe('POST /push-tokens', () => {
  const listRegistrations = (token) => server.services.database('pushTokens').where({ token });

  it('moves a token to the user who registered it last', async () => {
    const otherManager = await createWorkspace(server);
    await manager.request.post('/push-tokens').send({ token: 'shared-phone' }).expect(204);

    await otherManager.request.post('/push-tokens').send({ token: 'shared-phone' }).expect(204);

    expect(await listRegistrations('shared-phone')).toMatchObject([
      { userId: otherManager.member.userId },
    ]);
  });

  it('keeps a token only until sign-out', async () => {
    await manager.request.post('/push-tokens').send({ token: 'own-phone' }).expect(204);

    await manager.request.post('/auth/logout').expect(204);

    expect(await listRegistrations('own-phone')).toEqual([]);
  });
});
