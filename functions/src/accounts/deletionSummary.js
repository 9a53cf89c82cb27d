import { mayRenew } from '../billing/subscriptionWriter.js';
import { getRecord, queryRecords } from '../core/records.js';
import { getBalance } from '../earnings/balance.js';
import { getUserSummaries } from '../profiles/userSummary.js';

/** Returns what the caller gives up by deleting their account, and what the store would still charge. */
export async function getDeletionSummary(context, caller) {
  const { db } = context;
  const [{ balanceCents, reservedCents }, wallet, user, subscriptions] = await Promise.all([
    getBalance(context, caller.id),
    getRecord(db.doc(`loveWallets/${caller.id}`)),
    getRecord(db.doc(`users/${caller.id}`)),
    listRenewingSubscriptions(context, caller),
  ]);
  return {
    balanceCents,
    reservedCents,
    credits: wallet.credits,
    subscriberCount: user.subscriberCount,
    subscriptions,
  };
}

/** `creatorName` is null for a blocked or deleted creator, whose subscription the store still renews. */
async function listRenewingSubscriptions(context, caller) {
  const query = context.db.collection('subscriptions').where('subscriberId', '==', caller.id);
  const subscriptions = (await queryRecords(query)).filter(mayRenew);
  const creatorIds = subscriptions.map(({ creatorId }) => creatorId);
  const creators = await getUserSummaries(context, caller, creatorIds);
  return subscriptions.map(({ creatorId, storeProductId, priceCents }) => ({
    creatorName: creators.find(({ id }) => id === creatorId)?.displayName ?? null,
    storeProductId,
    priceCents,
  }));
}
