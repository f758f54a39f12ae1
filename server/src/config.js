import { z } from 'zod';

const databaseUrlSchema = z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL');

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PORT: z.coerce.number().int().min(0).max(65535),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  MEDIA_DIRECTORY: z.string().min(1),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SYNC_PAGE_SIZE: z.coerce.number().int().min(1).default(50),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

function parseEnvironment(schema, environment) {
  const { data, error } = schema.safeParse(environment);
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  return data;
}

/** Validates the environment variables. The error names every invalid variable. */
export function loadConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    tokenSecret: variables.TOKEN_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    syncPageSize: variables.SYNC_PAGE_SIZE,
    logLevel: variables.LOG_LEVEL,
  };
}

/** Validates `DATABASE_URL` alone, for scripts that need no other setting. */
export function loadDatabaseUrl(environment) {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}
