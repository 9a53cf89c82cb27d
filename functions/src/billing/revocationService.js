import { toRecord } from '../core/records.js';
import { addBillingNotice, describeRevocation } from './billingNotices.js';
import { getSubscriptionRef, mayRenew, writeSubscriberCount } from './subscriptionWriter.js';

const REVOCATION_PAGE_SIZE = 100;

export async function revokeSubscriptionsBetween(context, { blockerId, blockedId }) {
  const { db } = context;
  await db.runTransaction(async (transaction) => {
    const [blockerAccount, ...subscriptions] = await transaction.getAll(
      db.doc(`privateUserData/${blockerId}`),
      getSubscriptionRef(db, blockerId, blockedId),
      getSubscriptionRef(db, blockedId, blockerId),
    );
    // The block may have been lifted before its event ran.
    if (!blockerAccount.get('hiddenUserIds')?.includes(blockedId)) return;
    for (const snapshot of subscriptions.filter(({ exists }) => exists)) {
      revokeSubscription(context, transaction, snapshot, { isSubscriberNotified: true });
    }
  });
}

/** Ends access in both directions. The documents stay, because the store may go on charging. */
export async function revokeSubscriptionsOfUser(context, { userId }) {
  const subscriptions = context.db.collection('subscriptions').where('revokedAt', '==', null);
  await revokeAll(context, subscriptions.where('creatorId', '==', userId), {
    isSubscriberNotified: true,
  });
  await revokeAll(context, subscriptions.where('subscriberId', '==', userId), {
    isSubscriberNotified: false,
  });
}

/** Each revoked page leaves `query`, so a retry resumes where a timeout stopped. */
async function revokeAll(context, query, options) {
  let revokedCount;
  do {
    revokedCount = await context.db.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.limit(REVOCATION_PAGE_SIZE));
      for (const snapshot of docs) revokeSubscription(context, transaction, snapshot, options);
      return docs.length;
    });
  } while (revokedCount === REVOCATION_PAGE_SIZE);
}

function revokeSubscription(context, transaction, snapshot, { isSubscriberNotified }) {
  const subscription = toRecord(snapshot);
  if (subscription.revokedAt) return;

  const revokedAt = new Date(context.clock.now());
  transaction.update(snapshot.ref, { revokedAt });
  writeSubscriberCount(context, transaction, subscription, { ...subscription, revokedAt });
  if (isSubscriberNotified && mayRenew(subscription)) {
    const notice = describeRevocation(subscription);
    addBillingNotice(context, transaction, subscription.subscriberId, notice);
  }
}
