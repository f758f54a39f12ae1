import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const databaseUrlSchema = z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL');

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

/** A PEM key. Its line breaks may be written as `\n`, as in a Google service account file. */
const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected a private key in PEM format');
    return z.NEVER;
  }
});

const APPLICATION_ID = 'app.keyturn.mobile';

const appStoreSchema = z
  .object({
    APP_STORE_ISSUER_ID: z.string().min(1),
    APP_STORE_KEY_ID: z.string().min(1),
    APP_STORE_PRIVATE_KEY: privateKeySchema,
    APP_STORE_BUNDLE_ID: z.string().min(1).default(APPLICATION_ID),
    APP_STORE_API_URL: httpUrlSchema.default('https://api.storekit.apple.com'),
    APP_STORE_SANDBOX_API_URL: httpUrlSchema.default('https://api.storekit-sandbox.apple.com'),
  })
  .transform((variables) => ({
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY,
    bundleId: variables.APP_STORE_BUNDLE_ID,
    apiUrl: variables.APP_STORE_API_URL,
    sandboxApiUrl: variables.APP_STORE_SANDBOX_API_URL,
  }));

const googlePlaySchema = z
  .object({
    GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
    GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
    GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1).default(APPLICATION_ID),
    GOOGLE_PLAY_API_URL: httpUrlSchema.default('https://androidpublisher.googleapis.com'),
    GOOGLE_PLAY_TOKEN_URL: httpUrlSchema.default('https://oauth2.googleapis.com/token'),
  })
  .transform((variables) => ({
    clientEmail: variables.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: variables.GOOGLE_PLAY_PRIVATE_KEY,
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    apiUrl: variables.GOOGLE_PLAY_API_URL,
    tokenUrl: variables.GOOGLE_PLAY_TOKEN_URL,
  }));

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PORT: z.coerce.number().int().min(0).max(65535),
  PUBLIC_URL: httpUrlSchema,
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  MEDIA_DIRECTORY: z.string().min(1),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SYNC_PAGE_SIZE: z.coerce.number().int().min(1).default(50),
  REQUEST_LIMIT_PER_IP: z.coerce.number().int().min(1).default(600),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

function parseEnvironment(schema, environment) {
  const { data, error } = schema.safeParse(environment);
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return data;
}

/** Returns `null` for a store that has no variable set. One that has any must have all required ones. */
function parseStoreSettings(schema, prefix, environment) {
  const isConfigured = Object.entries(environment).some(
    ([name, value]) => name.startsWith(prefix) && value,
  );
  return isConfigured ? parseEnvironment(schema, environment) : null;
}

/** Validates the environment variables. The error names every invalid variable. */
export function loadConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    tokenSecret: variables.TOKEN_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    syncPageSize: variables.SYNC_PAGE_SIZE,
    logLevel: variables.LOG_LEVEL,
    requestLimitPerIp: variables.REQUEST_LIMIT_PER_IP,
    acceptsTestPurchases: variables.ACCEPT_TEST_PURCHASES,
    appStore: parseStoreSettings(appStoreSchema, 'APP_STORE_', environment),
    googlePlay: parseStoreSettings(googlePlaySchema, 'GOOGLE_PLAY_', environment),
  };
}

/** Validates `DATABASE_URL` alone, for scripts that need no other setting. */
export function loadDatabaseUrl(environment) {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}
