import { DAY_MS } from '../../functions/common/time.js';

const PERIOD_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 16 * DAY_MS;

/** Takes a payment. For a subscription it adds a period, which starts when the paid one ends. */
export function createCharge(order, periodStart) {
  const { storeTxnId, intentId, productId, charges } = order;
  const id = `${storeTxnId}.${charges.length}`;
  charges.push({ id, intentId, productId, quantity: 1, refundedFraction: 0 });
  if (order.kind === 'subscription')
    setState(order, 'active', { periodEnd: periodStart + PERIOD_MS });
}

/** Applies what a store does as time passes, without sending a notification. */
export function advanceSubscription(order, now) {
  while (order.subscription.state === 'active' && now >= order.subscription.periodEnd) {
    createCharge(order, order.subscription.periodEnd);
  }
  const { state, periodEnd, graceEnd } = order.subscription;
  if (state === 'cancelled' && now >= periodEnd) setState(order, 'expired');
  if (state === 'grace' && now >= graceEnd) setState(order, 'expired', { isRecoverable: true });
}

/** What a store or its customer can do to an order. `renew` also recovers a failed payment. */
export const ORDER_ACTIONS = {
  approve: createCharge,
  renew: (order, now) => createCharge(order, Math.max(now, order.subscription.periodEnd)),
  failRenewal: (order, now) =>
    setState(order, 'grace', { periodEnd: now, graceEnd: now + GRACE_PERIOD_MS }),
  hold: (order, now) => setState(order, 'expired', { periodEnd: now, isRecoverable: true }),
  cancel: (order) => setState(order, 'cancelled'),
  resume: (order) => setState(order, 'active'),
  expire: (order, now) => setState(order, 'expired', { periodEnd: now }),
  refund(order, now) {
    order.charges.at(-1).refundedFraction = 1;
    if (order.subscription) ORDER_ACTIONS.expire(order, now);
  },
  refundHalf(order) {
    order.charges.at(-1).refundedFraction = 0.5;
  },
  endOutage(order) {
    order.isUnreachable = false;
  },
};

/** Returns the names of the `ORDER_ACTIONS` that a store allows in the order's state. */
export function listAvailableActions({ isUnreachable, charges, subscription }) {
  if (isUnreachable) return ['endOutage'];
  if (charges.length === 0) return ['approve'];
  const { refundedFraction } = charges.at(-1);
  if (refundedFraction === 1) return [];
  const refundActions = refundedFraction === 0 ? ['refundHalf', 'refund'] : ['refund'];
  if (!subscription) return refundActions;
  const actionsByState = {
    active: ['renew', 'failRenewal', 'cancel', ...refundActions],
    cancelled: ['resume', 'expire', ...refundActions],
    grace: ['renew', 'hold', ...refundActions],
    expired: subscription.isRecoverable ? ['renew', 'expire'] : refundActions,
  };
  return actionsByState[subscription.state];
}

function setState(order, state, fields) {
  const periodEnd = order.subscription?.periodEnd;
  order.subscription = { state, periodEnd, graceEnd: null, isRecoverable: false, ...fields };
}
