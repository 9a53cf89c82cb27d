import { getRecord, getRecordsById, queryRecords } from '../core/records.js';
import { getBalance } from '../earnings/balance.js';

const RENEWING_STATES = ['active', 'grace'];

/** Returns what the caller gives up by deleting their account, and what the store would still charge. */
export async function getDeletionSummary(context, caller) {
  const { db } = context;
  const [{ balanceCents, reservedCents }, wallet, user, subscriptions] = await Promise.all([
    getBalance(context, caller.id),
    getRecord(db.doc(`loveWallets/${caller.id}`)),
    getRecord(db.doc(`users/${caller.id}`)),
    listRenewingSubscriptions(db, caller.id),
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
async function listRenewingSubscriptions(db, subscriberId) {
  const subscriptions = await queryRecords(
    db
      .collection('subscriptions')
      .where('subscriberId', '==', subscriberId)
      .where('state', 'in', RENEWING_STATES),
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
