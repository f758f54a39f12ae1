import { describe, expect, it } from 'vitest';
import { getOutcome, postAnonymously, receiveCode } from '../support/accounts.js';
import { createApiClient } from '../support/createApiClient.js';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createEmail, createWorkspace, TEST_PASSWORD } from '../support/workspaces.js';

const server = useTestServer();

function signUp(fields) {
  return postAnonymously(server, '/auth/signup', {
    name: 'Priya Shah',
    email: createEmail(),
    workspaceName: 'Lakeside Homes',
    password: TEST_PASSWORD,
    ...fields,
  });
}

async function createRemovedUserEmail() {
  const manager = await createWorkspace(server);
  const { member } = await addMember(server, manager, { role: 'SM' });
  await manager.request.delete(`/members/${member.id}`).expect(204);
  return member.email;
}

describe('POST /auth/signup', () => {
  it('makes the user the PM of a new workspace', async () => {
    const { body } = await signUp({ email: ' Priya@Example.com ' });

    expect(body.member).toMatchObject({
      role: 'PM',
      name: 'Priya Shah',
      email: 'priya@example.com',
    });
    expect(body.memberships).toMatchObject([{ workspaceName: 'Lakeside Homes', role: 'PM' }]);
  });

  it('starts a trial of 30 days', async () => {
    server.services.clock.setNow('2027-03-01T09:00:00Z');

    const { body } = await signUp();

    const { changes } = await createApiClient(server, body).pullChanges();
    expect(changes.workspaces).toMatchObject([
      { subscriptionState: 'trial', trialEndsAt: expect.stringMatching(/^2027-03-31T09/) },
    ]);
  });

  it('creates a verified account without a password from a code', async () => {
    const email = createEmail();

    const { body } = await signUp({
      email,
      password: undefined,
      code: await receiveCode(server, email),
      locale: 'es',
    });

    const account = await createApiClient(server, body).request.get('/account');
    expect(account.body).toMatchObject({
      hasPassword: false,
      locale: 'es',
      emailVerifiedAt: expect.any(String),
    });
  });

  it('rejects a code that was never sent', async () => {
    expect(getOutcome(await signUp({ code: '123456' }))).toBe('401 invalid_code');
  });

  it('rejects the address of an account that has a workspace', async () => {
    const { member } = await createWorkspace(server);

    expect(getOutcome(await signUp({ email: member.email }))).toBe('409 email_taken');
  });

  it('creates one workspace for two concurrent requests', async () => {
    const email = createEmail();

    const responses = await Promise.all([signUp({ email }), signUp({ email })]);

    expect(responses.map(getOutcome).sort()).toEqual(['200', '409 email_taken']);
  });

  it.each([
    ['email', 'not an address'],
    ['password', 'short'],
    ['password', undefined],
    ['name', '   '],
    ['workspaceName', 'North\0gate'],
    ['locale', 'fr'],
  ])('names the field %s when its value is %j', async (field, value) => {
    const { body } = await signUp({ [field]: value });

    expect(body.error).toMatchObject({ code: 'invalid_request', details: { field } });
  });

  describe('for a user who was removed from every workspace', () => {
    it('creates a workspace with their password', async () => {
      const { body } = await signUp({ email: await createRemovedUserEmail() });

      expect(body.memberships).toMatchObject([{ workspaceName: 'Lakeside Homes' }]);
    });

    it('creates a workspace with a code', async () => {
      const email = await createRemovedUserEmail();

      const { body } = await signUp({
        email,
        password: undefined,
        code: await receiveCode(server, email),
      });

      expect(body.memberships).toMatchObject([{ workspaceName: 'Lakeside Homes' }]);
    });

    it('rejects another password', async () => {
      const response = await signUp({
        email: await createRemovedUserEmail(),
        password: 'another password',
      });

      expect(getOutcome(response)).toBe('409 email_taken');
    });
  });
});
