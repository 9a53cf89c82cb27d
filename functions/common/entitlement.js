import { HOUR_MS } from './time.js';

/** Keeps an active subscriber's access while the store's renewal notification is in transit. */
export const RENEWAL_ALLOWANCE_MS = 6 * HOUR_MS;

/**
 * Returns the epoch milliseconds at which a subscription stops granting access.
 * @param {{ state: string, periodEnd: number, graceEnd: ?number, revokedAt: ?number }} [subscription]
 */
export function getEntitlementEnd(subscription) {
  if (!subscription || subscription.revokedAt) return 0;
  switch (subscription.state) {
    case 'active':
      return subscription.periodEnd + RENEWAL_ALLOWANCE_MS;
    case 'cancelled':
      return subscription.periodEnd;
    case 'grace':
      return subscription.graceEnd;
    default:
      return 0;
  }
}

/** Reads timestamps, not only `state`, so access ends on time even when no job has run. */
export function hasEntitlement({ viewerId, creatorId, subscription, now }) {
  return viewerId === creatorId || now < getEntitlementEnd(subscription);
}
