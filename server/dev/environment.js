import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';

dotenv.config({ path: fileURLToPath(new URL('../../.env', import.meta.url)), quiet: true });

/** The variables of development and tests: these defaults, then `.env`, then the process environment. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/keyturn_dev',
  PORT: '4000',
  PUBLIC_URL: 'http://localhost:4000',
  TOKEN_SECRET: 'development-secret-that-production-never-uses',
  MAIL_FROM: 'Keyturn <no-reply@keyturn.example>',
  MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
  LOG_LEVEL: 'warn',
  ...process.env,
};
