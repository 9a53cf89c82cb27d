import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getAdapters } from '../adapters/registry';
import { AppError } from '../utils/AppError';
import { callFunction } from './callFunction';

const getAuth = () => getAdapters().firebase.auth;

/** Reports the signed-in user's id, or null. Returns the unsubscribe function. */
export function listenToAuthState(onChange) {
  return onAuthStateChanged(getAuth(), (user) => onChange(user?.uid ?? null));
}

export function getSignInChannels() {
  return callFunction('getSignInChannels');
}

export function requestSignInCode({ channel, destination, country }) {
  return callFunction('requestSignInCode', { channel, destination, country });
}

export async function signInWithCode({ channel, destination, code }) {
  const { customToken } = await callFunction('verifySignInCode', { channel, destination, code });
  try {
    await signInWithCustomToken(getAuth(), customToken);
  } catch (error) {
    throw new AppError('unreachable', `signInWithCustomToken failed: ${error.code}`);
  }
}

export function signOutUser() {
  return signOut(getAuth());
}
