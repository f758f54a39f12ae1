import { DAY_MS } from '@keyturn/domain';
import { buildPropertyArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  getOutcome,
  postAnonymously,
  receiveInviteToken,
  sendInvite,
} from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { createEmail, createWorkspace, refreshClient } from '../support/workspaces.js';

const server = useTestServer();
let manager;
let email;

beforeEach(async () => {
  manager = await createWorkspace(server);
  email = createEmail();
});

function createInvite(fields) {
  return manager.request.post('/invites').send({ email, role: 'SM', propertyIds: [], ...fields });
}

function previewInvite(token) {
  return postAnonymously(server, '/invites/preview', { token });
}

async function advanceDays(dayCount) {
  server.services.clock.advance(dayCount * DAY_MS);
  manager = await refreshClient(server, manager);
}

describe('POST /invites', () => {
  it('syncs the pending invite to the PM', async () => {
    const { cursor } = await manager.pullChanges();

    const { body: invite } = await createInvite();

    const { changes } = await manager.pullChanges(cursor);
    expect(changes.invites).toEqual([{ ...invite, email, status: 'pending' }]);
  });

  it('sends an e-mail that names the inviter, the workspace and the role', async () => {
    await createInvite();

    const { text } = await server.inbox.waitForMessage({ to: email });

    expect(text).toContain('Priya Shah invited you to Northgate Living as a service manager.');
  });

  it("writes to a new address in the inviter's language", async () => {
    manager = await createWorkspace(server, { locale: 'es' });
    await createInvite();

    const { subject } = await server.inbox.waitForMessage({ to: email });

    expect(subject).toBe('Únete a Northgate Living en Keyturn');
  });

  it('writes to an existing user in their own language', async () => {
    await createWorkspace(server, { email, locale: 'es' });
    await createInvite();

    const { subject } = await server.inbox.waitForMessage({ to: email });

    expect(subject).toBe('Únete a Northgate Living en Keyturn');
  });

  it('escapes markup in the name of the workspace', async () => {
    manager = await createWorkspace(server, { workspaceName: '<script>A & B</script>' });
    await createInvite();

    const { html } = await server.inbox.waitForMessage({ to: email });

    expect(html).toContain('&lt;script&gt;A &amp; B&lt;/script&gt;');
    expect(html).not.toContain('<script>');
  });

  it('rejects the address of a member', async () => {
    const { body } = await createInvite({ email: manager.member.email }).expect(409);

    expect(body.error).toMatchObject({ code: 'already_member', details: { field: 'email' } });
  });

  it('rejects an address with a pending invite, whatever its case', async () => {
    await createInvite();

    const { body } = await createInvite({ email: email.toUpperCase() }).expect(409);

    expect(body.error).toMatchObject({ code: 'already_invited', details: { field: 'email' } });
  });

  it('overwrites an expired invite', async () => {
    await createInvite();
    await advanceDays(7);

    await createInvite({ role: 'PM' }).expect(200);

    const { changes } = await manager.pullChanges();
    expect(changes.invites).toMatchObject([{ role: 'PM', status: 'pending' }]);
  });

  it('rejects a property of another workspace', async () => {
    const otherManager = await createWorkspace(server);
    const property = await otherManager.applyMutation('createProperty', buildPropertyArgs());

    const { body } = await createInvite({ role: 'Tech', propertyIds: [property.id] });

    expect(body.error).toMatchObject({
      code: 'invalid_request',
      details: { field: 'propertyIds' },
    });
  });

  it('rejects a Vendor without a company', async () => {
    const { body } = await createInvite({ role: 'Vendor' });

    expect(body.error).toMatchObject({ code: 'invalid_request', details: { field: 'vendorId' } });
  });
});

describe('POST /invites/:id/resend', () => {
  it('sends a working link for an expired invite', async () => {
    const invite = await sendInvite(server, manager);
    await advanceDays(8);

    await manager.request.post(`/invites/${invite.id}/resend`).expect(200);

    const token = await receiveInviteToken(server, invite.email);
    expect(getOutcome(await previewInvite(token))).toBe('200');
  });

  it('invalidates the earlier link', async () => {
    const invite = await sendInvite(server, manager);

    await manager.request.post(`/invites/${invite.id}/resend`).expect(200);

    expect(getOutcome(await previewInvite(invite.token))).toBe('404 invite_not_found');
  });

  it('rejects a revoked invite', async () => {
    const { body: invite } = await createInvite();
    await manager.request.delete(`/invites/${invite.id}`).expect(204);

    const response = await manager.request.post(`/invites/${invite.id}/resend`);

    expect(getOutcome(response)).toBe('410 invite_revoked');
  });
});

describe('DELETE /invites/:id', () => {
  it('lets the address be invited again', async () => {
    const { body: invite } = await createInvite();

    await manager.request.delete(`/invites/${invite.id}`).expect(204);

    expect(getOutcome(await createInvite())).toBe('200');
  });

  it('rejects an accepted invite', async () => {
    const { id, token } = await sendInvite(server, manager);
    await postAnonymously(server, '/invites/accept', { token, name: 'Marcus Bell' }).expect(200);

    expect(getOutcome(await manager.request.delete(`/invites/${id}`))).toBe('410 invite_used');
  });
});
