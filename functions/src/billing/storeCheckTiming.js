import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/time.js';

const MAX_RETRY_DELAY_MS = HOUR_MS;

/** Backs off from one minute to one hour, and never gives up: the user may have paid. */
export function getRetryTime(attemptCount, now) {
  return now + Math.min(MINUTE_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
}

/**
 * Returns when to ask the store about a subscription again in case no notification comes: daily and
 * when its period or grace ends. Null means that it has ended for good.
 */
export function getNextCheckTime({ state, periodEnd, graceEnd, isRecoverable }, now) {
  if (state === 'expired') return isRecoverable ? now + DAY_MS : null;
  const deadline = state === 'grace' ? graceEnd : periodEnd;
  return deadline > now ? Math.min(deadline, now + DAY_MS) : now + HOUR_MS;
}
