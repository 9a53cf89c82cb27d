import { FieldValue } from 'firebase-admin/firestore';
import { PAGE_SIZE } from '../../common/limits.js';
import { createRefusal } from '../core/refusal.js';
import { incrementFoldedCount } from '../counts/foldedCounts.js';
import { syncTimelinePage } from '../feeds/timelineSync.js';
import { createUserNotFoundRefusal } from '../profiles/userNotFound.js';
import { getFollowRef } from './followQueries.js';

export async function followUser(context, caller, { userId }) {
  if (userId === caller.id) {
    throw createRefusal('failed-precondition', 'own-profile', `userId ${userId} is the caller`);
  }
  const pair = { followerId: caller.id, followeeId: userId };
  if (!(await addFollow(context, pair))) throw createUserNotFoundRefusal(userId);
  await syncFirstFeedPage(context, pair);
}

export async function unfollowUser(context, caller, { userId }) {
  const pair = { followerId: caller.id, followeeId: userId };
  await removeFollow(context, pair);
  await syncFirstFeedPage(context, pair);
}

/** Makes a feed that is loaded right after the response correct. The event syncs older posts. */
function syncFirstFeedPage(context, pair) {
  return syncTimelinePage(context, { ...pair, pageSize: PAGE_SIZE });
}

/**
 * Creates the follow unless it exists. Both accounts are read in the transaction, so a follow cannot
 * commit after the cleanup of a block or a deletion.
 * @returns {Promise<boolean>} False when an account is missing or deleted, or a block separates them.
 */
export function addFollow(context, { followerId, followeeId }) {
  const { db, clock, events } = context;
  const pair = { followerId, followeeId };
  const followRef = getFollowRef(db, pair);

  return db.runTransaction(async (transaction) => {
    const [follow, follower, followee] = await transaction.getAll(
      followRef,
      db.doc(`privateUserData/${followerId}`),
      db.doc(`privateUserData/${followeeId}`),
    );
    const isUnavailable = (account) => !account.exists || account.get('deletedAt');
    if (isUnavailable(follower) || isUnavailable(followee)) return false;
    if (follower.get('hiddenUserIds').includes(followeeId)) return false;
    if (follow.exists) return true;

    transaction.create(followRef, { ...pair, createdAt: new Date(clock.now()) });
    incrementFollowCounts(context, transaction, pair, 1);
    events.add(transaction, 'userFollowed', pair);
    return true;
  });
}

export async function removeFollow(context, { followerId, followeeId }) {
  const { db, events } = context;
  const pair = { followerId, followeeId };
  const followRef = getFollowRef(db, pair);

  await db.runTransaction(async (transaction) => {
    if (!(await transaction.get(followRef)).exists) return;
    transaction.delete(followRef);
    incrementFollowCounts(context, transaction, pair, -1);
    events.add(transaction, 'userUnfollowed', pair);
  });
}

function incrementFollowCounts(context, transaction, { followerId, followeeId }, delta) {
  transaction.update(context.db.doc(`users/${followerId}`), {
    followingCount: FieldValue.increment(delta),
  });
  incrementFoldedCount(context, transaction, {
    path: `users/${followeeId}`,
    field: 'followerCount',
    delta,
    shardKey: followerId,
  });
}
