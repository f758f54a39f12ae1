import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectSubscriptionState } from '../../store/slices/subscriptionSelectors';
import { selectIsOffline } from '../../store/slices/syncSlice';
import { selectMember } from '../../store/slices/workspaceSelectors';
import { createUnreachableError } from '../api/ApiError';
import { listBillingPlatforms, submitPurchase } from '../api/billingApi';
import { PurchaseError } from './PurchaseError';

/**
 * @typedef {object} Storefront The phone's app store. Its methods reject with `PurchaseError`.
 * @property {'ios'|'android'} platform
 * @property {() => Promise<{plan: 'monthly'|'yearly', displayPrice: string}[]>} listPlans
 * @property {(plan: 'monthly'|'yearly', workspaceId: string) => Promise<{purchaseToken: string}>} requestPurchase
 * @property {() => Promise<void>} refreshPurchases Can ask the user to sign in to the store.
 * @property {() => Promise<{purchaseToken: string}[]>} listPurchases The active subscriptions.
 * @property {(purchase: object) => Promise<void>} finishPurchase
 * @property {() => Promise<void>} finishRenewals
 * @property {() => Promise<void>} openManagement
 */

/** The error codes that reject a purchase permanently. Any other failure is retried. */
const REJECTION_CODES = ['purchase_invalid', 'purchase_in_use'];

/**
 * Returns the `Billing` interface on `storefront`. Only the server changes the subscription state,
 * and a transaction is finished only after the server has accepted it.
 * @param {Storefront} storefront
 * @param {{store: object, sessionManager: object}} dependencies
 */
export function createBilling(storefront, { store, sessionManager }) {
  function getWorkspaceId() {
    return selectMember(store.getState()).workspaceId;
  }

  /** The key exists from the start of a purchase for the open workspace until its outcome is final. */
  function getPendingKey() {
    return `pendingPurchase.${getWorkspaceId()}`;
  }

  async function getStatus() {
    await sessionManager.getSync().syncNow();
    return selectSubscriptionState(store.getState());
  }

  async function redeemPurchase(storePurchase, pendingKey) {
    if (pendingKey !== getPendingKey())
      throw new PurchaseError(
        'purchase_unconfirmed',
        'The open workspace changed during the purchase',
      );
    const body = { platform: storefront.platform, purchaseToken: storePurchase.purchaseToken };
    try {
      await submitPurchase(sessionManager.sendRequest, body);
    } catch (error) {
      if (REJECTION_CODES.includes(error.code)) await AsyncStorage.removeItem(pendingKey);
      throw error;
    }
    await storefront.finishPurchase(storePurchase);
    await AsyncStorage.removeItem(pendingKey);
  }

  async function requestPurchase(plan, pendingKey) {
    const wasPending = Boolean(await AsyncStorage.getItem(pendingKey));
    await AsyncStorage.setItem(pendingKey, plan);
    try {
      return await storefront.requestPurchase(plan, getWorkspaceId());
    } catch (error) {
      if (!wasPending && error.code !== 'purchase_pending')
        await AsyncStorage.removeItem(pendingKey);
      throw error;
    }
  }

  async function assertServerCanVerify() {
    const { platform } = storefront;
    if (selectIsOffline(store.getState()))
      throw createUnreachableError('The sync before the purchase failed');
    const platforms = await listBillingPlatforms(sessionManager.sendRequest);
    if (!platforms.includes(platform))
      throw new PurchaseError(
        'purchase_unsupported',
        `The server has no store credentials for platform ${platform}`,
      );
  }

  async function purchasePlan(plan) {
    // Nobody is charged after another PM has paid, or while the server cannot verify a purchase.
    if ((await getStatus()) === 'active') return 'active';
    await assertServerCanVerify();

    const pendingKey = getPendingKey();
    const storePurchase = await requestPurchase(plan, pendingKey);
    try {
      await redeemPurchase(storePurchase, pendingKey);
    } catch (error) {
      if (REJECTION_CODES.includes(error.code)) throw error;
      throw new PurchaseError('purchase_unconfirmed', error.message);
    }
    return getStatus();
  }

  async function restorePurchase() {
    const pendingKey = getPendingKey();
    await storefront.refreshPurchases();
    const [storePurchase] = await storefront.listPurchases();
    if (!storePurchase)
      throw new PurchaseError('nothing_to_restore', 'The store account has no active subscription');
    await redeemPurchase(storePurchase, pendingKey);
    return getStatus();
  }

  /** Completes a purchase that was interrupted, or that the store approved later. */
  async function resumePurchase() {
    const pendingKey = getPendingKey();
    if (!(await AsyncStorage.getItem(pendingKey))) return;
    const [storePurchase] = await storefront.listPurchases();
    if (storePurchase) await redeemPurchase(storePurchase, pendingKey);
  }

  return {
    getStatus,
    purchase: purchasePlan,
    restore: restorePurchase,
    resumePurchase,
    finishRenewals: storefront.finishRenewals,
    listPlans: storefront.listPlans,
    openManagement: storefront.openManagement,
  };
}
