import { queryPage } from '../core/pagination.js';
import { queryRecordsIn } from '../core/records.js';
import { createUserNotFoundRefusal } from '../profiles/userNotFound.js';
import { getUserSummaries } from '../profiles/userSummary.js';

const RELATION_FIELDS = {
  followers: { ownerField: 'followeeId', listedField: 'followerId' },
  following: { ownerField: 'followerId', listedField: 'followeeId' },
};

export function getFollowRef(db, { followerId, followeeId }) {
  return db.doc(`follows/${followerId}_${followeeId}`);
}

/** Returns the Set of those `userIds` that the caller follows. */
export async function findFolloweeIds({ db }, caller, userIds) {
  const query = db.collection('follows').where('followerId', '==', caller.id);
  const follows = await queryRecordsIn(query, 'followeeId', userIds);
  return new Set(follows.map((follow) => follow.followeeId));
}

/** Returns `users` with `isFollowing`: whether the caller follows each. */
export async function addFollowState(context, caller, users) {
  const userIds = users.map((user) => user.id);
  const followeeIds = await findFolloweeIds(context, caller, userIds);
  return users.map((user) => ({ ...user, isFollowing: followeeIds.has(user.id) }));
}

export async function listFollows(context, caller, { userId, relation, cursor }) {
  if (caller.hiddenUserIds.includes(userId)) throw createUserNotFoundRefusal(userId);

  const { ownerField, listedField } = RELATION_FIELDS[relation];
  const query = context.db.collection('follows').where(ownerField, '==', userId);
  const { records, nextCursor } = await queryPage(query, { cursor });
  const listedIds = records.map((follow) => follow[listedField]);
  const users = await getUserSummaries(context, caller, listedIds);
  return { items: await addFollowState(context, caller, users), nextCursor };
}
