import { getSubscriptionStatus } from '../../common/subscriptionStatus.js';
import { getRecord, getRecordsById, queryRecords } from '../core/records.js';
import { getBalance } from '../earnings/balance.js';

/** Returns what the caller gives up by deleting their account, and what the store would still charge. */
export async function getDeletionSummary(context, caller) {
  const { db } = context;
  const [{ balanceCents, reservedCents }, wallet, user, subscriptions] = await Promise.all([
    getBalance(context, caller.id),
    getRecord(db.doc(`loveWallets/${caller.id}`)),
    getRecord(db.doc(`users/${caller.id}`)),
    listRenewingSubscriptions(context, caller.id),
  ]);
  return {
    balanceCents,
    reservedCents,
    credits: wallet.credits,
    subscriberCount: user.subscriberCount,
    subscriptions,
  };
}

/** Includes blocked and deleted creators, because the store keeps renewing those subscriptions too. */
async function listRenewingSubscriptions({ db, clock }, subscriberId) {
  const query = db.collection('subscriptions').where('subscriberId', '==', subscriberId);
  const subscriptions = (await queryRecords(query)).filter(
    (subscription) =>
      subscription.state !== 'cancelled' &&
      getSubscriptionStatus(subscription, clock.now()) !== 'ended',
  );
  const creators = await getRecordsById(
    db.collection('users'),
    subscriptions.map(({ creatorId }) => creatorId),
  );
  return subscriptions.map(({ creatorId, priceCents }) => ({
    creatorId,
    creatorName: creators.find(({ id }) => id === creatorId).displayName,
    priceCents,
  }));
}
