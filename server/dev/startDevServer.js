import cors from 'cors';
import express from 'express';
import { loadConfig } from '../src/config.js';
import { createApp } from '../src/createApp.js';
import { createServices } from '../src/createServices.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { startServer } from '../src/startServer.js';
import { createAdjustableClock } from './createAdjustableClock.js';
import { createDevRouter } from './createDevRouter.js';
import { createFakePushGateway } from './createFakePushGateway.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases.js';
import { DEV_ENVIRONMENT } from './environment.js';

/**
 * Creates and migrates a database, then starts the API on it with the development stand-ins.
 * @param {object} options
 * @param {string} options.databaseName
 * @param {object} [options.environment] Overrides of `DEV_ENVIRONMENT`.
 * @param {object} [options.adapters] Replacements of individual services.
 */
export async function startDevServer({ databaseName, environment, adapters }) {
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: getDatabaseUrl(databaseName),
    ...environment,
  });
  await createDatabaseIfMissing(databaseName);
  await migrateDatabase(config.databaseUrl);

  const services = {
    ...createServices(config, adapters?.logger),
    clock: createAdjustableClock(),
    pushGateway: createFakePushGateway(),
    ...adapters,
  };
  // Only the browser preview makes cross-origin requests.
  const app = express()
    .use(cors({ maxAge: 3600 }))
    .use('/dev', createDevRouter(services))
    .use(createApp(services));
  const { port, stop } = await startServer(app, services);
  return { url: `http://127.0.0.1:${port}`, services, stop };
}
