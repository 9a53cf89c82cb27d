import { updateDoc } from 'firebase/firestore';
import { callFunction } from './callFunction';
import { assertOnline, getDocumentRef } from './firestore';

export function getProfile({ userId, handle }) {
  return callFunction('getProfile', userId ? { userId } : { handle });
}

export function listProfilePosts(userId, tab, cursor) {
  return callFunction('listProfilePosts', { userId, tab, cursor });
}

export async function updateProfile(userId, { displayName, bio, interests }) {
  assertOnline();
  await updateDoc(getDocumentRef(`users/${userId}`), { displayName, bio, interests });
}

/** Replaces the avatar with a picked photo, or removes it for null. Resolves with its key, or null. */
export async function replaceAvatar(photo) {
  if (!photo) return callFunction('removeAvatar');
  return (await callFunction('setAvatar', { avatarBase64: photo.base64 })).avatarKey;
}
