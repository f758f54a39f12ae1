import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getOutcome, setSubscriptionState } from '../support/accounts.js';
import { createWorkspace } from '../support/workspaces.js';
import { signJws, startStoreMock } from './startStoreMock.js';
import { submitReceipt, useBillingServer } from './useBillingServer.js';

const FUTURE = '2099-01-01T00:00:00Z';
const PAST = '2020-01-01T00:00:00Z';
const INVALID = '422 purchase_invalid';
const IN_USE = '409 purchase_in_use';
const OUTSIDE_APP_FIELDS = { expiresAt: FUTURE, externalAccountIdentifiers: undefined };

const store = await startStoreMock();
afterEach(() => {
  store.availability.isDown = false;
});
afterAll(() => store.stop());

describe('POST /billing/purchases', () => {
  const server = useBillingServer(store.environment);
  let manager;

  beforeEach(async () => {
    manager = await createWorkspace(server);
  });

  it.each([
    ['active', '200', {}],
    [
      'in its grace period',
      '200',
      { status: 4, expiresAt: PAST, gracePeriodExpiresDate: Date.parse(FUTURE) },
    ],
    ['expired', INVALID, { status: 2, expiresAt: PAST }],
    ['in billing retry', INVALID, { status: 3, expiresAt: PAST }],
    ['revoked', INVALID, { status: 5 }],
    ['for another product', INVALID, { productId: 'other_product' }],
    ['from outside the app', INVALID, { appAccountToken: undefined }],
    ['from the sandbox', INVALID, { environment: 'Sandbox' }],
  ])('responds to an App Store purchase that is %s with %s', async (_state, expected, fields) => {
    const { receipt } = await store.addAppStorePurchase(manager, { expiresAt: FUTURE, ...fields });

    expect(getOutcome(await submitReceipt(manager, receipt))).toBe(expected);
  });

  it.each([
    ['active', '200', {}],
    ['in its grace period', '200', { subscriptionState: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD' }],
    ['cancelled but paid for', '200', { subscriptionState: 'SUBSCRIPTION_STATE_CANCELED' }],
    [
      'cancelled and past its expiry',
      INVALID,
      { subscriptionState: 'SUBSCRIPTION_STATE_CANCELED', expiresAt: PAST },
    ],
    ['pending', INVALID, { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', expiresAt: undefined }],
    ['on hold', INVALID, { subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' }],
    ['for another product', INVALID, { productId: 'other_product' }],
    ['a test', INVALID, { testPurchase: {} }],
  ])('responds to a Google Play purchase that is %s with %s', async (_state, expected, fields) => {
    const { receipt } = store.addGooglePlayPurchase(manager, { expiresAt: FUTURE, ...fields });

    expect(getOutcome(await submitReceipt(manager, receipt))).toBe(expected);
  });

  it.each(['ios', 'android'])('rejects a development token for %s', async (platform) => {
    const response = await submitReceipt(manager, { platform, purchaseToken: 'fake-1' });

    expect(getOutcome(response)).toBe(INVALID);
  });

  it('rejects a transaction that the App Store does not know', async () => {
    const purchaseToken = await signJws({
      originalTransactionId: '1',
      productId: 'keyturn_yearly',
    });

    expect(getOutcome(await submitReceipt(manager, { platform: 'ios', purchaseToken }))).toBe(
      INVALID,
    );
  });

  it('ignores the expiry that the phone claims', async () => {
    const { subscription } = await store.addAppStorePurchase(manager, { expiresAt: PAST });
    const purchaseToken = await signJws({ ...subscription, expiresDate: Date.parse(FUTURE) });

    expect(getOutcome(await submitReceipt(manager, { platform: 'ios', purchaseToken }))).toBe(
      INVALID,
    );
  });

  it('syncs a lapsed workspace as active', async () => {
    await setSubscriptionState(server, manager, 'lapsed');
    const { cursor } = await manager.pullChanges();

    const { receipt } = store.addGooglePlayPurchase(manager, { expiresAt: FUTURE });
    await submitReceipt(manager, receipt).expect(200, { subscriptionState: 'active' });

    const { changes } = await manager.pullChanges(cursor);
    expect(changes.workspaces).toMatchObject([{ subscriptionState: 'active' }]);
  });

  it('restores a purchase in its own workspace', async () => {
    const { receipt } = await store.addAppStorePurchase(manager, { expiresAt: FUTURE });
    await submitReceipt(manager, receipt).expect(200);

    expect(getOutcome(await submitReceipt(manager, receipt))).toBe('200');
  });

  it.each([
    ['App Store', store.addAppStorePurchase],
    ['Google Play', store.addGooglePlayPurchase],
  ])(
    "stays on trial after submitting another workspace's %s purchase first",
    async (_store, addPurchase) => {
      const { receipt } = await addPurchase(await createWorkspace(server), { expiresAt: FUTURE });

      const response = await submitReceipt(manager, receipt);

      const { changes } = await manager.pullChanges();
      expect(getOutcome(response)).toBe(IN_USE);
      expect(changes.workspaces).toMatchObject([{ subscriptionState: 'trial' }]);
    },
  );

  it('ignores the appAccountToken that the phone claims', async () => {
    const buyer = await createWorkspace(server);
    const { subscription } = await store.addAppStorePurchase(buyer, { expiresAt: FUTURE });
    const purchaseToken = await signJws({
      ...subscription,
      appAccountToken: manager.member.workspaceId,
    });

    const response = await submitReceipt(manager, { platform: 'ios', purchaseToken });

    expect(getOutcome(response)).toBe(IN_USE);
  });

  it('moves an App Store subscription that is bought again for another workspace', async () => {
    const firstBuyer = await createWorkspace(server);
    const { subscription, receipt } = await store.addAppStorePurchase(firstBuyer, {
      expiresAt: FUTURE,
    });
    await submitReceipt(firstBuyer, receipt).expect(200);

    subscription.appAccountToken = manager.member.workspaceId;

    expect(getOutcome(await submitReceipt(manager, receipt))).toBe('200');
  });

  it('binds a Google Play purchase from outside the app to one of two workspaces', async () => {
    const { receipt } = store.addGooglePlayPurchase(manager, OUTSIDE_APP_FIELDS);
    const clients = [manager, await createWorkspace(server)];

    const responses = await Promise.all(clients.map((client) => submitReceipt(client, receipt)));

    expect(responses.map(getOutcome).sort()).toEqual(['200', IN_USE]);
  });

  it("rejects a change of plan that continues another workspace's purchase", async () => {
    const buyer = await createWorkspace(server);
    const { receipt } = store.addGooglePlayPurchase(buyer, { expiresAt: FUTURE });
    await submitReceipt(buyer, receipt).expect(200);

    const upgrade = store.addGooglePlayPurchase(buyer, {
      ...OUTSIDE_APP_FIELDS,
      linkedPurchaseToken: receipt.purchaseToken,
    });

    expect(getOutcome(await submitReceipt(manager, upgrade.receipt))).toBe(IN_USE);
  });

  it('responds 503 while the store fails', async () => {
    const { receipt } = await store.addAppStorePurchase(manager, { expiresAt: FUTURE });
    store.availability.isDown = true;

    expect(getOutcome(await submitReceipt(manager, receipt))).toBe('503 billing_unavailable');
  });
});

describe.each([
  ['ACCEPT_TEST_PURCHASES', '200', { ...store.environment, ACCEPT_TEST_PURCHASES: 'true' }],
  [
    'credentials that the store refuses',
    '503 billing_unavailable',
    { ...store.environment, APP_STORE_KEY_ID: 'REVOKED' },
  ],
  [
    'no store credentials',
    '503 billing_unavailable',
    Object.fromEntries(Object.keys(store.environment).map((name) => [name, ''])),
  ],
])('POST /billing/purchases with %s', (_configuration, expected, environment) => {
  const server = useBillingServer(environment);

  it(`responds to a sandbox purchase with ${expected}`, async () => {
    const manager = await createWorkspace(server);
    const { receipt } = await store.addAppStorePurchase(manager, {
      expiresAt: FUTURE,
      environment: 'Sandbox',
    });

    expect(getOutcome(await submitReceipt(manager, receipt))).toBe(expected);
  });
});

describe('GET /billing/platforms', () => {
  const server = useBillingServer(
    Object.fromEntries(
      Object.entries(store.environment).filter(([name]) => name.startsWith('APP_STORE_')),
    ),
  );

  it('omits a platform without store credentials', async () => {
    const manager = await createWorkspace(server);

    const { body } = await manager.request.get('/billing/platforms');

    expect(body).toEqual({ platforms: ['ios'] });
  });
});
