import { getRecordsById } from '../core/records.js';
import { createMediaLink } from '../media/mediaLink.js';

/** Returns the fields of a user that other documents embed, such as a post's `author`. */
export function toStoredSummary({ id, handle, displayName, avatarKey, subPriceCents }) {
  return { id, handle, displayName, avatarKey, subPriceCents };
}

/** Returns a user as responses show them: the stored summary with `avatar` as a media link. */
export async function createUserSummary(context, user) {
  const { avatarKey, ...summary } = toStoredSummary(user);
  return { ...summary, avatar: await createMediaLink(context, avatarKey) };
}

/** Returns the summaries of `userIds` in order, without deleted users and those hidden by a block. */
export async function getUserSummaries(context, caller, userIds) {
  const visibleIds = [...new Set(userIds)].filter((id) => !caller.hiddenUserIds.includes(id));
  const users = await getRecordsById(context.db.collection('users'), visibleIds);
  return Promise.all(
    users.filter((user) => !user.deletedAt).map((user) => createUserSummary(context, user)),
  );
}
