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

const verify = ({ productId, transactionId }) =>
  callAs(viewer, 'verifyPurchase', { store: 'app_store', productId, storeTxnId: transactionId });

async function notify(transaction, token) {
  const data = { bundleId: BUNDLE_ID, signedTransactionInfo: await signPayload(transaction) };
  const signedPayload = await signPayload({ notificationType: 'DID_RENEW', data });
  return postNotification('appStoreNotifications', { signedPayload }, token);
}

function notifyOfRefund(transaction, isRefunded) {
  clock.advance(MINUTE_MS);
  transaction.revocationDate = isRefunded ? clock.now() : undefined;
  return notify(transaction);
}

describe('a pack', () => {
  const buyPack = async (fields) => addTransaction(await createPackIntent(viewer), fields);

  test('is credited once for each unit of its quantity', async () => {
    await verify(await buyPack({ quantity: 2 }));

    expect(await fixtures.getCredits(viewer.id)).toBe(200);
  });

  test.each([
    ['of another app', { bundleId: 'com.example.other' }, 'purchase-not-found'],
    ['without an intent', { appAccountToken: undefined }, 'purchase-not-found'],
    ['of another product', { productId: 'loves_2000' }, 'product-mismatch'],
    ['from the sandbox', { environment: 'Sandbox' }, 'sandbox-not-allowed'],
  ])('%s grants nothing', async (_description, fields, expectedReason) => {
    expect(await getRefusalReason(verify(await buyPack(fields)))).toBe(expectedReason);
    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });

  test('that neither environment knows is refused', async () => {
    const report = verify({ productId: 'loves_100', transactionId: '999' });

    expect(await getRefusalReason(report)).toBe('purchase-not-found');
  });

  test.each([401, 429, 500])('reported while the API answers %i is retried', async (status) => {
    outage.status = status;
    expect(await verify(await buyPack())).toEqual({ status: 'unverified' });
    outage.status = null;

    clock.advance(MINUTE_MS);
    await fixtures.runSchedule('reconcilePurchases');

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('is not refunded by a notification that the API does not confirm', async () => {
    const transaction = await buyPack();
    await verify(transaction);

    await notify({ ...transaction, revocationDate: clock.now() });

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('regains its credits once when its refund is reversed', async () => {
    const transaction = await buyPack();
    await notifyOfRefund(transaction, true);

    await notifyOfRefund(transaction, false);
    await notifyOfRefund(transaction, false);

    expect(await fixtures.getCredits(viewer.id)).toBe(100);
  });

  test('loses its credits when the API reports a revocationDate', async () => {
    const transaction = await buyPack();
    await verify(transaction);
    transaction.revocationDate = clock.now();

    expect(await notify(transaction)).toBe(200);
    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });

  test('is not looked up for a notification with the wrong token', async () => {
    expect(await notify(await buyPack(), 'wrong-token')).toBe(401);
    expect(await fixtures.getCredits(viewer.id)).toBe(0);
  });
});

describe('a subscription', () => {
  let creator, intent, firstPeriod;
  beforeEach(async () => {
    creator = await fixtures.createUser({ subPriceCents: 499 });
    intent = await createSubscriptionIntent(viewer, creator);
    firstPeriod = addPeriod(intent);
    await verify(firstPeriod);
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

    await notify(firstPeriod);

    expect(await getSubscription(creator)).toMatchObject(expected);
  });

  test('earns once per period when a restore changes the transaction id', async () => {
    await notify(addPeriod(intent));

    await verify(addPeriod(intent, { webOrderLineItemId: '3000001' }));

    expect(await fixtures.listDocuments('earnings')).toHaveLength(2);
  });

  test('stays active when an earlier period is refunded', async () => {
    await notify(addPeriod(intent));
    firstPeriod.revocationDate = clock.now();

    await notify(firstPeriod);

    expect(await getSubscription(creator)).toMatchObject({ state: 'active' });
    expect(await fixtures.listDocuments('earnings')).toHaveLength(3);
  });

  test('books each refund and each reversal of one period', async () => {
    for (const isRefunded of [true, false, true, false])
      await notifyOfRefund(firstPeriod, isRefunded);

    expect(await fixtures.getBalance(creator.id)).toBe(296);
    expect(await fixtures.listDocuments('earnings')).toHaveLength(5);
  });

  test('whose slot and originalTransactionId are reused pays each creator once', async () => {
    const secondCreator = await fixtures.createUser({ subPriceCents: 499 });

    await verify(addPeriod(await createSubscriptionIntent(viewer, secondCreator)));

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
