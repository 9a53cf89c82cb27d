import dayjs from 'dayjs';
import { getAdapters } from '../adapters/registry';
import { isTransientError } from '../utils/isTransientError';
import { callFunction } from './callFunction';

const STATUSES_BY_REASON = { 'purchase-cancelled': 'cancelled', 'purchase-pending': 'pending' };

/** Resolves with the store's localized price of each product, by product id. */
export async function getStorePrices(productIds) {
  const products = await getAdapters().billing.getProducts(productIds);
  return Object.fromEntries(products.map(({ id, localizedPrice }) => [id, localizedPrice]));
}

export function buyLovePack(productId) {
  return runPurchase({ kind: 'love_pack', productId, utcOffsetMinutes: dayjs().utcOffset() });
}

/** @param {{ creatorId: string, priceCents: number, sourcePostId?: string }} offer */
export async function buySubscription(offer) {
  const transactions = await getAdapters().billing.getTransactions();
  return runPurchase({
    kind: 'subscription',
    ...offer,
    ownedProductIds: transactions.map(({ productId }) => productId),
    unfinishedIntentIds: transactions
      .filter(({ isFinished, intentId }) => !isFinished && intentId)
      .map(({ intentId }) => intentId),
  });
}

/** Completes the purchases that a restart, an outage or a pending approval interrupted. */
export async function completeUnfinishedPurchases() {
  const transactions = await getAdapters().billing.getTransactions();
  return verifyTransactions(transactions.filter(({ isFinished }) => !isFinished));
}

export async function restorePurchases() {
  return verifyTransactions(await getAdapters().billing.restore());
}

/** @returns {Promise<'granted' | 'ended' | 'cancelled' | 'pending' | 'unverified'>} */
async function runPurchase(intentInput) {
  try {
    const { intentId, productId } = await callFunction('createPurchaseIntent', intentInput);
    return await verifyTransaction(await getAdapters().billing.purchase(productId, { intentId }));
  } catch (error) {
    if (STATUSES_BY_REASON[error.reason]) return STATUSES_BY_REASON[error.reason];
    throw error;
  }
}

/** Resolves with each transaction's `status` or `error`, so that one refusal does not hide the rest. */
async function verifyTransactions(transactions) {
  const results = await Promise.allSettled(transactions.map(verifyTransaction));
  return results.map(({ value, reason }) => ({ status: value, error: reason }));
}

/** The store redelivers a transaction until it is finished, so it is finished only once recorded. */
async function verifyTransaction(transaction) {
  const { store, productId, storeTxnId, isFinished } = transaction;
  try {
    const { status } = await callFunction('verifyPurchase', { store, productId, storeTxnId });
    const isRecorded = status === 'granted' || status === 'ended';
    if (isRecorded && !isFinished) await getAdapters().billing.finishTransaction(transaction);
    return status;
  } catch (error) {
    // The payment has been taken, and an error would invite a second one.
    if (!isFinished && isTransientError(error)) return 'unverified';
    throw error;
  }
}
