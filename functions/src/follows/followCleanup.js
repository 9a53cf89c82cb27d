import { queryRecords } from '../core/records.js';
import { removeFollow } from './followService.js';

const CLEANUP_PAGE_SIZE = 100;

export async function removeFollowsBetween(context, { blockerId, blockedId }) {
  await removeFollow(context, { followerId: blockerId, followeeId: blockedId });
  await removeFollow(context, { followerId: blockedId, followeeId: blockerId });
}

/** Removes one page of a deleted user's follows in each direction, then enqueues itself for the rest. */
export async function removeUserFollows(context, { userId }) {
  const queryFollows = (field) =>
    queryRecords(
      context.db.collection('follows').where(field, '==', userId).limit(CLEANUP_PAGE_SIZE),
    );
  const follows = [...(await queryFollows('followerId')), ...(await queryFollows('followeeId'))];

  // Sequential, because the removals write the same `followingCount` and shards.
  for (const follow of follows) await removeFollow(context, follow);
  if (follows.length >= CLEANUP_PAGE_SIZE) {
    await context.tasks.enqueue('removeUserFollows', { userId });
  }
}
