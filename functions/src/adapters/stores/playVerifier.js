import { createPlayClient } from './playClient.js';

const VOIDED_SUBSCRIPTION_TYPE = 1;
const UNACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_PENDING';

export function createPlayVerifier(options) {
  const { packageName, clock } = options;
  const client = createPlayClient(options);

  /** Resolves with null unless the order belongs to `purchaseToken`. */
  async function getOrder(orderId, purchaseToken) {
    const order = orderId && (await client.get(`orders/${encodeURIComponent(orderId)}`));
    return order?.purchaseToken === purchaseToken ? order : null;
  }

  async function getPack({ storeTxnId: token }) {
    const resource = await client.get(`purchases/productsv2/tokens/${encodeURIComponent(token)}`);
    if (!resource) return null;

    const { purchaseState } = resource.purchaseStateContext;
    const [{ productId, productOfferDetails }] = resource.productLineItem;
    const { quantity = 1, refundableQuantity } = productOfferDetails ?? {};
    const refundedFraction = Math.max(
      getRefundedFraction(await getOrder(resource.orderId, token)),
      // Covers a refund of some of the units. The order covers a refund of all of them.
      refundableQuantity ? 1 - refundableQuantity / quantity : 0,
    );
    // CANCELLED also describes a pending payment that was abandoned, which is not a charge.
    const wasPaid =
      purchaseState === 'PURCHASED' || resource.purchaseCompletionTime || refundedFraction > 0;
    // A promo purchase has no order, so the token identifies the charge.
    const charge = {
      id: token,
      intentId: resource.obfuscatedExternalProfileId ?? null,
      productId,
      quantity,
      refundedFraction: purchaseState === 'CANCELLED' ? 1 : refundedFraction,
    };
    return {
      isPending: purchaseState === 'PENDING',
      isSandbox: Boolean(resource.testPurchaseContext),
      needsAcknowledgement: resource.acknowledgementState === UNACKNOWLEDGED,
      charges: wasPaid ? [charge] : [],
      subscription: null,
    };
  }

  async function getSubscription(reference) {
    const { storeTxnId: token, orderId: voidedOrderId } = reference;
    const path = `purchases/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
    const resource = await client.get(path);
    if (!resource) return reference.intentId ? getExpiredSubscription(reference) : null;

    const [{ productId, expiryTime, latestSuccessfulOrderId: latestOrderId }] = resource.lineItems;
    // A subscription restarted in the Play Store carries the identifiers of the expired one.
    const identifiers =
      resource.externalAccountIdentifiers ??
      resource.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    const toCharge = async (id) => ({
      id,
      intentId: identifiers?.obfuscatedExternalProfileId ?? null,
      productId,
      quantity: 1,
      refundedFraction: getRefundedFraction(await getOrder(id, token)),
    });
    const orderIds = new Set([voidedOrderId, latestOrderId].filter(Boolean));
    const charges = await Promise.all([...orderIds].map(toCharge));
    return {
      isPending: resource.subscriptionState === 'SUBSCRIPTION_STATE_PENDING',
      isSandbox: Boolean(resource.testPurchase),
      needsAcknowledgement: resource.acknowledgementState === UNACKNOWLEDGED,
      // `voidedOrderId` comes from a notification, so it counts only once Play confirms the refund.
      charges: charges.filter(
        ({ id, refundedFraction }) => id === latestOrderId || refundedFraction > 0,
      ),
      subscription: toSubscription(resource.subscriptionState, Date.parse(expiryTime)),
    };
  }

  /** A token stops resolving 60 days after its subscription expires. Its orders still do. */
  async function getExpiredSubscription({ storeTxnId: token, orderId, intentId }) {
    const order = await getOrder(orderId, token);
    if (!order) return null;

    const [{ productId, subscriptionDetails }] = order.lineItems;
    const refundedFraction = getRefundedFraction(order);
    const periodEnd = Date.parse(subscriptionDetails.servicePeriodEndTime);
    return {
      isPending: false,
      isSandbox: false,
      charges: [{ id: orderId, intentId, productId, quantity: 1, refundedFraction }],
      subscription: toSubscription('SUBSCRIPTION_STATE_EXPIRED', periodEnd),
    };
  }

  return {
    async getPurchase(reference) {
      const observedAt = clock.now();
      const getResource = reference.kind === 'subscription' ? getSubscription : getPack;
      const purchase = await getResource(reference);
      return purchase && { ...purchase, storeTxnId: reference.storeTxnId, observedAt };
    },

    async acknowledge({ needsAcknowledgement, subscription, storeTxnId, charges }) {
      if (!needsAcknowledgement) return;
      const collection = subscription ? 'subscriptions' : 'products';
      const token = encodeURIComponent(storeTxnId);
      await client.post(
        `purchases/${collection}/${charges[0].productId}/tokens/${token}:acknowledge`,
      );
    },

    /** @param body A Pub/Sub push message that holds a real-time developer notification. */
    parseNotification({ message }) {
      const notification = JSON.parse(Buffer.from(message.data, 'base64').toString());
      return notification.packageName === packageName ? toReference(notification) : null;
    },
  };
}

/** A purchase does not show the amounts of its refunds, so they are read from its order. */
function getRefundedFraction(order) {
  if (order?.state === 'REFUNDED') return 1;
  const refundedAmount = (order?.orderHistory?.partialRefundEvents ?? [])
    .filter(({ state }) => state === 'PROCESSED_SUCCESSFULLY')
    .reduce((sum, { refundDetails }) => sum + toAmount(refundDetails.total), 0);
  return refundedAmount && Math.min(refundedAmount / toAmount(order.total), 1);
}

/** Converts Google's `Money`, which omits a zero field and holds `units` as a string. */
function toAmount({ units = 0, nanos = 0 }) {
  return Number(units) + nanos / 1e9;
}

function toReference(notification) {
  const { subscriptionNotification: subscription, voidedPurchaseNotification: voided } =
    notification;
  const source = subscription ?? voided ?? notification.oneTimeProductNotification;
  if (!source) return null;

  const reference = { store: 'play', storeTxnId: source.purchaseToken };
  if (voided?.productType === VOIDED_SUBSCRIPTION_TYPE) {
    return { ...reference, kind: 'subscription', orderId: voided.orderId };
  }
  return { ...reference, kind: subscription ? 'subscription' : 'love_pack' };
}

function toSubscription(subscriptionState, expiry) {
  const ended = { state: 'expired', periodEnd: expiry, graceEnd: null, isRecoverable: false };
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return { ...ended, state: 'active' };
    case 'SUBSCRIPTION_STATE_CANCELED':
      return { ...ended, state: 'cancelled' };
    // Play moves `expiryTime` to the end of the grace period.
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return { ...ended, state: 'grace', graceEnd: expiry };
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
      return { ...ended, isRecoverable: true };
    default:
      return ended;
  }
}
