import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from '../auth/tokens.js';
import { ApiError } from './ApiError.js';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Counts in PostgreSQL, so the limits hold across API processes. Keys are stored as hashes. */
export function createRateLimiter(database, config) {
  function createLimiter(keyPrefix, points, duration) {
    return new RateLimiterPostgres({
      keyPrefix,
      points,
      duration,
      storeClient: database,
      storeType: 'knex',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  const limiters = {
    requestsByIp: createLimiter('ip', config.requestLimitPerIp, QUARTER_HOUR_SECONDS),
    passwordAttemptsByEmail: createLimiter('password', 10, QUARTER_HOUR_SECONDS),
    hourlyCodesByEmail: createLimiter('code', 10, HOUR_SECONDS),
    // Each new code allows 5 more guesses, so this bounds the guesses at one address to 100 a day.
    dailyCodesByEmail: createLimiter('daily-code', 20, DAY_SECONDS),
    invitesByUser: createLimiter('invite', 100, HOUR_SECONDS),
  };

  return {
    /** Throws `rate_limited` once `key` has exceeded the limit. @param {keyof typeof limiters} limitName */
    async countAttempt(limitName, key) {
      try {
        await limiters[limitName].consume(hashSecret(key, config));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError('rate_limited', `Rate limit ${limitName} is exceeded`, {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
        });
      }
    },

    resetAttempts: (limitName, key) => limiters[limitName].delete(hashSecret(key, config)),
  };
}
