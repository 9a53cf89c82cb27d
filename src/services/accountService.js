import { launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_AVATAR_BYTES } from '../../functions/common/limits';
import { AppError } from '../utils/AppError';
import { callFunction } from './callFunction';
import { listenToDocument } from './firestore';

export function listenToOwnProfile(userId, observer) {
  return listenToDocument(`users/${userId}`, observer);
}

export function listenToAccount(userId, observer) {
  return listenToDocument(`privateUserData/${userId}`, observer);
}

export function listenToWallet(userId, observer) {
  return listenToDocument(`loveWallets/${userId}`, observer);
}

export function checkHandle(handle) {
  return callFunction('checkHandle', { handle });
}

/** Sign-in cannot start until Welcome's age declaration and terms are accepted. */
export function createProfile(profile) {
  return callFunction('createProfile', { ...profile, isAdult: true, hasAcceptedTerms: true });
}

/** Resolves with the chosen photo as `{ uri, base64 }`, or null when the user cancels. */
export async function pickAvatar() {
  const { canceled, assets } = await launchImageLibraryAsync({
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.7,
    base64: true,
  });
  if (canceled) return null;

  const [{ uri, base64 }] = assets;
  const sizeBytes = (base64.length * 3) / 4;
  if (sizeBytes > MAX_AVATAR_BYTES) {
    throw new AppError('avatar-too-large', `sizeBytes ${sizeBytes} exceeds ${MAX_AVATAR_BYTES}`);
  }
  return { uri, base64 };
}
