import { getEntitlementEnd } from './entitlement.js';

/**
 * Returns what a subscriber needs to know about a subscription. Only `ended` allows a new purchase:
 * in every other status the store may charge for this one again.
 * - `revoked`: access ended through a block or a deleted account, but the store still holds it.
 * - `on_hold`: access ended, and the store is still trying to collect the payment.
 * @returns {'active' | 'cancelled' | 'grace' | 'on_hold' | 'revoked' | 'ended'}
 */
export function getSubscriptionStatus(subscription, now) {
  if (!subscription) return 'ended';
  const { state, periodEnd, isRecoverable, revokedAt } = subscription;
  if (state === 'expired' && !isRecoverable) return 'ended';
  if (state === 'cancelled' && now >= periodEnd) return 'ended';
  if (revokedAt) return 'revoked';
  return now < getEntitlementEnd(subscription) ? state : 'on_hold';
}
