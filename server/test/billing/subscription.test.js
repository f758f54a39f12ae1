import { randomUUID } from 'node:crypto';
import { buildPropertyArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getOutcome, runJob, setSubscriptionState } from '../support/accounts.js';
import { createWorkspace, refreshClient } from '../support/workspaces.js';
import { startStoreMock } from './startStoreMock.js';
import { submitReceipt, useBillingServer } from './useBillingServer.js';

const store = await startStoreMock();
const server = useBillingServer(store.environment);
let manager;

afterAll(() => store.stop());

beforeEach(async () => {
  store.availability.isDown = false;
  server.services.clock.setNow('2027-03-01T09:00:00Z');
  manager = await createWorkspace(server);
});

async function setDate(date) {
  server.services.clock.setNow(`${date}T12:00:00Z`);
  manager = await refreshClient(server, manager);
}

async function pullState(cursor) {
  const { changes } = await manager.pullChanges(cursor);
  return changes.workspaces[0].subscriptionState;
}

/** Reads the row directly, because any request would review the subscription itself. */
async function readStoredState() {
  const workspace = await server.services
    .database('workspaces')
    .where({ id: manager.member.workspaceId })
    .first();
  return workspace.subscriptionState;
}

describe('a trial', () => {
  it('lasts through day 29', async () => {
    await setDate('2027-03-30');

    expect(await pullState()).toBe('trial');
  });

  it('reaches a polling phone as lapsed as soon as it has ended', async () => {
    const { cursor } = await manager.pullChanges();

    await setDate('2027-03-31');

    expect(await pullState(cursor)).toBe('lapsed');
  });

  it('refuses the first write after its end', async () => {
    await setDate('2027-03-31');

    const response = await manager.request
      .post('/sync')
      .send({ sentAt: '2027-03-31T12:00:00Z', mutations: [] });

    expect(getOutcome(response)).toBe('402 subscription_lapsed');
  });

  it('is ended by the job when nobody opens the app', async () => {
    await setDate('2027-03-31');

    await runJob(server, 'review-subscriptions');

    expect(await readStoredState()).toBe('lapsed');
  });
});

describe('a lapsed workspace', () => {
  it('applies a refused mutation after the renewal', async () => {
    const sentAt = '2027-03-01T09:00:00Z';
    const mutations = [
      { id: randomUUID(), type: 'createProperty', args: buildPropertyArgs(), createdAt: sentAt },
    ];
    await setSubscriptionState(server, manager, 'lapsed');
    await manager.request.post('/sync').send({ sentAt, mutations }).expect(402);

    const { receipt } = store.addGooglePlayPurchase(manager, { expiresAt: '2028-03-01T09:00:00Z' });
    await submitReceipt(manager, receipt).expect(200);

    expect(await manager.pushMutations(mutations)).toMatchObject([{ status: 'applied' }]);
  });
});

describe('a purchase that expires on May 1', () => {
  const RENEWAL = { status: 1, expiresDate: Date.parse('2027-06-01T09:00:00Z') };
  let subscription;

  beforeEach(async () => {
    const purchase = await store.addAppStorePurchase(manager, {
      expiresAt: '2027-05-01T09:00:00Z',
    });
    subscription = purchase.subscription;
    await submitReceipt(manager, purchase.receipt).expect(200);
  });

  it('keeps the workspace active after the end of the trial', async () => {
    await setDate('2027-04-30');

    expect(await pullState()).toBe('active');
  });

  it('reaches a polling phone as lapsed when the store did not renew it', async () => {
    const { cursor } = await manager.pullChanges();
    subscription.status = 2;

    await setDate('2027-05-01');

    expect(await pullState(cursor)).toBe('lapsed');
  });

  it('is extended to the expiry of its renewal', async () => {
    Object.assign(subscription, RENEWAL);
    await setDate('2027-05-01');
    await runJob(server, 'review-subscriptions');
    subscription.status = 2;

    await setDate('2027-05-31');
    expect(await pullState()).toBe('active');
    await setDate('2027-06-01');
    expect(await pullState()).toBe('lapsed');
  });

  it.each([
    ['2027-05-03', 'active'],
    ['2027-05-04', 'lapsed'],
  ])('leaves the workspace on %s %s while the store is down', async (date, expected) => {
    store.availability.isDown = true;

    await setDate(date);

    expect(await pullState()).toBe(expected);
  });

  it('reactivates the workspace when the store collects a failed payment later', async () => {
    subscription.status = 3;
    await setDate('2027-05-10');
    expect(await pullState()).toBe('lapsed');

    Object.assign(subscription, RENEWAL);
    await runJob(server, 'review-subscriptions');

    expect(await readStoredState()).toBe('active');
  });

  it.each([
    ['no workspace', 'active', undefined],
    ['another workspace', 'lapsed', randomUUID()],
  ])(
    'after a renewal that names %s leaves the workspace %s',
    async (_owner, expected, appAccountToken) => {
      Object.assign(subscription, RENEWAL, { appAccountToken });

      await setDate('2027-05-10');

      expect(await pullState()).toBe(expected);
    },
  );

  it('does not end a longer purchase of the same workspace', async () => {
    const { receipt } = store.addGooglePlayPurchase(manager, { expiresAt: '2028-03-01T09:00:00Z' });
    await submitReceipt(manager, receipt).expect(200);
    subscription.status = 2;

    await setDate('2027-05-10');

    expect(await pullState()).toBe('active');
  });
});
