import { getStoreListingName } from '../../common/storeProducts.js';

const SUBSCRIPTIONS_TARGET = { route: 'Subscriptions', params: {} };

export function addBillingNotice({ events }, writer, recipientId, notice) {
  events.add(writer, 'noticeRequested', { recipientId, type: 'billing', ...notice });
}

/** @param {number} creditDelta Positive when the store has reversed a refund. */
export function describePackRefund(creditDelta) {
  const count = Math.abs(creditDelta);
  const loves = `${count.toLocaleString('en-US')} ${count === 1 ? 'love' : 'loves'}`;
  const text =
    creditDelta < 0
      ? { title: 'You got a refund for a love pack', body: `We took ${loves} out of your wallet.` }
      : { title: 'The store cancelled your refund', body: `We put ${loves} back in your wallet.` };
  return { ...text, target: { route: 'Wallet', params: {} } };
}

export function describeFailedRenewal({ state }) {
  const consequence = state === 'grace' ? 'keep your access' : 'get your access back';
  return {
    title: 'A subscription couldn’t renew',
    body: `Update your payment method in the store to ${consequence}.`,
    target: SUBSCRIPTIONS_TARGET,
  };
}

// The next two name the store's product and not the creator, whom a block or deletion has hidden.
export function describeRevocation({ storeProductId }) {
  return {
    title: 'A subscription is no longer available',
    body: `Your access has ended. ${describeCancellation(storeProductId)}`,
    target: SUBSCRIPTIONS_TARGET,
  };
}

export function describeRevokedRenewal(productId) {
  return {
    title: 'You’re still paying for a subscription you can’t use',
    body: `${describeCancellation(productId)} You can ask the store for a refund.`,
    target: SUBSCRIPTIONS_TARGET,
  };
}

function describeCancellation(productId) {
  return `To stop being charged, cancel “${getStoreListingName(productId)}” in your store’s subscription settings.`;
}
