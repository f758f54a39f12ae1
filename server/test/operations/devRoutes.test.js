import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { getOutcome, receiveCode, setSubscriptionState } from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { createEmail, createWorkspace } from '../support/workspaces.js';

const server = useTestServer();

describe('the development server', () => {
  it('shows a one-time code at /dev/inbox', async () => {
    const code = await receiveCode(server, createEmail());

    const { text } = await supertest(server.url).get('/dev/inbox');

    expect(text).toContain(code);
  });

  it.each(['trial', 'active', 'lapsed'])('sets the subscription state %s', async (state) => {
    const manager = await createWorkspace(server);
    await setSubscriptionState(server, manager, 'lapsed');
    const { cursor } = await manager.pullChanges();

    await setSubscriptionState(server, manager, state);

    const { changes } = await manager.pullChanges(cursor);
    expect(changes.workspaces).toMatchObject([{ subscriptionState: state }]);
  });

  it.each([
    ['fake-1', '200'],
    ['other-1', '422 purchase_invalid'],
  ])('responds to a purchase token with prefix %s with %s', async (prefix, expected) => {
    const { request, member } = await createWorkspace(server);
    const purchaseToken = `${prefix}@${member.workspaceId}`;

    const response = await request
      .post('/billing/purchases')
      .send({ platform: 'ios', purchaseToken });

    expect(getOutcome(response)).toBe(expected);
  });
});
