import { beforeEach, describe, expect, it } from 'vitest';
import { changePassword } from '../../src/account/account.js';
import { authenticateRequest } from '../../src/auth/authenticateRequest.js';
import {
  getOutcome,
  joinWorkspace,
  postAnonymously,
  receiveCode,
  refreshTokens,
  signIn,
} from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { createEmail, createWorkspace, TEST_PASSWORD } from '../support/workspaces.js';

const server = useTestServer();
let manager;
let email;

beforeEach(async () => {
  manager = await createWorkspace(server);
  email = manager.member.email;
});

describe('GET /account', () => {
  it('describes the user and their memberships', async () => {
    const { id: memberId, workspaceId } = manager.member;

    const { body } = await manager.request.get('/account');

    expect(body).toEqual({
      name: 'Priya Shah',
      email,
      locale: 'en',
      emailVerifiedAt: null,
      hasPassword: true,
      memberships: [{ memberId, workspaceId, workspaceName: 'Northgate Living', role: 'PM' }],
    });
  });
});

describe('PATCH /account', () => {
  it('changes only the fields that are sent', async () => {
    const { body } = await manager.request.patch('/account').send({ locale: 'es' });

    expect(body).toMatchObject({ name: 'Priya Shah', locale: 'es' });
  });

  it("syncs a new name to the user's other workspaces", async () => {
    const otherManager = await createWorkspace(server);
    await joinWorkspace(server, manager, otherManager);
    const { cursor } = await otherManager.pullChanges();

    await manager.request.patch('/account').send({ name: 'Priya Rao' }).expect(200);

    const { changes } = await otherManager.pullChanges(cursor);
    expect(changes.members).toMatchObject([{ name: 'Priya Rao' }]);
  });
});

describe('POST /account/email/verify', () => {
  it('confirms the address and keeps the password and the session', async () => {
    const code = await receiveCode(server, email);

    await manager.request.post('/account/email/verify').send({ code }).expect(200);

    const { body } = await manager.request.get('/account');
    expect(body).toMatchObject({ emailVerifiedAt: expect.any(String), hasPassword: true });
  });

  it('rejects the code of another address', async () => {
    const code = await receiveCode(server, createEmail());

    const response = await manager.request.post('/account/email/verify').send({ code });

    expect(getOutcome(response)).toBe('401 invalid_code');
  });
});

describe('POST /account/password', () => {
  function postPassword(client, currentPassword) {
    return client.request
      .post('/account/password')
      .send({ currentPassword, password: 'a new password' });
  }

  it('replaces the password', async () => {
    await postPassword(manager, TEST_PASSWORD).expect(204);

    expect(getOutcome(await signIn(server, email, 'a new password'))).toBe('200');
    expect(getOutcome(await signIn(server, email))).toBe('401 invalid_credentials');
  });

  it('revokes every session except its own', async () => {
    const { body: otherSession } = await signIn(server, email);

    await postPassword(manager, TEST_PASSWORD).expect(204);

    expect(getOutcome(await refreshTokens(server, otherSession))).toBe('401 invalid_token');
    expect(getOutcome(await refreshTokens(server, manager.session))).toBe('200');
  });

  it.each(['wrong password', undefined])(
    'rejects %s as the current password',
    async (currentPassword) => {
      const { body } = await postPassword(manager, currentPassword);

      expect(body.error).toMatchObject({
        code: 'wrong_password',
        details: { field: 'currentPassword' },
      });
    },
  );

  it('rejects a running request whose session a sign-in by code has just revoked', async () => {
    const headers = { authorization: `Bearer ${manager.session.accessToken}` };
    const auth = await authenticateRequest({ headers }, server.services);
    const code = await receiveCode(server, email);
    await postAnonymously(server, '/auth/code/verify', { email, code }).expect(200);

    const result = changePassword(server.services, auth, { password: 'a new password' });

    await expect(result).rejects.toMatchObject({ code: 'invalid_token' });
  });

  it('sets the first password of an account that has none', async () => {
    const newEmail = createEmail();
    const code = await receiveCode(server, newEmail);
    const client = await createWorkspace(server, { email: newEmail, code, password: undefined });

    await postPassword(client).expect(204);

    expect(getOutcome(await signIn(server, newEmail, 'a new password'))).toBe('200');
  });
});
