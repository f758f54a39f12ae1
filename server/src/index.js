import { createPurchaseVerifier } from './billing/createPurchaseVerifier.js';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { createApp } from './createApp.js';
import { createServices } from './createServices.js';
import { assertMigrated } from './database/migrateDatabase.js';
import { createPushGateway } from './push/createPushGateway.js';
import { startServer } from './startServer.js';

function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function runServer() {
  const config = loadConfig(process.env);
  const commonServices = createServices(config);
  const { database, jobQueue, logger } = commonServices;
  const services = {
    ...commonServices,
    clock: systemClock,
    pushGateway: createPushGateway(jobQueue),
    purchaseVerifier: createPurchaseVerifier(config, logger),
  };

  // pg-boss 10 does not await the query that ends a job, so a PostgreSQL restart would end the process.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

  await assertMigrated(database);
  const server = await startServer(createApp(services), services);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'Server started');

  logger.info({ signal: await shutdownSignal }, 'Server stopping');
  await server.stop();
  logger.info('Server stopped');
}

try {
  await runServer();
} catch (error) {
  // A refused connection to a host with several addresses has a code and an empty message.
  console.error(`The server failed: ${error.message || error.code}`);
  process.exit(1);
}
