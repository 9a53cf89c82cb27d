import { randomUUID } from 'node:crypto';
import { createRefusal } from '../core/refusal.js';
import { decodeImage } from '../media/decodeImage.js';

// Large enough for the profile's hero image.
const AVATAR_SIZE_PX = 720;

export async function setAvatar(context, caller, { avatarBase64 }) {
  const avatarKey = await storeAvatar(context, caller.id, avatarBase64);
  await replaceAvatarKey(context, caller.id, avatarKey);
  return { avatarKey };
}

export async function removeAvatar(context, caller) {
  await replaceAvatarKey(context, caller.id, null);
}

/** Stores an upright square copy without metadata, and returns its key. */
export async function storeAvatar({ objectStorage }, userId, avatarBase64) {
  const key = `avatars/${userId}/${randomUUID()}.webp`;
  await objectStorage.put(key, await renderAvatar(avatarBase64), 'image/webp');
  return key;
}

async function renderAvatar(avatarBase64) {
  try {
    const image = await decodeImage(Buffer.from(avatarBase64, 'base64'));
    return await image.resize(AVATAR_SIZE_PX, AVATAR_SIZE_PX).webp().toBuffer();
  } catch (error) {
    const message = `avatarBase64 is not a readable image: ${error.message}`;
    throw createRefusal('invalid-argument', 'avatar-unreadable', message);
  }
}

async function replaceAvatarKey({ db, objectStorage }, userId, avatarKey) {
  const userRef = db.doc(`users/${userId}`);
  const previousKey = await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(userRef);
    transaction.update(userRef, { avatarKey });
    return snapshot.get('avatarKey');
  });
  if (previousKey) await objectStorage.remove(previousKey);
}
