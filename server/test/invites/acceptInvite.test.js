import { DAY_MS } from '@keyturn/domain';
import {
  buildPropertyArgs,
  buildVendorArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  getOutcome,
  postAnonymously,
  receiveCode,
  sendInvite,
  signIn,
} from '../support/accounts.js';
import { createApiClient } from '../support/createApiClient.js';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createWorkspace, TEST_PASSWORD } from '../support/workspaces.js';

const NEW_USER = { name: 'Marcus Bell', password: TEST_PASSWORD };

const server = useTestServer();
let manager;

beforeEach(async () => {
  manager = await createWorkspace(server);
});

function acceptInvite({ token }, fields) {
  return postAnonymously(server, '/invites/accept', { token, ...fields });
}

function getInvitePage({ token }) {
  return supertest(server.url).get(`/invites/${token}`);
}

describe('accepting an invite as a new user', () => {
  it.each([
    { role: 'SM', propertyIds: [], vendorId: null },
    { role: 'RM', propertyIds: ['cedar'], vendorId: null },
    { role: 'Tech', propertyIds: ['cedar'], vendorId: null },
    { role: 'Vendor', propertyIds: [], vendorId: 'brightline' },
  ])('gives role $role only the scope that it uses', async (expected) => {
    await manager.applyMutation('createProperty', buildPropertyArgs({ id: 'cedar' }));
    await manager.applyMutation('createVendor', buildVendorArgs({ id: 'brightline' }));
    const invite = await sendInvite(server, manager, {
      role: expected.role,
      propertyIds: ['cedar'],
      vendorId: 'brightline',
    });

    const { body } = await acceptInvite(invite, NEW_USER);

    expect(body.member).toMatchObject({ ...expected, workspaceId: manager.member.workspaceId });
  });

  it('creates a verified account', async () => {
    const invite = await sendInvite(server, manager);

    const { body } = await acceptInvite(invite, { ...NEW_USER, locale: 'es' });

    const account = await createApiClient(server, body).request.get('/account');
    expect(account.body).toMatchObject({
      name: 'Marcus Bell',
      locale: 'es',
      hasPassword: true,
      emailVerifiedAt: expect.any(String),
    });
  });

  it.each([
    ['name', undefined],
    ['password', 'short'],
  ])('keeps the invite usable after an invalid %s', async (field, value) => {
    const invite = await sendInvite(server, manager);

    const { body } = await acceptInvite(invite, { ...NEW_USER, [field]: value });

    expect(body.error).toMatchObject({ code: 'invalid_request', details: { field } });
    expect(getOutcome(await acceptInvite(invite, NEW_USER))).toBe('200');
  });

  it('succeeds for one of two concurrent requests', async () => {
    const invite = await sendInvite(server, manager);

    const responses = await Promise.all([
      acceptInvite(invite, NEW_USER),
      acceptInvite(invite, NEW_USER),
    ]);

    expect(responses.map(({ statusType }) => statusType).sort()).toEqual([2, 4]);
  });
});

describe('accepting an invite for an existing account', () => {
  let invitee;
  let invite;

  beforeEach(async () => {
    invitee = await createWorkspace(server, { workspaceName: 'Lakeside Homes' });
    invite = await sendInvite(server, manager, { email: invitee.member.email });
  });

  it('is announced by the preview', async () => {
    const { body } = await postAnonymously(server, '/invites/preview', { token: invite.token });

    expect(body).toEqual({
      workspaceName: 'Northgate Living',
      email: invite.email,
      role: 'SM',
      hasAccount: true,
    });
  });

  it("adds a membership with the account's bearer token", async () => {
    const { body } = await invitee.request.post('/invites/accept').send({ token: invite.token });

    expect(body.memberships).toMatchObject([
      { workspaceName: 'Northgate Living', role: 'SM' },
      { workspaceName: 'Lakeside Homes', role: 'PM' },
    ]);
  });

  it("rejects another account's bearer token", async () => {
    const response = await manager.request.post('/invites/accept').send({ token: invite.token });

    expect(getOutcome(response)).toBe('403 invite_email_mismatch');
  });

  it.each([
    [{ password: TEST_PASSWORD }, '200'],
    [{}, '401 sign_in_required'],
    [{ name: 'Marcus Bell', password: 'another password' }, '401 invalid_credentials'],
    [{ code: '123456' }, '401 invalid_code'],
  ])('responds to %j with %s', async (fields, expected) => {
    expect(getOutcome(await acceptInvite(invite, fields))).toBe(expected);
  });

  it('revokes the access of whoever created the unverified account, given a code', async () => {
    const code = await receiveCode(server, invite.email);

    const { body } = await acceptInvite(invite, { code, name: 'Marcus Bell' });

    expect(body.member.name).toBe('Marcus Bell');
    expect(getOutcome(await signIn(server, invite.email))).toBe('401 invalid_credentials');
    expect(getOutcome(await invitee.request.get('/account'))).toBe('401 invalid_token');
  });
});

describe('accepting an invite after removal', () => {
  it('reactivates the earlier member with the new role', async () => {
    const { member } = await addMember(server, manager, { role: 'Tech' });
    await manager.request.delete(`/members/${member.id}`).expect(204);
    const invite = await sendInvite(server, manager, { email: member.email });

    const { body } = await acceptInvite(invite, { password: TEST_PASSWORD });

    expect(body.member).toMatchObject({ id: member.id, role: 'SM', active: true });
  });
});

describe('an invite link', () => {
  it('shows a page that opens the app', async () => {
    const invite = await sendInvite(server, manager);

    const { text } = await getInvitePage(invite).expect(200).expect('Content-Type', /html/);

    expect(text).toContain(`href="keyturn://invites/${invite.token}"`);
  });

  it.each([
    ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
    ['=1+1', '=1+1'],
  ])('shows the workspace name %s as text', async (workspaceName, expectedHtml) => {
    const invite = await sendInvite(server, await createWorkspace(server, { workspaceName }));

    const { text } = await getInvitePage(invite);

    expect(text).toContain(`<title>Join ${expectedHtml} on Keyturn</title>`);
    expect(text).toContain(`Join ${expectedHtml} on Keyturn</h1>`);
  });

  it("shows the page in the browser's language", async () => {
    const invite = await sendInvite(server, manager);

    const { text } = await getInvitePage(invite).set('Accept-Language', 'es-US');

    expect(text).toContain('Abrir Keyturn');
  });

  it.each([
    {
      outcome: '410 invite_expired',
      title: 'This invite has expired',
      invalidate: () => server.services.clock.advance(7 * DAY_MS),
    },
    {
      outcome: '410 invite_used',
      title: 'This invite was already used',
      invalidate: (invite) => acceptInvite(invite, NEW_USER),
    },
    {
      outcome: '410 invite_revoked',
      title: 'This invite was revoked',
      invalidate: ({ id }) => manager.request.delete(`/invites/${id}`),
    },
    {
      outcome: '404 invite_not_found',
      title: 'This link doesn&#39;t work',
      invalidate: ({ id }) => manager.request.post(`/invites/${id}/resend`),
    },
  ])('explains $outcome on the page and in the API', async ({ outcome, title, invalidate }) => {
    const invite = await sendInvite(server, manager);

    await invalidate(invite);

    expect((await getInvitePage(invite)).text).toContain(title);
    expect(getOutcome(await acceptInvite(invite, NEW_USER))).toBe(outcome);
  });
});
