import { randomUUID } from 'node:crypto';
import {
  exceedsSpendingLimit,
  findFreeSlot,
  getSubscriptionProductId,
  parseProductId,
} from '../../common/storeProducts.js';
import { getSubscriptionStatus } from '../../common/subscriptionStatus.js';
import { DAY_MS } from '../../common/time.js';
import { getPublicConfig } from '../core/publicConfig.js';
import { getRecord, getRecordsById } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getSpending } from './spendingService.js';
import { getSubscribableCreator } from './subscriptionListingService.js';
import { getSubscriptionRef } from './subscriptionWriter.js';

// Longer than either store keeps a payment pending. A paid intent loses its expiry.
const UNPAID_INTENT_TTL_MS = 60 * DAY_MS;

/** Binds the caller, the product and the creator to an id that the store returns with each charge. */
export async function createPurchaseIntent(context, caller, input) {
  const { db, clock } = context;
  const prepareIntent = input.kind === 'love_pack' ? preparePackIntent : prepareSubscriptionIntent;
  const intent = await prepareIntent(context, caller, input);

  const intentId = randomUUID();
  await db.doc(`purchaseIntents/${intentId}`).create({
    ...intent,
    userId: caller.id,
    createdAt: new Date(clock.now()),
    expiresAt: new Date(clock.now() + UNPAID_INTENT_TTL_MS),
  });
  return { intentId, productId: intent.productId };
}

async function preparePackIntent(context, caller, { productId, utcOffsetMinutes }) {
  const spending = await getSpending(context, caller, { utcOffsetMinutes });
  if (exceedsSpendingLimit(spending, parseProductId(productId).priceCents)) {
    const message = `product ${productId} exceeds monthlyLimitCents ${spending.monthlyLimitCents}`;
    throw createRefusal('failed-precondition', 'spending-limit-reached', message, spending);
  }
  return { productId, creatorId: null, sourcePostId: null };
}

async function prepareSubscriptionIntent(context, caller, input) {
  const { creatorId, priceCents } = input;
  const creator = await getSubscribableCreator(context, caller, creatorId);
  await assertNoOpenSubscription(context, caller, input);
  if (creator.subPriceCents !== priceCents) {
    const message = `priceCents ${priceCents} is not the current price ${creator.subPriceCents}`;
    throw createRefusal('failed-precondition', 'price-changed', message);
  }

  const { subscriptionSlotCount: slotCount } = await getPublicConfig(context);
  const slot = findFreeSlot(input.ownedProductIds, slotCount);
  if (slot === null) {
    const message = `all ${slotCount} subscription slots are in use`;
    throw createRefusal('resource-exhausted', 'no-free-slot', message, { slotCount });
  }
  return {
    productId: getSubscriptionProductId(slot, priceCents),
    creatorId,
    sourcePostId: await resolveSourcePostId(context, input),
  };
}

/** A second purchase would take another slot, and the store would charge for both. */
async function assertNoOpenSubscription({ db, clock }, caller, { creatorId, unfinishedIntentIds }) {
  const [subscription, unfinishedIntents] = await Promise.all([
    getRecord(getSubscriptionRef(db, caller.id, creatorId)),
    getRecordsById(db.collection('purchaseIntents'), unfinishedIntentIds),
  ]);
  const status = getSubscriptionStatus(subscription, clock.now());
  if (status !== 'ended') {
    const reason = ['grace', 'on_hold'].includes(status) ? 'payment-overdue' : 'already-subscribed';
    const message = `subscription ${subscription.id} has status ${status}`;
    throw createRefusal('failed-precondition', reason, message);
  }

  const pendingIntent = unfinishedIntents.find(
    (intent) => intent.userId === caller.id && intent.creatorId === creatorId && intent.expiresAt,
  );
  if (pendingIntent) {
    const message = `intent ${pendingIntent.id} for creatorId ${creatorId} is not verified yet`;
    throw createRefusal('failed-precondition', 'purchase-pending', message);
  }
}

/** Attribution never blocks a sale, so a post that is gone or is another creator's is dropped. */
async function resolveSourcePostId({ db }, { creatorId, sourcePostId }) {
  if (!sourcePostId) return null;
  const post = await getRecord(db.doc(`posts/${sourcePostId}`));
  return post?.authorId === creatorId ? sourcePostId : null;
}
