import { logger } from 'firebase-functions/v2';
import { queryRecords, splitIntoChunks } from '../core/records.js';
import { applyStorePurchase } from './applyStorePurchase.js';
import { getNextCheckTime, getNextRefundCheckTime, getRetryTime } from './storeCheckTiming.js';
import { createStoreKey } from './storeKey.js';

const MAX_CHECK_COUNT_PER_RUN = 2000;
const CONCURRENT_CHECK_COUNT = 10;

/**
 * Asks the store for the current state of a purchase, applies it, and schedules the next check.
 * The app's report, a notification and the scheduled job all end here, so their order is irrelevant.
 * @param {import('../adapters/storeVerifier.js').PurchaseReference} reference
 * @returns {Promise<{ status: string, reason?: string, userId?: string }>}
 */
export async function checkWithStore(context, reference, attemptCount = 0) {
  const { store, kind } = reference;
  let result = { status: 'unverified' };
  try {
    const purchase = await context.storeVerifier.getPurchase(reference);
    if (purchase?.isPending) {
      await scheduleRetry(context, reference, attemptCount);
      return { status: 'pending' };
    }

    result = await applyStorePurchase(context, store, purchase);
    // Play refunds a purchase that stays unacknowledged, which is right for one that granted nothing.
    if (result.status === 'granted') await context.storeVerifier.acknowledge(reference, purchase);
    await scheduleNextCheck(context, reference, result.status === 'rejected' ? null : purchase);
  } catch (error) {
    logger.error(`check of a ${kind} with store ${store} failed and will be retried`, error);
    await scheduleRetry(context, reference, attemptCount);
  }
  return result;
}

/** Retries unverified purchases, and reconciles subscriptions whose notification may be missing. */
export function runDueStoreChecks(context) {
  return runDueChecks(context, 'storeChecks', 'dueAt', ({ reference, attemptCount }) =>
    checkWithStore(context, reference, attemptCount),
  );
}

/** Finds refunds, and reversals of refunds, whose notification is missing. */
export function runDueRefundChecks(context) {
  return runDueChecks(
    context,
    'purchases',
    'refundCheckAt',
    async ({ id, reference, createdAt }) => {
      await checkWithStore(context, reference);
      const dueTime = getNextRefundCheckTime(createdAt, context.clock.now());
      await context.db
        .doc(`purchases/${id}`)
        .update({ refundCheckAt: dueTime && new Date(dueTime) });
    },
  );
}

async function runDueChecks({ db, clock }, collectionId, dueField, runCheck) {
  const dueRecords = await queryRecords(
    db
      .collection(collectionId)
      .where(dueField, '<=', new Date(clock.now()))
      .limit(MAX_CHECK_COUNT_PER_RUN),
  );
  for (const records of splitIntoChunks(dueRecords, CONCURRENT_CHECK_COUNT)) {
    await Promise.all(records.map(runCheck));
  }
}

/** Replaces the check that just ran. A subscription's next one is keyed by its stable store id. */
function scheduleNextCheck(context, reference, purchase) {
  const batch = context.db.batch().delete(getCheckRef(context, reference));
  const subscription = purchase?.subscription;
  const dueTime = subscription && getNextCheckTime(subscription, context.clock.now());
  if (dueTime) {
    const { store, kind } = reference;
    const stableReference = { store, kind, storeTxnId: purchase.storeTxnId };
    batch.set(getCheckRef(context, stableReference), toCheck(stableReference, dueTime, 0));
  }
  return batch.commit();
}

function scheduleRetry(context, reference, attemptCount) {
  const retryTime = getRetryTime(attemptCount, context.clock.now());
  return getCheckRef(context, reference).set(toCheck(reference, retryTime, attemptCount + 1));
}

function toCheck(reference, dueTime, attemptCount) {
  return { reference, dueAt: new Date(dueTime), attemptCount };
}

function getCheckRef({ db }, { store, kind, storeTxnId, orderId = '' }) {
  return db.doc(`storeChecks/${createStoreKey(store, kind, storeTxnId, orderId)}`);
}
