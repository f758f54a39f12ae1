const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential retry delay in milliseconds, with jitter. @param {number} failureCount At least 1. */
export function getBackoffDelay(failureCount) {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
