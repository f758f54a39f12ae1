import { createDatabase } from './database/createDatabase.js';
import { createRateLimiter } from './http/createRateLimiter.js';
import { createJobQueue } from './jobs/createJobQueue.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/createMailer.js';
import { createMediaStore } from './media/createMediaStore.js';
import { createTurnCache } from './sync/createTurnCache.js';

/** Creates the services that production, development and tests have in common. */
export function createServices(config, logger = createLogger(config.logLevel)) {
  const database = createDatabase(config, logger);
  return {
    config,
    logger,
    database,
    turnCache: createTurnCache(),
    rateLimiter: createRateLimiter(database, config),
    mailer: createMailer(config),
    jobQueue: createJobQueue(config, logger),
    mediaStore: createMediaStore(config.mediaDirectory),
  };
}
