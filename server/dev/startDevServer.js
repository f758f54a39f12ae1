import cors from 'cors';
import express from 'express';
import { loadConfig } from '../src/config.js';
import { createApp } from '../src/createApp.js';
import { createServices } from '../src/createServices.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createPushGateway } from '../src/push/createPushGateway.js';
import { startServer } from '../src/startServer.js';
import { createAdjustableClock } from './createAdjustableClock.js';
import { createDevRouter } from './createDevRouter.js';
import { createFakePurchaseVerifier } from './createFakePurchaseVerifier.js';
import { createFakePushGateway } from './createFakePushGateway.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases.js';
import { DEV_ENVIRONMENT } from './environment.js';
import { startInbox } from './startInbox.js';

/**
 * Creates and migrates a database, then starts the API on it with the development stand-ins.
 * @param {object} options
 * @param {string} options.databaseName
 * @param {object} [options.environment] Overrides of `DEV_ENVIRONMENT`. Mail goes to the returned
 *   `inbox` unless this sets `SMTP_URL`.
 * @param {object} [options.adapters] Replacements of individual services.
 */
export async function startDevServer({ databaseName, environment, adapters }) {
  await createDatabaseIfMissing(databaseName);
  const inbox = await startInbox();
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: inbox.url,
    ...environment,
  });
  await migrateDatabase(config.databaseUrl);

  const commonServices = createServices(config, adapters?.logger);
  const clock = adapters?.clock ?? createAdjustableClock();
  const services = {
    ...commonServices,
    clock,
    pushGateway: createFakePushGateway(createPushGateway(commonServices.jobQueue)),
    purchaseVerifier: createFakePurchaseVerifier(clock),
    ...adapters,
  };
  // Only the browser preview makes cross-origin requests.
  const app = express()
    .use(cors({ maxAge: 3600 }))
    .use('/dev', createDevRouter(services, inbox))
    .use(createApp(services));
  const server = await startServer(app, services);

  async function stop() {
    await server.stop();
    await inbox.stop();
  }

  return { url: `http://127.0.0.1:${server.port}`, services, inbox, stop };
}
