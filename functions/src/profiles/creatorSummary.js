import { createUserSummary } from './userSummary.js';

export function isVisibleUser(caller, user) {
  return Boolean(user) && !user.deletedAt && !caller.hiddenUserIds.includes(user.id);
}

/** Returns the distinct visible `users` in order, as summaries with a bio and a follower count. */
export function createCreatorSummaries(context, caller, users) {
  const distinctUsers = [...new Map(users.map((user) => [user.id, user])).values()];
  return Promise.all(
    distinctUsers
      .filter((user) => isVisibleUser(caller, user))
      .map(async (user) => ({
        ...(await createUserSummary(context, user)),
        bio: user.bio,
        followerCount: user.followerCount,
      })),
  );
}
