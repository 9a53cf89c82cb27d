import { DAY_MS, MINUTE_MS } from '../../functions/common/time.js';
import { callAs, clock, fixtures, getRefusalReason } from '../support/backend.js';
import { PACKAGE_NAME } from './mockPlay.js';
import {
  createPackIntent,
  createSubscriptionIntent,
  outage,
  play,
  postNotification,
} from './mockStores.js';

const purchaseToken = 'opaque-token.AO-J1Oz_x';
const ORDER_ID = 'GPA.3345-1234-5678-90123';

let viewer;
beforeEach(async () => {
  viewer = await fixtures.createUser();
});

const verifyProduct = (productId) =>
  callAs(viewer, 'verifyPurchase', { store: 'play', productId, storeTxnId: purchaseToken });

function sendNotification(notification) {
  const json = JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification });
  const message = { data: Buffer.from(json).toString('base64'), messageId: '136969346945' };
  return postNotification('playNotifications', { message });
}

function markRefunded(orderId, token = purchaseToken) {
  play.resourcesByPath[`orders/${orderId}`] = { orderId, purchaseToken: token, state: 'REFUNDED' };
}

/** Stores an order of 10 euros with one refund event for each `[units, state]`. */
function markPartiallyRefunded(orderId, refunds) {
  const partialRefundEvents = refunds.map(([units, state = 'PROCESSED_SUCCESSFULLY']) => ({
    state,
    refundDetails: { total: { currencyCode: 'EUR', units } },
  }));
  play.resourcesByPath[`orders/${orderId}`] = {
    purchaseToken,
    state: 'PARTIALLY_REFUNDED',
    total: { currencyCode: 'EUR', units: '10' },
    orderHistory: { partialRefundEvents },
  };
}

describe('a pack', () => {
  async function buyPack(fields) {
    const { intentId, productId } = await createPackIntent(viewer);
    play.resourcesByPath[`purchases/productsv2/tokens/${purchaseToken}`] = {
      productLineItem: [{ productId, productOfferDetails: { quantity: 1 } }],
      purchaseStateContext: { purchaseState: 'PURCHASED' },
      orderId: ORDER_ID,
      obfuscatedExternalProfileId: intentId,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      ...fields,
    };
  }
  const acknowledgementPath = `purchases/products/loves_100/tokens/${purchaseToken}:acknowledge`;

  test('is credited and then acknowledged', async () => {
    await buyPack();

    await verifyProduct('loves_100');

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
    expect(play.postedPaths).toEqual([acknowledgementPath]);
  });

  test('without an orderId is credited once across a notification and a report', async () => {
    await buyPack({ orderId: undefined });

    await sendNotification({ oneTimeProductNotification: { notificationType: 1, purchaseToken } });
    await verifyProduct('loves_100');

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('whose acknowledgement fails is granted, and acknowledged by a retry', async () => {
    await buyPack();
    play.isAcknowledgementFailing = true;
    expect(await verifyProduct('loves_100')).toEqual({ status: 'granted' });
    play.isAcknowledgementFailing = false;

    clock.advance(MINUTE_MS);
    await fixtures.runSchedule('reconcilePurchases');

    expect(play.postedPaths).toEqual([acknowledgementPath]);
  });

  test('that is PENDING grants nothing', async () => {
    await buyPack({ purchaseStateContext: { purchaseState: 'PENDING' } });

    expect(await verifyProduct('loves_100')).toEqual({ status: 'pending' });
    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });

  test.each([
    ['abandoned', { purchaseStateContext: { purchaseState: 'CANCELLED' } }, 'purchase-not-found'],
    [
      'bought with a test card',
      { testPurchaseContext: { fopType: 'TEST' } },
      'sandbox-not-allowed',
    ],
  ])('that was %s is neither granted nor acknowledged', async (_description, fields, reason) => {
    await buyPack(fields);

    expect(await getRefusalReason(verifyProduct('loves_100'))).toBe(reason);
    expect(play.postedPaths).toEqual([]);
  });

  test('with an unknown token is refused', async () => {
    expect(await getRefusalReason(verifyProduct('loves_100'))).toBe('purchase-not-found');
  });

  test('voided during an outage loses its credits after it', async () => {
    await buyPack();
    await verifyProduct('loves_100');
    markRefunded(ORDER_ID);
    outage.status = 503;
    await sendNotification({ voidedPurchaseNotification: { purchaseToken, productType: 2 } });
    outage.status = null;

    clock.advance(MINUTE_MS);
    await fixtures.runSchedule('reconcilePurchases');

    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });

  test('loses the credits of the units that are no longer refundable', async () => {
    const productOfferDetails = { quantity: 3, refundableQuantity: 2 };
    await buyPack({ productLineItem: [{ productId: 'loves_100', productOfferDetails }] });

    await sendNotification({
      voidedPurchaseNotification: { purchaseToken, productType: 2, refundType: 2 },
    });

    expect(await fixtures.getCredits(viewer.id)).toBe(200);
  });

  test('loses the share of its credits that processed partial refunds sum to', async () => {
    await buyPack();
    await verifyProduct('loves_100');
    markPartiallyRefunded(ORDER_ID, [['1'], ['2'], ['4', 'PENDING']]);
    clock.advance(2 * DAY_MS);

    await fixtures.runSchedule('reconcileRefunds');

    expect(await fixtures.getCredits(viewer.id)).toBe(70);
  });

  test('is not looked up for a notification about another package', async () => {
    await buyPack();

    await sendNotification({
      packageName: 'com.example.other',
      oneTimeProductNotification: { purchaseToken },
    });

    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });
});

describe('a subscription', () => {
  let creator, resource;
  beforeEach(async () => {
    creator = await fixtures.createUser({ subPriceCents: 499 });
    const { intentId, productId } = await createSubscriptionIntent(viewer, creator);
    const expiryTime = new Date(clock.now() + 30 * DAY_MS).toISOString();
    resource = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [{ productId, expiryTime, latestSuccessfulOrderId: ORDER_ID }],
      externalAccountIdentifiers: { obfuscatedExternalProfileId: intentId },
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
    play.resourcesByPath[`purchases/subscriptionsv2/tokens/${purchaseToken}`] = resource;
    await verifyProduct(productId);
  });

  const sendChangeNotification = () =>
    sendNotification({ subscriptionNotification: { purchaseToken } });
  const sendVoidNotification = (orderId) =>
    sendNotification({ voidedPurchaseNotification: { purchaseToken, orderId, productType: 1 } });
  const getSubscription = () => fixtures.getDocument(`subscriptions/${viewer.id}_${creator.id}`);
  const getEarnedCents = async () =>
    (await fixtures.listDocuments('earnings')).reduce((sum, item) => sum + item.amountCents, 0);

  test('is acknowledged', () => {
    expect(play.postedPaths).toEqual([
      `purchases/subscriptions/subscription_1_499/tokens/${purchaseToken}:acknowledge`,
    ]);
  });

  test.each([
    ['CANCELED', { state: 'cancelled' }],
    ['IN_GRACE_PERIOD', { state: 'grace', graceEnd: expect.any(Number) }],
    ['ON_HOLD', { state: 'expired', isRecoverable: true }],
    ['PAUSED', { state: 'expired', isRecoverable: true }],
    ['EXPIRED', { state: 'expired', isRecoverable: false }],
  ])('that is %s is stored in the matching state', async (stateName, expected) => {
    resource.subscriptionState = `SUBSCRIPTION_STATE_${stateName}`;

    await sendChangeNotification();

    expect(await getSubscription()).toMatchObject(expected);
  });

  test('earns once per renewal order', async () => {
    resource.lineItems[0].latestSuccessfulOrderId = `${ORDER_ID}..0`;

    await sendChangeNotification();
    await sendChangeNotification();

    expect(await getEarnedCents()).toBe(592);
  });

  test('ends when its current order is refunded, though Play still calls it active', async () => {
    markRefunded(ORDER_ID);

    await sendVoidNotification(ORDER_ID);

    expect(await getSubscription()).toMatchObject({ state: 'expired', isRecoverable: true });
    expect(await getEarnedCents()).toBe(0);
  });

  test('stays active and loses one earning when an earlier order is refunded', async () => {
    resource.lineItems[0].latestSuccessfulOrderId = `${ORDER_ID}..0`;
    await sendChangeNotification();
    markRefunded(ORDER_ID);

    await sendVoidNotification(ORDER_ID);

    expect(await getSubscription()).toMatchObject({ state: 'active' });
    expect(await getEarnedCents()).toBe(296);
  });

  test('loses the earning of an earlier order whose refund was never notified', async () => {
    resource.lineItems[0].latestSuccessfulOrderId = `${ORDER_ID}..0`;
    await sendChangeNotification();
    markRefunded(ORDER_ID);
    clock.advance(2 * DAY_MS);

    await fixtures.runSchedule('reconcileRefunds');

    expect(await getEarnedCents()).toBe(296);
  });

  test('stays active and loses part of its earning once after a partial refund', async () => {
    markPartiallyRefunded(ORDER_ID, [['5']]);

    await sendChangeNotification();
    await sendChangeNotification();

    expect(await getSubscription()).toMatchObject({ state: 'active' });
    expect(await getEarnedCents()).toBe(148);
  });

  test('loses the earning of an order that is refunded after its token has expired', async () => {
    const subscriptionDetails = { servicePeriodEndTime: resource.lineItems[0].expiryTime };
    const lineItems = [{ productId: 'subscription_1_499', subscriptionDetails }];
    play.resourcesByPath = {
      [`orders/${ORDER_ID}`]: { purchaseToken, state: 'REFUNDED', lineItems },
    };
    clock.advance(100 * DAY_MS);

    await fixtures.runSchedule('reconcileRefunds');

    expect(await getEarnedCents()).toBe(0);
  });

  test('ignores a voided order of another purchase', async () => {
    markRefunded('GPA.0000', 'another-token');

    await sendVoidNotification('GPA.0000');

    expect(await fixtures.listDocuments('purchases')).toHaveLength(1);
  });
});
