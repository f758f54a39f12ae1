import { SignJWT } from 'jose';
import { requestStore } from './requestStore.js';

// A cancelled subscription only stops renewing: it is paid for until its expiry time.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

async function fetchAccessToken({ clientEmail, privateKey, tokenUrl }) {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const response = await requestStore(tokenUrl, { method: 'POST', body });
  return response.access_token;
}

/**
 * Calls `purchases.subscriptionsv2.get` of the Google Play Developer API as a service account.
 * @param {object} settings `config.googlePlay`.
 * @param {string} purchaseToken
 * @returns {Promise<import('./createPurchaseVerifier.js').StorePurchase|null>}
 */
export async function fetchGooglePlayPurchase(settings, purchaseToken) {
  const applicationUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}`;
  const subscription = await requestStore(
    `${applicationUrl}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
    {
      headers: { Authorization: `Bearer ${await fetchAccessToken(settings)}` },
      notFoundStatuses: [400, 404, 410],
    },
  );
  if (!subscription) return null;

  const [{ productId, expiryTime }] = subscription.lineItems;
  const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
  return {
    storeId: purchaseToken,
    replacedStoreId: subscription.linkedPurchaseToken,
    workspaceId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    productId,
    isTest: Boolean(subscription.testPurchase),
    expiresAt: isEntitled ? new Date(expiryTime).toISOString() : null,
  };
}
