import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapters } from '../adapters/registry';
import { callFunction } from './callFunction';

// Kept outside the account's storage, because a token that is still valid outlives an offline sign-out.
const TOKEN_STORAGE_KEY = 'fondly:pushToken';

export async function registerPushDevice() {
  try {
    const device = await getAdapters().push.register();
    if (!device) return;
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, device.token);
    await callFunction('registerPushDevice', device);
  } catch {
    // Push is optional: the Notifications tab works without it, and the next connection retries.
  }
}

/**
 * Stops this device's pushes. Call it before sign-out. Either request is enough, and both may fail,
 * because sign-out must work offline.
 */
export async function unregisterPushDevice() {
  const token = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
  if (!token) return;
  await Promise.allSettled([callFunction('unregisterPushDevice', { token }), revokePushToken()]);
}

/** Silences and invalidates the registered token, if there is one. It needs no account. */
export async function revokePushToken() {
  try {
    if (!(await AsyncStorage.getItem(TOKEN_STORAGE_KEY))) return;
    await getAdapters().push.unregister();
    await AsyncStorage.removeItem(TOKEN_STORAGE_KEY);
  } catch {
    // Android is offline. The token stays stored, so `usePushTokenRevocation` repeats this call.
  }
}
