import { countRecords } from '../core/countRecords.js';
import { queryPage } from '../core/pagination.js';
import { getRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { createUserSummary, getUserSummaries } from '../profiles/userSummary.js';

const PERMANENT_POST_KINDS = ['image', 'short_video', 'long_video', 'audio'];

/** Returns the creator's user record, or refuses when the caller cannot subscribe to them. */
export async function getSubscribableCreator({ db }, caller, creatorId) {
  if (creatorId === caller.id) {
    const message = `creatorId ${creatorId} is the caller`;
    throw createRefusal('failed-precondition', 'own-subscription', message);
  }
  const [creator, account] = await Promise.all([
    getRecord(db.doc(`users/${creatorId}`)),
    getRecord(db.doc(`privateUserData/${creatorId}`)),
  ]);
  const isHidden = caller.hiddenUserIds.includes(creatorId);
  if (!creator?.subPriceCents || isHidden || account.deletedAt || account.suspendedAt) {
    const message = `creatorId ${creatorId} offers no subscription`;
    throw createRefusal('not-found', 'subscription-unavailable', message);
  }
  return creator;
}

/** Returns the creator, with their price, and how many exclusive posts of each kind they have. */
export async function getSubscriptionOffer(context, caller, { creatorId }) {
  const creator = await getSubscribableCreator(context, caller, creatorId);
  const exclusivePosts = context.db
    .collection('posts')
    .where('authorId', '==', creatorId)
    .where('status', '==', 'published')
    .where('access', '==', 'exclusive');
  const countEntries = await Promise.all(
    PERMANENT_POST_KINDS.map(async (kind) => [
      kind,
      await countRecords(exclusivePosts.where('kind', '==', kind)),
    ]),
  );
  return {
    creator: await createUserSummary(context, creator),
    exclusivePostCounts: Object.fromEntries(countEntries),
  };
}

/** A blocked or deleted `creator` is null: the row stays, because the store may still charge for it. */
export async function listSubscriptions(context, caller, { cursor }) {
  const query = context.db.collection('subscriptions').where('subscriberId', '==', caller.id);
  const { records, nextCursor } = await queryPage(query, { cursor });
  const creatorIds = records.map(({ creatorId }) => creatorId);
  const creators = await getUserSummaries(context, caller, creatorIds);
  const items = records.map((subscription) => ({
    ...subscription,
    creator: creators.find(({ id }) => id === subscription.creatorId) ?? null,
  }));
  return { items, nextCursor };
}
