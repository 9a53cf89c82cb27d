import { getRecord } from './records.js';
import { createRefusal } from './refusal.js';

/**
 * Returns the caller, or refuses them. Account state is read on every call, because an ID token
 * stays valid for up to an hour after a suspension or deletion.
 *
 * `audience` is `public`, `signedIn` (a profile is not required), `member` or `moderator`.
 * @returns {Promise<{ id?: string, isModerator?: boolean, hiddenUserIds?: string[], account?: object }>}
 */
export async function authorizeCaller({ db }, auth, { audience = 'member', allowsSuspended }) {
  if (audience === 'public') return {};
  if (!auth) throw createRefusal('unauthenticated', 'signed-out', 'request has no ID token');

  const account = await getRecord(db.doc(`privateUserData/${auth.uid}`));
  if (account?.deletedAt) {
    throw createRefusal('permission-denied', 'account-deleted', `user ${auth.uid} is deleted`);
  }
  if (account?.suspendedAt && !allowsSuspended) {
    throw createRefusal('permission-denied', 'account-suspended', `user ${auth.uid} is suspended`);
  }
  if (!account && audience !== 'signedIn') {
    throw createRefusal('permission-denied', 'profile-required', `user ${auth.uid} has no profile`);
  }

  const isModerator = auth.token.role === 'moderator';
  if (audience === 'moderator' && !isModerator) {
    throw createRefusal('permission-denied', 'staff-only', `user ${auth.uid} is not a moderator`);
  }
  return { id: auth.uid, isModerator, hiddenUserIds: account?.hiddenUserIds ?? [], account };
}
