import { SUBSCRIPTION_PRODUCT_IDS } from '@keyturn/domain';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { createBilling } from '../services/billing/createBilling';
import { PurchaseError } from '../services/billing/PurchaseError';

const PRODUCT_IDS = Object.values(SUBSCRIPTION_PRODUCT_IDS);

const CODES_BY_STORE_CODE = {
  [Iap.ErrorCode.UserCancelled]: 'purchase_cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'purchase_pending',
  [Iap.ErrorCode.Pending]: 'purchase_pending',
  [Iap.ErrorCode.AlreadyOwned]: 'purchase_owned',
  [Iap.ErrorCode.InitConnection]: 'store_unavailable',
  [Iap.ErrorCode.NetworkError]: 'store_unavailable',
};

/** Runs `operation` on an open store connection and converts a failure to `PurchaseError`. */
async function callStore(operation, defaultCode = 'store_unavailable') {
  try {
    await Iap.initConnection();
    return await operation();
  } catch (error) {
    throw new PurchaseError(CODES_BY_STORE_CODE[error.code] ?? defaultCode, error.message);
  }
}

/** Google Play sells a subscription through an offer. The base plan's has no introductory phase. */
function findBasePlanOffer(product) {
  return product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

async function listPlans() {
  const products = await Iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' });
  const plans = Object.entries(SUBSCRIPTION_PRODUCT_IDS)
    .map(([plan, productId]) => {
      const product = products.find(({ id }) => id === productId);
      return { plan, displayPrice: (findBasePlanOffer(product) ?? product)?.displayPrice };
    })
    .filter(({ displayPrice }) => displayPrice);
  if (plans.length === 0) throw new Error(`The store lists none of the products ${PRODUCT_IDS}`);
  return plans;
}

/** The store reports `workspaceId` to the server, which accepts the purchase for no other workspace. */
async function buildPurchaseRequest(sku, workspaceId) {
  const [product] = await Iap.fetchProducts({ skus: [sku], type: 'subs' });
  const offer = findBasePlanOffer(product);
  const subscriptionOffers = offer ? [{ sku, offerToken: offer.offerTokenAndroid }] : [];
  return {
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: workspaceId },
      google: { skus: [sku], subscriptionOffers, obfuscatedAccountId: workspaceId },
    },
  };
}

/** The outcome arrives as an event. iOS emits none for a transaction that it has already delivered, and only returns it. */
async function showPurchaseSheet(sku, workspaceId) {
  const request = await buildPurchaseRequest(sku, workspaceId);
  const subscriptions = [];
  try {
    return await new Promise((resolve, reject) => {
      const handlePurchase = (purchase) => purchase?.productId === sku && resolve(purchase);
      subscriptions.push(
        Iap.purchaseUpdatedListener(handlePurchase),
        Iap.purchaseErrorListener(reject),
      );
      Iap.requestPurchase(request).then(handlePurchase, reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

async function requestPurchase(plan, workspaceId) {
  const sku = SUBSCRIPTION_PRODUCT_IDS[plan];
  const purchase = await callStore(() => showPurchaseSheet(sku, workspaceId), 'purchase_refused');
  if (purchase.purchaseState === 'pending')
    throw new PurchaseError('purchase_pending', `The payment for product ${sku} is pending`);
  return purchase;
}

/** Returns the paid, active subscriptions, newest first. */
async function listPurchases() {
  const purchases = await Iap.getAvailablePurchases();
  return purchases
    .filter(
      ({ productId, purchaseState }) =>
        PRODUCT_IDS.includes(productId) && purchaseState !== 'pending',
    )
    .sort((a, b) => b.transactionDate - a.transactionDate);
}

function finishPurchase(purchase) {
  return Iap.finishTransaction({ purchase, isConsumable: false });
}

/**
 * iOS delivers each automatic renewal until the app finishes it. The server reads renewals from the
 * App Store itself, so they are not submitted.
 */
async function finishRenewals() {
  if (Platform.OS !== 'ios') return;
  await callStore(async () => {
    const transactions = await Iap.getPendingTransactionsIOS();
    const renewals = transactions.filter(
      ({ transactionReasonIOS }) => transactionReasonIOS === 'RENEWAL',
    );
    for (const renewal of renewals) await finishPurchase(renewal);
  });
}

async function openManagement() {
  const [purchase] = await listPurchases();
  await Iap.deepLinkToSubscriptions({
    skuAndroid: purchase?.productId ?? SUBSCRIPTION_PRODUCT_IDS.monthly,
    packageNameAndroid: Constants.expoConfig.android?.package,
  });
}

/** @type {import('../services/billing/createBilling').Storefront} */
export const storefront = {
  platform: Platform.OS,
  requestPurchase,
  finishRenewals,
  listPlans: () => callStore(listPlans),
  listPurchases: () => callStore(listPurchases),
  refreshPurchases: () => callStore(Iap.restorePurchases),
  finishPurchase: (purchase) => callStore(() => finishPurchase(purchase)),
  openManagement: () => callStore(openManagement),
};

/** Returns the `Billing` interface on the App Store or Google Play. */
export function createStoreBilling(dependencies) {
  return createBilling(storefront, dependencies);
}
