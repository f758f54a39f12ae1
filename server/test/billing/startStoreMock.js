import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { jwtVerify, SignJWT } from 'jose';

// The responses follow Apple's "Get All Subscription Statuses" and Google's `SubscriptionPurchaseV2`.

const APPLICATION_ID = 'app.keyturn.mobile';
const ISSUER_ID = 'test-issuer';
const KEY_ID = 'TESTKEY123';
const CLIENT_EMAIL = 'billing@keyturn.example';
const GOOGLE_ACCESS_TOKEN = 'google-access-token';

const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

function exportPem({ privateKey }) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' });
}

export function signJws(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(appleKeys.privateKey);
}

async function isAppleTokenValid(request) {
  const token = request.headers.authorization.replace('Bearer ', '');
  const options = {
    issuer: ISSUER_ID,
    audience: 'appstoreconnect-v1',
    typ: 'JWT',
    maxTokenAge: '1h',
  };
  const result = await jwtVerify(token, appleKeys.publicKey, options).catch(() => null);
  return result?.payload.bid === APPLICATION_ID && result.protectedHeader.kid === KEY_ID;
}

async function isGoogleGrantValid({ body, headers }) {
  const options = {
    issuer: CLIENT_EMAIL,
    audience: `http://${headers.host}/token`,
    maxTokenAge: '1h',
  };
  const result = await jwtVerify(body.assertion, googleKeys.publicKey, options).catch(() => null);
  return (
    body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    result?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
  );
}

async function buildStatusResponse({ status, gracePeriodExpiresDate, ...transaction }) {
  const { originalTransactionId, environment } = transaction;
  const lastTransaction = {
    status,
    originalTransactionId,
    signedTransactionInfo: await signJws(transaction),
    signedRenewalInfo: await signJws({ originalTransactionId, gracePeriodExpiresDate }),
  };
  return {
    environment,
    bundleId: APPLICATION_ID,
    data: [{ subscriptionGroupIdentifier: '21000000', lastTransactions: [lastTransaction] }],
  };
}

function createStoreApp(subscriptionsById, availability) {
  return express()
    .use((_request, response, next) => (availability.isDown ? response.sendStatus(500) : next()))
    .get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
      if (!(await isAppleTokenValid(request))) return response.sendStatus(401);
      const subscription = subscriptionsById.get(request.params.id);
      if (subscription?.environment !== request.params.environment) {
        return response
          .status(404)
          .json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      }
      return response.json(await buildStatusResponse(subscription));
    })
    .post('/token', express.urlencoded(), async (request, response) => {
      if (!(await isGoogleGrantValid(request)))
        return response.status(400).json({ error: 'invalid_grant' });
      return response.json({
        access_token: GOOGLE_ACCESS_TOKEN,
        token_type: 'Bearer',
        expires_in: 3600,
      });
    })
    .get(
      `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens/:id`,
      (request, response) => {
        if (request.headers.authorization !== `Bearer ${GOOGLE_ACCESS_TOKEN}`)
          return response.sendStatus(401);
        const subscription = subscriptionsById.get(request.params.id);
        if (!subscription)
          return response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
        return response.json(subscription);
      },
    );
}

/**
 * Starts both stores' APIs on the loopback interface. Each `add` function records a purchase for the
 * workspace of the API client `buyer`. It returns the `receipt` that the phone would send, and the
 * store's `subscription` record, which a test can change.
 */
export async function startStoreMock() {
  const subscriptionsById = new Map();
  const availability = { isDown: false };
  const httpServer = createStoreApp(subscriptionsById, availability).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  async function addAppStorePurchase(buyer, { expiresAt, ...fields }) {
    const subscription = {
      originalTransactionId: String(randomInt(2 ** 47)),
      bundleId: APPLICATION_ID,
      appAccountToken: buyer.member.workspaceId,
      productId: 'keyturn_monthly',
      environment: 'Production',
      status: 1,
      expiresDate: Date.parse(expiresAt),
      ...fields,
    };
    subscriptionsById.set(subscription.originalTransactionId, subscription);
    return {
      subscription,
      receipt: { platform: 'ios', purchaseToken: await signJws(subscription) },
    };
  }

  function addGooglePlayPurchase(buyer, { expiresAt, productId = 'keyturn_yearly', ...fields }) {
    const purchaseToken = `play.${randomUUID()}`;
    const subscription = {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.member.workspaceId },
      lineItems: [{ productId, expiryTime: expiresAt }],
      ...fields,
    };
    subscriptionsById.set(purchaseToken, subscription);
    return { subscription, receipt: { platform: 'android', purchaseToken } };
  }

  return {
    environment: {
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_PRIVATE_KEY: exportPem(appleKeys),
      APP_STORE_API_URL: `${url}/Production`,
      APP_STORE_SANDBOX_API_URL: `${url}/Sandbox`,
      GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
      GOOGLE_PLAY_PRIVATE_KEY: exportPem(googleKeys).replaceAll('\n', '\\n'),
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_PLAY_TOKEN_URL: `${url}/token`,
    },
    availability,
    addAppStorePurchase,
    addGooglePlayPurchase,
    stop: () => once(httpServer.close(), 'close'),
  };
}
