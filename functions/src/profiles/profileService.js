import { normalizeHandle, validateHandle } from '../../common/handle.js';
import { getRecordWithExactCounts } from '../counts/foldedCounts.js';
import { loadNewestCardPage, selectListedPosts } from '../feeds/listedPosts.js';
import { getFollowRef } from '../follows/followQueries.js';
import { listLiveSessions } from '../live/sessionListing.js';
import { isVisibleUser } from './creatorSummary.js';
import { getHandleRef } from './profileSetupService.js';
import { createUserNotFoundRefusal } from './userNotFound.js';
import { createUserSummary } from './userSummary.js';

const TAB_FILTERS = {
  free: ['access', '==', 'free'],
  exclusive: ['access', '==', 'exclusive'],
  audio: ['kind', '==', 'audio'],
};

/** Returns the profile that `userId` or a typed `handle` names. */
export async function getProfile(context, caller, { userId, handle }) {
  const { db } = context;
  const id = userId ?? (await findHandleOwnerId(db, handle));
  const user = id && (await getRecordWithExactCounts(context, `users/${id}`));
  if (!isVisibleUser(caller, user)) throw createUserNotFoundRefusal(userId ?? handle);

  const [summary, follow, liveSessions] = await Promise.all([
    createUserSummary(context, user),
    getFollowRef(db, { followerId: caller.id, followeeId: id }).get(),
    listLiveSessions(context, caller, { hostId: id }),
  ]);
  return {
    ...summary,
    bio: user.bio,
    interests: user.interests,
    subscriberCount: user.subscriberCount,
    followerCount: user.followerCount,
    followingCount: user.followingCount,
    isOwn: id === caller.id,
    isFollowing: follow.exists,
    liveSessions,
  };
}

export function listProfilePosts(context, caller, { userId, tab, cursor }) {
  if (caller.hiddenUserIds.includes(userId)) throw createUserNotFoundRefusal(userId);
  const query = selectListedPosts(context.db)
    .where('authorId', '==', userId)
    .where(...TAB_FILTERS[tab]);
  return loadNewestCardPage(context, caller, cursor, query);
}

async function findHandleOwnerId(db, typedHandle) {
  const handle = normalizeHandle(typedHandle);
  if (validateHandle(handle)) return undefined;
  return (await getHandleRef(db, handle).get()).get('userId');
}
