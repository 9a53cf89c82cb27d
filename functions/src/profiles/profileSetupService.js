import { normalizeHandle, validateHandle } from '../../common/handle.js';
import { createRefusal } from '../core/refusal.js';
import { storeAvatar } from './avatarService.js';

/** Returns why the typed handle cannot be used, as `reason`, or null when it is available. */
export async function checkHandle({ db }, _caller, input) {
  const handle = normalizeHandle(input.handle);
  const invalidReason = validateHandle(handle);
  if (invalidReason) return { handle, reason: invalidReason };
  const isTaken = (await getHandleRef(db, handle).get()).exists;
  return { handle, reason: isTaken ? 'handle-taken' : null };
}

/** Creates the caller's profile. A repeated request leaves the existing profile unchanged. */
export async function createProfile(context, caller, input) {
  const { db, clock, events, objectStorage } = context;
  if (caller.account) return;

  const { handle, reason } = await checkHandle(context, caller, input);
  if (reason) throw createHandleRefusal(handle, reason);
  const avatarKey = input.avatarBase64
    ? await storeAvatar(context, caller.id, input.avatarBase64)
    : null;

  const createdAt = new Date(clock.now());
  try {
    await db.runTransaction(async (transaction) => {
      const handleRef = getHandleRef(db, handle);
      if ((await transaction.get(handleRef)).exists) {
        throw createHandleRefusal(handle, 'handle-taken');
      }
      transaction.create(handleRef, { userId: caller.id });
      transaction.create(db.doc(`users/${caller.id}`), {
        handle,
        displayName: input.displayName,
        avatarKey,
        bio: '',
        interests: [...new Set(input.interests)],
        subPriceCents: null,
        followerCount: 0,
        followingCount: 0,
        subscriberCount: 0,
        createdAt,
        deletedAt: null,
      });
      transaction.create(db.doc(`privateUserData/${caller.id}`), {
        termsAcceptedAt: createdAt,
        hiddenUserIds: [],
        suspendedAt: null,
        deletedAt: null,
      });
      transaction.set(db.doc(`loveWallets/${caller.id}`), { userId: caller.id, credits: 0 });
      events.add(transaction, 'profileCreated', { userId: caller.id });
    });
  } catch (error) {
    if (avatarKey) await objectStorage.remove(avatarKey);
    throw error;
  }
}

/** The `@` prefix keeps a handle such as `__a__` clear of Firestore's reserved ids. */
export function getHandleRef(db, handle) {
  return db.doc(`handles/@${handle}`);
}

function createHandleRefusal(handle, reason) {
  return createRefusal('invalid-argument', reason, `handle "${handle}" was refused: ${reason}`);
}
