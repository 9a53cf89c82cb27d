const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** @param {number} previousFailureCount Consecutive failures before the one being retried. */
export function getRetryDelayMs(previousFailureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
}
