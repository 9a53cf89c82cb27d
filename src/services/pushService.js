import { getAdapters } from '../adapters/registry';
import { callFunction } from './callFunction';

let registeredToken = null;

export async function registerPushDevice() {
  try {
    const device = await getAdapters().push.register();
    if (!device) return;
    registeredToken = device.token;
    await callFunction('registerPushDevice', device);
  } catch {
    // Push is optional: the Notifications tab works without it, and the next connection retries.
  }
}

/**
 * Stops this device's pushes. Call it before sign-out. It never rejects, because either half is
 * enough and sign-out must work offline.
 */
export async function unregisterPushDevice() {
  const token = registeredToken;
  registeredToken = null;
  await Promise.allSettled([
    token && callFunction('unregisterPushDevice', { token }),
    getAdapters().push.unregister(),
  ]);
}
