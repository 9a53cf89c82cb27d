import { FieldValue } from 'firebase-admin/firestore';
import { getRecord, toRecord } from '../core/records.js';
import { getHandleRef } from '../profiles/profileSetupService.js';

const ANONYMOUS_PROFILE = {
  handle: '',
  displayName: 'Deleted account',
  avatarKey: null,
  bio: '',
  interests: [],
  subPriceCents: null,
};
const OWNER_WRITTEN_COLLECTIONS = ['preferences', 'savedPosts'];

/**
 * One commit locks the account out, anonymises its profile and publishes `accountDeleted`. The event
 * is retried until every area has removed its data, so an interruption only delays the rest.
 */
export async function deleteAccount({ db, auth, clock, events }, caller) {
  const userRef = db.doc(`users/${caller.id}`);
  const deletedAt = new Date(clock.now());

  await db.runTransaction(async (transaction) => {
    const user = toRecord(await transaction.get(userRef));
    if (user.deletedAt) return;
    transaction.update(userRef, { ...ANONYMOUS_PROFILE, deletedAt });
    transaction.delete(getHandleRef(db, user.handle));
    transaction.update(db.doc(`privateUserData/${caller.id}`), {
      deletedAt,
      pendingAvatarKey: user.avatarKey,
    });
    events.add(transaction, 'accountDeleted', { userId: caller.id });
  });
  await deleteAuthUser(auth, caller.id);
}

/** Removes the sign-in record, the avatar and the documents that the user wrote directly. */
export async function purgeAccount({ db, auth, objectStorage }, { userId }) {
  await deleteAuthUser(auth, userId);
  for (const name of OWNER_WRITTEN_COLLECTIONS) {
    await db.recursiveDelete(db.collection(`users/${userId}/${name}`));
  }

  const accountRef = db.doc(`privateUserData/${userId}`);
  const account = await getRecord(accountRef);
  if (!account?.pendingAvatarKey) return;
  await objectStorage.remove(account.pendingAvatarKey);
  await accountRef.update({ pendingAvatarKey: FieldValue.delete() });
}

/** Invalidates the refresh tokens and frees the email address or phone number. */
async function deleteAuthUser(auth, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
