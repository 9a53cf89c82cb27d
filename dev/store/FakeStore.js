import { randomUUID } from 'node:crypto';
import { parseProductId } from '../../functions/common/storeProducts.js';
import { advanceSubscription, createCharge, ORDER_ACTIONS } from './orderLifecycle.js';

const FAKE_STORE_NAME = 'app_store';

/**
 * The store behind `FakeBilling` and the dev `StoreVerifier`. An order is one pack, or one
 * subscription with all of its charges. It belongs to a store account, which stands for a phone.
 */
export function createFakeStore({ clock }) {
  const orders = new Map();
  const nextOutcomesByUserId = new Map();

  function getOrder(storeTxnId) {
    const order = orders.get(storeTxnId);
    if (order?.subscription) advanceSubscription(order, clock.now());
    return order;
  }

  function listOrders(predicate) {
    return [...orders.values()].filter(predicate).map(({ storeTxnId }) => getOrder(storeTxnId));
  }

  /** Like a real store, lists unfinished orders and subscriptions that still hold their product. */
  function listTransactions(storeAccountId) {
    const holdsProduct = ({ subscription }) =>
      subscription && (subscription.state !== 'expired' || subscription.isRecoverable);
    return listOrders((order) => order.storeAccountId === storeAccountId)
      .filter((order) => !order.isFinished || holdsProduct(order))
      .map(toTransaction);
  }

  return {
    listOrders,
    listTransactions,

    setNextOutcome(userId, outcome) {
      nextOutcomesByUserId.set(userId, outcome);
    },

    /** Returns `{ outcome, transaction }`. There is no transaction when nothing was ordered. */
    purchase({ storeAccountId, userId, productId, intentId, isSandbox = false }) {
      const outcome = nextOutcomesByUserId.get(userId) ?? 'success';
      nextOutcomesByUserId.delete(userId);
      if (outcome === 'cancel' || outcome === 'refusal') return { outcome };

      const { kind } = parseProductId(productId);
      const isOwned = listTransactions(storeAccountId).some((item) => item.productId === productId);
      if (kind === 'subscription' && isOwned) return { outcome: 'refusal' };

      const order = {
        storeTxnId: randomUUID(),
        storeAccountId,
        userId,
        kind,
        productId,
        intentId,
        isSandbox,
        isUnreachable: outcome === 'outage',
        isFinished: false,
        charges: [],
        subscription: null,
      };
      if (outcome !== 'pending') createCharge(order, clock.now());
      orders.set(order.storeTxnId, order);
      return { outcome, transaction: toTransaction(order) };
    },

    finish(storeTxnId) {
      getOrder(storeTxnId).isFinished = true;
    },

    /** Applies one of `ORDER_ACTIONS`, and returns the reference that a notification would carry. */
    applyAction(storeTxnId, action) {
      const order = getOrder(storeTxnId);
      ORDER_ACTIONS[action](order, clock.now());
      return { store: FAKE_STORE_NAME, kind: order.kind, storeTxnId };
    },

    /** Answers as `StoreVerifier.getPurchase` does. */
    getPurchase(storeTxnId) {
      const order = getOrder(storeTxnId);
      if (!order) return null;
      if (order.isUnreachable) throw new Error(`simulated store outage for order ${storeTxnId}`);
      const { isSandbox, charges, subscription } = order;
      const isPending = charges.length === 0;
      // Real time, because the dev clock can move backwards.
      return { storeTxnId, isSandbox, isPending, charges, subscription, observedAt: Date.now() };
    },
  };
}

function toTransaction({ storeTxnId, productId, intentId, isFinished }) {
  return { store: FAKE_STORE_NAME, storeTxnId, productId, intentId, isFinished };
}
