import { parseProductId } from '../../common/storeProducts.js';

const SUBSCRIPTIONS_TARGET = { route: 'Subscriptions', params: {} };

export function addBillingNotice({ events }, writer, recipientId, notice) {
  events.add(writer, 'noticeRequested', { recipientId, type: 'billing', ...notice });
}

export function describePackRefund(credits) {
  return {
    title: 'Your love pack was refunded',
    body: `${credits.toLocaleString('en-US')} loves were taken out of your wallet.`,
    target: { route: 'Wallet', params: {} },
  };
}

export function describePackRefundReversal(credits) {
  return {
    title: 'The store cancelled your refund',
    body: `${credits.toLocaleString('en-US')} loves are back in your wallet.`,
    target: { route: 'Wallet', params: {} },
  };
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
    body: `Your access has ended. ${describeCancellation(parseProductId(storeProductId))}`,
    target: SUBSCRIPTIONS_TARGET,
  };
}

export function describeRevokedRenewal(product) {
  return {
    title: 'You’re still paying for a subscription you can’t use',
    body: `${describeCancellation(product)} You can ask the store for a refund.`,
    target: SUBSCRIPTIONS_TARGET,
  };
}

function describeCancellation({ slot }) {
  return `To stop being charged, cancel “Subscription ${slot}” in your store’s subscription settings.`;
}
