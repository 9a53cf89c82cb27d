import { parseProductId } from '../../common/storeProducts.js';
import { createRefusal } from '../core/refusal.js';
import { checkWithStore } from './storeCheckService.js';

/**
 * Handles the app's report of a transaction, which is only a hint to ask the store.
 * @returns {Promise<{ status: 'granted' | 'ended' | 'pending' | 'unverified' }>} `pending` awaits
 *   payment and `unverified` awaits the end of a store outage; the server retries both.
 */
export async function verifyPurchase(context, caller, { store, productId, storeTxnId }) {
  const product = parseProductId(productId);
  if (!product) {
    throw createRefusal('not-found', 'purchase-not-found', `productId ${productId} is not sold`);
  }

  const reference = { store, kind: product.kind, storeTxnId };
  const { status, reason, userId } = await checkWithStore(context, reference);
  if (status === 'rejected') {
    const message = `storeTxnId ${storeTxnId} was rejected: ${reason}`;
    throw createRefusal('failed-precondition', reason, message);
  }
  if (userId && userId !== caller.id) {
    const message = `storeTxnId ${storeTxnId} belongs to another user`;
    throw createRefusal('permission-denied', 'purchase-other-account', message);
  }
  return { status };
}
