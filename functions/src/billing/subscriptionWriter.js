import { getEntitlementEnd } from '../../common/entitlement.js';
import { incrementFoldedCount } from '../counts/foldedCounts.js';
import { addBillingNotice, describeFailedRenewal } from './billingNotices.js';
import { isFullyRefunded } from './refundState.js';
import { createStoreKey } from './storeKey.js';

const ENDED_FIELDS = { state: 'expired', graceEnd: null, isRecoverable: false };

export function getSubscriptionRef(db, subscriberId, creatorId) {
  return db.doc(`subscriptions/${subscriberId}_${creatorId}`);
}

/** Stores the state that the store reported. Returns whether that state grants access. */
export function writeSubscription(context, transaction, sale, { purchase, previous }) {
  const { db, clock, events } = context;
  const next = createSubscription(sale, purchase, previous, clock.now());
  if (!shouldReplace(previous, next)) return isCounted(next);

  const { subscriberId, creatorId, sourcePostId } = next;
  transaction.set(getSubscriptionRef(db, subscriberId, creatorId), toDocument(next));
  writeSubscriberCount(context, transaction, previous, next);
  if (isCounted(next) && previous?.purchaseKey !== next.purchaseKey) {
    events.add(transaction, 'subscriptionStarted', {
      subscriberId,
      creatorId,
      postId: sourcePostId,
    });
  }
  const isPaymentFailing = !purchase.isSuperseded && hasPaymentProblem(purchase.subscription);
  if (isPaymentFailing && !hasPaymentProblem(previous) && !next.revokedAt) {
    addBillingNotice(context, transaction, subscriberId, describeFailedRenewal(next));
  }
  return isCounted(next);
}

export function writeSubscriberCount(context, transaction, previous, next) {
  const delta = Number(isCounted(next)) - Number(isCounted(previous));
  if (delta === 0) return;
  incrementFoldedCount(context, transaction, {
    path: `users/${next.creatorId}`,
    field: 'subscriberCount',
    delta,
    shardKey: next.subscriberId,
  });
}

export function mayRenew({ state, isRecoverable }) {
  return state === 'active' || state === 'grace' || isRecoverable;
}

function createSubscription({ intent, product, isRevoked }, purchase, previous, now) {
  const purchaseKey = createStoreKey(purchase.store, purchase.storeTxnId, intent.id);
  const isSamePurchase = previous?.purchaseKey === purchaseKey;
  return {
    subscriberId: intent.userId,
    creatorId: intent.creatorId,
    priceCents: product.priceCents,
    ...getLifecycleFields(purchase, isSamePurchase ? previous.periodEnd : now),
    revokedAt: isRevoked ? (previous?.revokedAt ?? now) : null,
    sourcePostId: intent.sourcePostId,
    store: purchase.store,
    storeProductId: intent.productId,
    purchaseKey,
    observedAt: purchase.observedAt,
    createdAt: isSamePurchase ? previous.createdAt : now,
  };
}

function getLifecycleFields({ subscription, charges, isSuperseded }, knownPeriodEnd) {
  if (isSuperseded) return { ...ENDED_FIELDS, periodEnd: knownPeriodEnd };
  // After a partial refund, the store's state says whether the rest of the period was revoked.
  if (!isFullyRefunded(charges.at(-1))) return subscription;
  // Play can refund a period without ending the subscription, which then renews as usual.
  return { ...subscription, ...ENDED_FIELDS, isRecoverable: mayRenew(subscription) };
}

/**
 * Of two answers about one purchase, the later one wins. Of two purchases for one creator, the one
 * that grants access longer wins, so a late notification about the old one changes nothing.
 */
function shouldReplace(previous, next) {
  if (!previous) return true;
  if (previous.purchaseKey === next.purchaseKey) return next.observedAt >= previous.observedAt;
  const getPaidEnd = (subscription) => getEntitlementEnd({ ...subscription, revokedAt: null });
  return getPaidEnd(next) > getPaidEnd(previous);
}

function isCounted(subscription) {
  return Boolean(subscription) && subscription.state !== 'expired' && !subscription.revokedAt;
}

function hasPaymentProblem(subscription) {
  return subscription?.state === 'grace' || Boolean(subscription?.isRecoverable);
}

function toDocument(subscription) {
  const timeFields = ['periodEnd', 'graceEnd', 'revokedAt', 'observedAt', 'createdAt'];
  const dateEntries = timeFields.map((field) => [
    field,
    subscription[field] === null ? null : new Date(subscription[field]),
  ]);
  return { ...subscription, ...Object.fromEntries(dateEntries) };
}
