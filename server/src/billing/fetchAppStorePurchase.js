import { decodeJwt, SignJWT } from 'jose';
import { requestStore } from './requestStore.js';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

/** The JWS from the phone is not trusted: it only names the subscription to ask the App Store about. */
function decodeTransaction(purchaseToken) {
  try {
    const transaction = decodeJwt(purchaseToken);
    return /^\d{1,32}$/.test(transaction.originalTransactionId) ? transaction : null;
  } catch {
    return null;
  }
}

function signApiToken({ issuerId, keyId, privateKey, bundleId }) {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

function getExpiresAt({ status, signedTransactionInfo, signedRenewalInfo }) {
  if (status === STATUS_ACTIVE) {
    return new Date(decodeJwt(signedTransactionInfo).expiresDate).toISOString();
  }
  if (status === STATUS_GRACE_PERIOD) {
    return new Date(decodeJwt(signedRenewalInfo).gracePeriodExpiresDate).toISOString();
  }
  return null;
}

/**
 * Calls "Get All Subscription Statuses" of the App Store Server API.
 * @param {object} settings `config.appStore`.
 * @param {string} purchaseToken The signed transaction (JWS) that StoreKit 2 gave to the app.
 * @returns {Promise<import('./createPurchaseVerifier.js').StorePurchase|null>}
 */
export async function fetchAppStorePurchase(settings, purchaseToken) {
  const transaction = decodeTransaction(purchaseToken);
  if (!transaction) return null;

  // Production responds 401 until the app's first release, so it cannot be tried before the sandbox.
  const apiUrl = transaction.environment === 'Sandbox' ? settings.sandboxApiUrl : settings.apiUrl;
  const storeId = transaction.originalTransactionId;
  const statuses = await requestStore(`${apiUrl}/inApps/v1/subscriptions/${storeId}`, {
    headers: { Authorization: `Bearer ${await signApiToken(settings)}` },
    notFoundStatuses: [400, 404],
  });
  const subscription = statuses?.data
    .flatMap((group) => group.lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === storeId);
  if (!subscription) return null;

  const { productId, appAccountToken } = decodeJwt(subscription.signedTransactionInfo);
  return {
    storeId,
    workspaceId: appAccountToken?.toLowerCase(),
    productId,
    isTest: statuses.environment !== 'Production',
    expiresAt: getExpiresAt(subscription),
  };
}
