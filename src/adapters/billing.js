import { AppError } from '../utils/AppError';

/**
 * @typedef {object} StoreTransaction
 * @property {'app_store' | 'play'} store
 * @property {string} productId
 * @property {string} storeTxnId An App Store transaction id or a Play purchase token.
 * @property {?string} intentId The `appAccountToken` or `obfuscatedProfileId` it was bought with.
 * @property {boolean} isFinished
 *
 * @typedef {object} Billing
 * @property {(ids: string[]) => Promise<{ id: string, localizedPrice: string }[]>} getProducts
 * @property {(id: string, options: { intentId: string }) => Promise<StoreTransaction>} purchase
 *   Rejects with the reason `purchase-cancelled`, `purchase-declined` or `purchase-pending`.
 * @property {() => Promise<StoreTransaction[]>} getTransactions Lists, without a prompt, unfinished
 *   transactions and subscriptions that hold their product, including those in billing retry.
 * @property {() => Promise<StoreTransaction[]>} restore Synchronizes with the store account, which
 *   may prompt for a password, and returns the same list.
 * @property {(transaction: StoreTransaction) => Promise<void>} finishTransaction Finishes or consumes it.
 * @property {(listener: () => void) => () => void} onRenewalEvent Reports that transactions changed
 *   outside a `purchase` call. Returns the unsubscribe function.
 */

async function rejectAsUnavailable() {
  throw new AppError('billing-unavailable', 'this build has no store billing library');
}

/** @type {Billing} The app takes no billing library, so a production build cannot sell. */
export const billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  finishTransaction: rejectAsUnavailable,
  getTransactions: async () => [],
  onRenewalEvent: () => () => {},
};
