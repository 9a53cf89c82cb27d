import { DAY_MS, MINUTE_MS } from '../../functions/common/time.js';
import { callAs, clock, fixtures, getRefusalReason } from '../support/backend.js';
import { BUNDLE_ID, signPayload } from './mockAppStore.js';
import {
  appStore,
  createPackIntent,
  createSubscriptionIntent,
  outage,
  postNotification,
} from './mockStores.js';

let viewer;
beforeEach(async () => {
  viewer = await fixtures.createUser();
});

function addTransaction({ intentId, productId }, fields) {
  const index = appStore.transactions.length;
  const transaction = {
    transactionId: `200000${index}`,
    originalTransactionId: '2000000',
    bundleId: BUNDLE_ID,
    environment: 'Production',
    type: 'Consumable',
    productId,
    appAccountToken: intentId,
    quantity: 1,
    purchaseDate: clock.now() + index,
    ...fields,
  };
  appStore.transactions.push(transaction);
  return transaction;
}

function addPeriod(intent, fields) {
  return addTransaction(intent, {
    type: 'Auto-Renewable Subscription',
    webOrderLineItemId: `300000${appStore.transactions.length}`,
    expiresDate: clock.now() + 30 * DAY_MS,
    ...fields,
  });
}

const verifyTransaction = ({ productId, transactionId }) =>
  callAs(viewer, 'verifyPurchase', { store: 'app_store', productId, storeTxnId: transactionId });

async function sendNotification(transaction, token) {
  const data = { bundleId: BUNDLE_ID, signedTransactionInfo: await signPayload(transaction) };
  const signedPayload = await signPayload({ notificationType: 'DID_RENEW', data });
  return postNotification('appStoreNotifications', { signedPayload }, token);
}

function sendRefundNotification(transaction, isRefunded) {
  clock.advance(MINUTE_MS);
  transaction.revocationDate = isRefunded ? clock.now() : undefined;
  return sendNotification(transaction);
}

function revokePartially(transaction, revocationPercentage) {
  const revocation = { revocationDate: clock.now(), revocationType: 'REFUND_PRORATED' };
  return Object.assign(transaction, revocation, { revocationPercentage });
}

describe('a pack', () => {
  const buyPack = async (fields) => addTransaction(await createPackIntent(viewer), fields);

  test('is credited once for each unit of its quantity', async () => {
    await verifyTransaction(await buyPack({ quantity: 2 }));

    expect(await fixtures.getCredits(viewer.id)).toBe(200);
  });

  test.each([
    ['of another app', { bundleId: 'com.example.other' }, 'purchase-not-found'],
    ['without an intent', { appAccountToken: undefined }, 'purchase-not-found'],
    ['of another product', { productId: 'loves_2000' }, 'product-mismatch'],
    ['from the sandbox', { environment: 'Sandbox' }, 'sandbox-not-allowed'],
  ])('%s grants nothing', async (_description, fields, expectedReason) => {
    expect(await getRefusalReason(verifyTransaction(await buyPack(fields)))).toBe(expectedReason);
    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });

  test('that neither environment knows is refused', async () => {
    const report = verifyTransaction({ productId: 'loves_100', transactionId: '999' });

    expect(await getRefusalReason(report)).toBe('purchase-not-found');
  });

  test.each([401, 429, 500])('reported while the API answers %i is retried', async (status) => {
    outage.status = status;
    expect(await verifyTransaction(await buyPack())).toEqual({ status: 'unverified' });
    outage.status = null;

    clock.advance(MINUTE_MS);
    await fixtures.runSchedule('reconcilePurchases');

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('is not refunded by a notification that the API does not confirm', async () => {
    const transaction = await buyPack();
    await verifyTransaction(transaction);

    await sendNotification({ ...transaction, revocationDate: clock.now() });

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('regains its credits once when its refund is reversed', async () => {
    const transaction = await buyPack();
    await sendRefundNotification(transaction, true);

    await sendRefundNotification(transaction, false);
    await sendRefundNotification(transaction, false);

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('loses its credits when the API reports a revocationDate', async () => {
    const transaction = await buyPack();
    await verifyTransaction(transaction);
    transaction.revocationDate = clock.now();

    expect(await sendNotification(transaction)).toBe(200);
    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });

  test('loses the revocationPercentage of its credits once', async () => {
    const transaction = await buyPack({ quantity: 3 });
    await verifyTransaction(transaction);
    revokePartially(transaction, 33_333);

    await sendNotification(transaction);
    await sendNotification(transaction);

    expect(await fixtures.getCredits(viewer.id)).toBe(200);
  });

  test('regains only the refunded credits when a prorated refund is reversed', async () => {
    const transaction = await buyPack();
    await sendNotification(revokePartially(transaction, 40_000));

    await sendRefundNotification(transaction, false);

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('from the sandbox is credited to a tester before the first release', async () => {
    appStore.isReleased = false;
    await fixtures.updateDocument('config/billing', { sandboxUserIds: [viewer.id] });

    await verifyTransaction(await buyPack({ environment: 'Sandbox' }));

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('stays unverified while only the production API answers 401', async () => {
    appStore.isReleased = false;

    expect(await verifyTransaction(await buyPack())).toEqual({ status: 'unverified' });
  });

  test('is not looked up for a notification with the wrong token', async () => {
    expect(await sendNotification(await buyPack(), 'wrong-token')).toBe(401);
    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });
});

describe('a subscription', () => {
  let creator, intent, firstPeriod;
  beforeEach(async () => {
    creator = await fixtures.createUser({ subPriceCents: 499 });
    intent = await createSubscriptionIntent(viewer, creator);
    firstPeriod = addPeriod(intent);
    await verifyTransaction(firstPeriod);
  });

  const getSubscription = ({ id }) => fixtures.getDocument(`subscriptions/${viewer.id}_${id}`);

  test.each([
    [1, { autoRenewStatus: 1 }, { state: 'active' }],
    [1, { autoRenewStatus: 0 }, { state: 'cancelled' }],
    [4, { gracePeriodExpiresDate: 2e12 }, { state: 'grace', graceEnd: 2e12 }],
    [3, {}, { state: 'expired', isRecoverable: true }],
    [2, {}, { state: 'expired', isRecoverable: false }],
    [5, {}, { state: 'expired', isRecoverable: false }],
  ])('with status %i and renewal info %j becomes %j', async (status, renewalInfo, expected) => {
    Object.assign(appStore, { status, renewalInfo });

    await sendNotification(firstPeriod);

    expect(await getSubscription(creator)).toMatchObject(expected);
  });

  test('earns once per period when a restore changes the transaction id', async () => {
    await sendNotification(addPeriod(intent));

    await verifyTransaction(addPeriod(intent, { webOrderLineItemId: '3000001' }));

    expect(await fixtures.listDocuments('earnings')).toHaveLength(2);
  });

  test('stays active when an earlier period is refunded', async () => {
    await sendNotification(addPeriod(intent));
    firstPeriod.revocationDate = clock.now();

    await sendNotification(firstPeriod);

    expect(await getSubscription(creator)).toMatchObject({ state: 'active' });
    expect(await fixtures.listDocuments('earnings')).toHaveLength(3);
  });

  test('books the revocationPercentage of each amount of a prorated refund', async () => {
    await sendNotification(revokePartially(firstPeriod, 40_000));

    expect(await fixtures.listDocuments('earnings')).toContainEqual(
      expect.objectContaining({
        grossCents: -200,
        storeFeeCents: -60,
        platformFeeCents: -21,
        amountCents: -119,
      }),
    );
  });

  test('books each refund and each reversal of one period', async () => {
    for (const isRefunded of [true, false, true, false])
      await sendRefundNotification(firstPeriod, isRefunded);

    expect(await fixtures.getBalance(creator.id)).toBe(296);
    expect(await fixtures.listDocuments('earnings')).toHaveLength(5);
  });

  test('whose slot and originalTransactionId are reused pays each creator once', async () => {
    const secondCreator = await fixtures.createUser({ subPriceCents: 499 });

    await verifyTransaction(addPeriod(await createSubscriptionIntent(viewer, secondCreator)));

    const earnings = await fixtures.listDocuments('earnings');
    expect(earnings.map(({ creatorId }) => creatorId).sort()).toEqual(
      [creator.id, secondCreator.id].sort(),
    );
    expect(await getSubscription(creator)).toMatchObject({ state: 'expired' });
    expect(await getSubscription(secondCreator)).toMatchObject({ state: 'active' });
  });
});

test('a malformed notification is answered with 400', async () => {
  expect(await postNotification('appStoreNotifications', { signedPayload: 'text' })).toBe(400);
});

test('a TEST notification is answered with 200', async () => {
  const payload = { notificationType: 'TEST', data: { bundleId: BUNDLE_ID } };
  const body = { signedPayload: await signPayload(payload) };

  expect(await postNotification('appStoreNotifications', body)).toBe(200);
});
