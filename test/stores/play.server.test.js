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

const verify = (productId) =>
  callAs(viewer, 'verifyPurchase', { store: 'play', productId, storeTxnId: purchaseToken });

function notify(notification) {
  const json = JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...notification });
  const message = { data: Buffer.from(json).toString('base64'), messageId: '136969346945' };
  return postNotification('playNotifications', { message });
}

function markRefunded(orderId, token = purchaseToken) {
  play.resourcesByPath[`orders/${orderId}`] = { orderId, purchaseToken: token, state: 'REFUNDED' };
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

    await verify('loves_100');

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
    expect(play.postedPaths).toEqual([acknowledgementPath]);
  });

  test('without an orderId is credited once across a notification and a report', async () => {
    await buyPack({ orderId: undefined });

    await notify({ oneTimeProductNotification: { notificationType: 1, purchaseToken } });
    await verify('loves_100');

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('whose acknowledgement fails is granted, and acknowledged by a retry', async () => {
    await buyPack();
    play.isAcknowledgementFailing = true;
    expect(await verify('loves_100')).toEqual({ status: 'granted' });
    play.isAcknowledgementFailing = false;

    clock.advance(MINUTE_MS);
    await fixtures.runSchedule('reconcilePurchases');

    expect(play.postedPaths).toEqual([acknowledgementPath]);
  });

  test('that is PENDING grants nothing', async () => {
    await buyPack({ purchaseStateContext: { purchaseState: 'PENDING' } });

    expect(await verify('loves_100')).toEqual({ status: 'pending' });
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

    expect(await getRefusalReason(verify('loves_100'))).toBe(reason);
    expect(play.postedPaths).toEqual([]);
  });

  test('with an unknown token is refused', async () => {
    expect(await getRefusalReason(verify('loves_100'))).toBe('purchase-not-found');
  });

  test('voided during an outage loses its credits after it', async () => {
    await buyPack();
    await verify('loves_100');
    markRefunded(ORDER_ID);
    outage.status = 503;
    await notify({ voidedPurchaseNotification: { purchaseToken, productType: 2 } });
    outage.status = null;

    clock.advance(MINUTE_MS);
    await fixtures.runSchedule('reconcilePurchases');

    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });

  test('is not looked up for a notification about another package', async () => {
    await buyPack();

    await notify({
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
    await verify(productId);
  });

  const notifyOfChange = () => notify({ subscriptionNotification: { purchaseToken } });
  const notifyOfVoid = (orderId) =>
    notify({ voidedPurchaseNotification: { purchaseToken, orderId, productType: 1 } });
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

    await notifyOfChange();

    expect(await getSubscription()).toMatchObject(expected);
  });

  test('earns once per renewal order', async () => {
    resource.lineItems[0].latestSuccessfulOrderId = `${ORDER_ID}..0`;

    await notifyOfChange();
    await notifyOfChange();

    expect(await getEarnedCents()).toBe(592);
  });

  test('ends when its current order is refunded, though Play still calls it active', async () => {
    markRefunded(ORDER_ID);

    await notifyOfVoid(ORDER_ID);

    expect(await getSubscription()).toMatchObject({ state: 'expired', isRecoverable: true });
    expect(await getEarnedCents()).toBe(0);
  });

  test('stays active and loses one earning when an earlier order is refunded', async () => {
    resource.lineItems[0].latestSuccessfulOrderId = `${ORDER_ID}..0`;
    await notifyOfChange();
    markRefunded(ORDER_ID);

    await notifyOfVoid(ORDER_ID);

    expect(await getSubscription()).toMatchObject({ state: 'active' });
    expect(await getEarnedCents()).toBe(296);
  });

  test('loses the earning of an earlier order whose refund was never notified', async () => {
    resource.lineItems[0].latestSuccessfulOrderId = `${ORDER_ID}..0`;
    await notifyOfChange();
    markRefunded(ORDER_ID);
    clock.advance(2 * DAY_MS);

    await fixtures.runSchedule('reconcileRefunds');

    expect(await getEarnedCents()).toBe(296);
  });

  test('ignores a voided order of another purchase', async () => {
    markRefunded('GPA.0000', 'another-token');

    await notifyOfVoid('GPA.0000');

    expect(await fixtures.listDocuments('purchases')).toHaveLength(1);
  });
});
