import { createHash, timingSafeEqual } from 'node:crypto';
import { requireVariable } from './environment.js';
import { createAppStoreVerifier } from './stores/appStoreVerifier.js';
import { createPlayVerifier } from './stores/playVerifier.js';

/**
 * @typedef {object} PurchaseReference
 * @property {'app_store' | 'play'} store
 * @property {'love_pack' | 'subscription'} kind
 * @property {string} storeTxnId An App Store transaction id or a Play purchase token.
 * @property {string} [orderId] A Play order that may have been refunded.
 * @property {string} [intentId] The intent that `orderId` was recorded with. Never from a request.
 *
 * @typedef {object} StorePurchase One pack, or one subscription with its payments.
 * @property {string} storeTxnId The id that stays the same across renewals and restores.
 * @property {boolean} isPending The store has not been paid yet.
 * @property {boolean} isSandbox
 * @property {number} observedAt When the store was asked; orders two answers about one purchase.
 * @property {{ id: string, intentId: ?string, productId: string, quantity: number,
 *   refundedFraction: number }[]} charges Oldest first. `refundedFraction` is from 0 to 1.
 * @property {?{ state: 'active' | 'grace' | 'cancelled' | 'expired', periodEnd: number,
 *   graceEnd: ?number, isRecoverable: boolean }} subscription
 */

export const STORE_SECRET_NAMES = [
  'APP_STORE_PRIVATE_KEY',
  'PLAY_PRIVATE_KEY',
  'STORE_NOTIFICATION_TOKEN',
];

const STORE_URLS = {
  appStore: 'https://api.storekit.apple.com',
  appStoreSandbox: 'https://api.storekit-sandbox.apple.com',
  play: 'https://androidpublisher.googleapis.com',
  playToken: 'https://oauth2.googleapis.com/token',
};

/** Implements `StoreVerifier` over the App Store Server API and the Play Developer API. */
export function createStoreVerifier(env, clock, urls = STORE_URLS) {
  const notificationTokenHash = hashToken(requireVariable(env, 'STORE_NOTIFICATION_TOKEN'));
  const verifiers = {
    app_store: createAppStoreVerifier({
      bundleId: requireVariable(env, 'APP_STORE_BUNDLE_ID'),
      issuerId: requireVariable(env, 'APP_STORE_ISSUER_ID'),
      keyId: requireVariable(env, 'APP_STORE_KEY_ID'),
      privateKey: requireVariable(env, 'APP_STORE_PRIVATE_KEY'),
      productionUrl: urls.appStore,
      sandboxUrl: urls.appStoreSandbox,
      clock,
    }),
    play: createPlayVerifier({
      packageName: requireVariable(env, 'PLAY_PACKAGE_NAME'),
      clientEmail: requireVariable(env, 'PLAY_CLIENT_EMAIL'),
      privateKey: requireVariable(env, 'PLAY_PRIVATE_KEY'),
      apiUrl: urls.play,
      tokenUrl: urls.playToken,
      clock,
    }),
  };

  return {
    /** Resolves with a StorePurchase, or null when this app has none. Rejects during an outage. */
    getPurchase: (reference) => verifiers[reference.store].getPurchase(reference),
    acknowledge: (reference, purchase) => verifiers[reference.store].acknowledge(purchase),
    /** Returns the PurchaseReference that a notification names, or null. Throws on a malformed body. */
    parseNotification: (store, body) => verifiers[store].parseNotification(body),
    isNotificationToken: (token) =>
      typeof token === 'string' && timingSafeEqual(hashToken(token), notificationTokenHash),
  };
}

function hashToken(token) {
  return createHash('sha256').update(token).digest();
}
