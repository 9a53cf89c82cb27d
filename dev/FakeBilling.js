import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatCents } from '../functions/common/price';
import { parseProductId } from '../functions/common/storeProducts';
import { AppError } from '../src/utils/AppError';

const STORE_ACCOUNT_STORAGE_KEY = 'dev/storeAccountId';
const SLOW_RESPONSE_MS = 6000;
const REASONS_BY_OUTCOME = {
  cancel: 'purchase-cancelled',
  refusal: 'purchase-declined',
  pending: 'purchase-pending',
};

/** Implements `Billing` against the fake store, which decides each purchase's outcome. */
export function createFakeBilling({ devApiUrl }) {
  const listeners = new Set();
  // A store account belongs to the phone, so it outlasts restarts and Fondly sign-outs.
  const storeAccountIdPromise = loadStoreAccountId();

  async function requestStore(path, body) {
    const request = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(`${devApiUrl}/store${path}`, request).catch((error) => {
      throw new AppError('unreachable', `fake store request ${path} failed: ${error.message}`);
    });
    if (!response.ok) throw new Error(`fake store answered ${path} with ${response.status}`);
    return response.json();
  }

  async function requestTransactions(body) {
    return requestStore(`/accounts/${await storeAccountIdPromise}/transactions`, body);
  }

  return {
    getProducts: async (ids) =>
      ids.map((id) => ({ id, localizedPrice: formatCents(parseProductId(id).priceCents) })),
    getTransactions: () => requestTransactions(),
    restore: () => requestTransactions(),
    finishTransaction: ({ storeTxnId }) => requestStore(`/purchases/${storeTxnId}/finish`, {}),

    async purchase(productId, { intentId }) {
      const { outcome, transaction } = await requestTransactions({ productId, intentId });
      const reason = REASONS_BY_OUTCOME[outcome];
      if (reason) throw new AppError(reason, `purchase of ${productId} ended with ${outcome}`);
      if (outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      // Stands for the app being killed after the payment: the caller never learns of it.
      if (outcome === 'interrupted') await new Promise(() => {});
      return transaction;
    },

    onRenewalEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** For the dev panel, after it changes an order in the fake store. */
    emitRenewalEvent() {
      for (const listener of listeners) listener();
    },
  };
}

async function loadStoreAccountId() {
  const storedId = await AsyncStorage.getItem(STORE_ACCOUNT_STORAGE_KEY);
  const storeAccountId = storedId ?? Math.random().toString(36).slice(2);
  await AsyncStorage.setItem(STORE_ACCOUNT_STORAGE_KEY, storeAccountId);
  return storeAccountId;
}
