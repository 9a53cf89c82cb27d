import { logger } from 'firebase-functions/v2';
import { queryRecords, splitIntoChunks } from '../core/records.js';
import { applyStorePurchase } from './applyStorePurchase.js';
import { getNextCheckTime, getRetryTime } from './storeCheckTiming.js';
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
  const { clock, storeVerifier } = context;
  try {
    const purchase = await storeVerifier.getPurchase(reference);
    if (purchase?.isPending) {
      await scheduleRetry(context, reference, attemptCount);
      return { status: 'pending' };
    }

    const result = await applyStorePurchase(context, reference.store, purchase);
    const isAccepted = result.status !== 'rejected';
    // Play refunds a purchase that stays unacknowledged, which is right for a rejected one.
    if (result.status === 'granted') await storeVerifier.acknowledge(reference.store, purchase);

    const batch = context.db.batch().delete(getCheckRef(context, reference));
    const nextCheckTime =
      isAccepted && purchase.subscription && getNextCheckTime(purchase.subscription, clock.now());
    if (nextCheckTime) {
      const { store, kind } = reference;
      const stableReference = { store, kind, storeTxnId: purchase.storeTxnId };
      batch.set(getCheckRef(context, stableReference), toCheck(stableReference, nextCheckTime, 0));
    }
    await batch.commit();
    return result;
  } catch (error) {
    logger.error(`check of a ${reference.store} ${reference.kind} failed; it will be retried`, error);
    await scheduleRetry(context, reference, attemptCount);
    return { status: 'unverified' };
  }
}

/** Retries unverified purchases, and reconciles subscriptions whose notification may be missing. */
export async function runDueStoreChecks(context) {
  const dueChecks = await queryRecords(
    context.db
      .collection('storeChecks')
      .where('dueAt', '<=', new Date(context.clock.now()))
      .limit(MAX_CHECK_COUNT_PER_RUN),
  );
  for (const checks of splitIntoChunks(dueChecks, CONCURRENT_CHECK_COUNT)) {
    await Promise.all(
      checks.map(({ reference, attemptCount }) => checkWithStore(context, reference, attemptCount)),
    );
  }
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
