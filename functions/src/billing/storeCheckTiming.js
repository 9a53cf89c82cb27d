import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/time.js';

const MAX_RETRY_DELAY_MS = HOUR_MS;
const FIRST_REFUND_CHECK_DELAY_MS = 2 * DAY_MS;
// The usual deadline for a card chargeback.
const REFUND_WINDOW_MS = 120 * DAY_MS;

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

/**
 * Returns when to ask the store about a charge again in case a refund's notification is lost: each
 * time its age doubles. Null means that the check at `now` was past the refund window.
 */
export function getNextRefundCheckTime(chargedAt, now) {
  const ageMs = now - chargedAt;
  return ageMs < REFUND_WINDOW_MS ? now + Math.max(ageMs, FIRST_REFUND_CHECK_DELAY_MS) : null;
}
