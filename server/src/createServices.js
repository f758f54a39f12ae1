import { createDatabase } from './database/createDatabase.js';
import { createJobQueue } from './jobs/createJobQueue.js';
import { createLogger } from './logger.js';
import { createMediaStore } from './media/createMediaStore.js';

/** Creates the services that production, development and tests have in common. */
export function createServices(config, logger = createLogger(config.logLevel)) {
  return {
    config,
    logger,
    database: createDatabase(config, logger),
    jobQueue: createJobQueue(config, logger),
    mediaStore: createMediaStore(config.mediaDirectory),
  };
}
