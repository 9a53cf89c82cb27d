import { getRecord } from './records.js';
import { createRefusal } from './refusal.js';

/**
 * Returns the caller, or refuses them. Account state is read on every call, because an ID token
 * stays valid for up to an hour after a suspension, a deletion or the loss of a role.
 *
 * `audience` is `public`, `signedIn` (a profile is not required), `member` or `moderator`.
 * @returns {Promise<{ id?: string, isModerator?: boolean, hiddenUserIds?: string[], account?: object }>}
 */
export async function authorizeCaller(context, auth, { audience = 'member', allowsSuspended }) {
  if (audience === 'public') return {};
  if (!auth) throw createRefusal('unauthenticated', 'signed-out', 'request has no ID token');

  const account = await getRecord(context.db.doc(`privateUserData/${auth.uid}`));
  if (account?.deletedAt) {
    throw createRefusal('permission-denied', 'account-deleted', `user ${auth.uid} is deleted`);
  }
  if (account?.suspendedAt && !allowsSuspended) {
    throw createRefusal('permission-denied', 'account-suspended', `user ${auth.uid} is suspended`);
  }
  if (!account && audience !== 'signedIn') {
    throw createRefusal('permission-denied', 'profile-required', `user ${auth.uid} has no profile`);
  }

  const isModerator =
    auth.token.role === 'moderator' && (await hasModeratorClaim(context, auth.uid));
  if (audience === 'moderator' && !isModerator) {
    throw createRefusal('permission-denied', 'staff-only', `user ${auth.uid} is not a moderator`);
  }
  return { id: auth.uid, isModerator, hiddenUserIds: account?.hiddenUserIds ?? [], account };
}

async function hasModeratorClaim(context, userId) {
  const { customClaims } = await context.auth.getUser(userId);
  return customClaims?.role === 'moderator';
}
