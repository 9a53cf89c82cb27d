import { SIGNED_URL_TTL_SECONDS } from '../../common/limits.js';
import { SECOND_MS } from '../../common/time.js';

/**
 * Signs a key that the caller is already known to have access to.
 * @returns {Promise<?{ key: string, url: string, expiresAt: number }>} Null when `key` is absent.
 */
export async function createMediaLink({ objectStorage, clock }, key) {
  if (!key) return null;
  const expiresAt = clock.now() + SIGNED_URL_TTL_SECONDS * SECOND_MS;
  return { key, url: await objectStorage.signUrl(key), expiresAt };
}
