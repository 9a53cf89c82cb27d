import { formatCents } from '../format';

export const billingMessages = {
  'billing-unavailable': 'Purchases aren’t available in this version of Fondly.',
  'purchase-declined':
    'The store declined the payment, and you weren’t charged. Check your payment method and try again.',
  'purchase-not-found':
    'The store couldn’t confirm this purchase. If you were charged, contact support.',
  'product-mismatch':
    'The store sold a different item than you chose. Ask the store for a refund, then try again.',
  'sandbox-not-allowed': 'Test purchases don’t work on this account.',
  'purchase-other-account':
    'Some purchases on this phone belong to another Fondly account. Sign in to it to use them.',
  'already-subscribed': 'You already have this subscription.',
  'payment-overdue': 'Update your payment method in the store to continue this subscription.',
  'price-changed': 'The price has just changed. Check the new price before you subscribe.',
  'own-subscription': 'You can already see all of your own posts.',
  'subscription-unavailable': 'This creator isn’t offering a subscription right now.',
  'no-free-slot': ({ slotCount }) =>
    `Your store account can hold ${slotCount} Fondly subscriptions at once. You can add another when one has ended.`,
  'spending-limit-reached': ({ spentCents, monthlyLimitCents }) =>
    `You’ve spent ${formatCents(spentCents)} of your ${formatCents(monthlyLimitCents)} monthly limit, and this pack would go over it.`,
};
