import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getOutcome, setSubscriptionState } from '../support/accounts.js';
import { createWorkspace } from '../support/workspaces.js';
import { signJws, startStoreMock } from './startStoreMock.js';
import { submitReceipt, useBillingServer } from './useBillingServer.js';

const FUTURE = '2099-01-01T00:00:00Z';
const PAST = '2020-01-01T00:00:00Z';
const INVALID = '422 purchase_invalid';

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
    ['from the sandbox', INVALID, { environment: 'Sandbox' }],
  ])('responds to an App Store purchase that is %s with %s', async (_state, expected, fields) => {
    const { receipt } = await store.addAppStorePurchase({ expiresAt: FUTURE, ...fields });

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
    const { receipt } = store.addGooglePlayPurchase({ expiresAt: FUTURE, ...fields });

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
    const { subscription } = await store.addAppStorePurchase({ expiresAt: PAST });
    const purchaseToken = await signJws({ ...subscription, expiresDate: Date.parse(FUTURE) });

    expect(getOutcome(await submitReceipt(manager, { platform: 'ios', purchaseToken }))).toBe(
      INVALID,
    );
  });

  it('syncs a lapsed workspace as active', async () => {
    await setSubscriptionState(server, manager, 'lapsed');
    const { cursor } = await manager.pullChanges();

    const { receipt } = store.addGooglePlayPurchase({ expiresAt: FUTURE });
    await submitReceipt(manager, receipt).expect(200, { subscriptionState: 'active' });

    const { changes } = await manager.pullChanges(cursor);
    expect(changes.workspaces).toMatchObject([{ subscriptionState: 'active' }]);
  });

  it('restores a purchase in its own workspace', async () => {
    const { receipt } = await store.addAppStorePurchase({ expiresAt: FUTURE });
    await submitReceipt(manager, receipt).expect(200);

    expect(getOutcome(await submitReceipt(manager, receipt))).toBe('200');
  });

  it('leaves the state unchanged for a purchase of another workspace', async () => {
    const { receipt } = await store.addAppStorePurchase({ expiresAt: FUTURE });
    await submitReceipt(await createWorkspace(server), receipt).expect(200);

    const response = await submitReceipt(manager, receipt);

    const { changes } = await manager.pullChanges();
    expect(getOutcome(response)).toBe('409 purchase_in_use');
    expect(changes.workspaces).toMatchObject([{ subscriptionState: 'trial' }]);
  });

  it("rejects a change of plan that continues another workspace's purchase", async () => {
    const { receipt } = store.addGooglePlayPurchase({ expiresAt: FUTURE });
    await submitReceipt(await createWorkspace(server), receipt).expect(200);

    const upgrade = store.addGooglePlayPurchase({
      expiresAt: FUTURE,
      linkedPurchaseToken: receipt.purchaseToken,
    });

    expect(getOutcome(await submitReceipt(manager, upgrade.receipt))).toBe('409 purchase_in_use');
  });

  it('responds 503 while the store fails', async () => {
    const { receipt } = await store.addAppStorePurchase({ expiresAt: FUTURE });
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
    const { receipt } = await store.addAppStorePurchase({
      expiresAt: FUTURE,
      environment: 'Sandbox',
    });

    expect(getOutcome(await submitReceipt(await createWorkspace(server), receipt))).toBe(expected);
  });
});
