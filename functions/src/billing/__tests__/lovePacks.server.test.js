import { randomUUID } from 'node:crypto';
import { callAs, clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { DAY_MS, HOUR_MS } from '../../../common/time.js';

const verifyPurchase = (user, transaction) => callAs(user, 'verifyPurchase', transaction);
const allowSandbox = (user) =>
  fixtures.updateDocument('config/billing', { sandboxUserIds: [user.id] });

let viewer;
beforeEach(async () => {
  viewer = await fixtures.createUser();
});

test('a verified pack adds its credits and is listed with its price', async () => {
  await fixtures.buyLovePack(viewer, 500);

  expect(await fixtures.getCredits(viewer.id)).toBe(500);
  expect((await callAs(viewer, 'listPurchases')).items).toMatchObject([
    { kind: 'love_pack', credits: 500, amountCents: 999, refundedAt: null },
  ]);
});

test('one pack transaction delivered three times at once is credited once', async () => {
  const transaction = await fixtures.payForLovePack(viewer, 100);

  const results = await Promise.all([1, 2, 3].map(() => verifyPurchase(viewer, transaction)));

  expect(results).toEqual(Array(3).fill({ status: 'granted' }));
  expect(await fixtures.getCredits(viewer.id)).toBe(100);
});

test('a forged transaction id grants nothing', async () => {
  const forged = { store: 'app_store', productId: 'loves_2000', storeTxnId: randomUUID() };

  expect(await getRefusalReason(verifyPurchase(viewer, forged))).toBe('purchase-not-found');
  expect(await fixtures.getCredits(viewer.id)).toBe(0);
});

test('the store, not the report, decides which pack was bought', async () => {
  const transaction = await fixtures.payForLovePack(viewer, 100);

  await verifyPurchase(viewer, { ...transaction, productId: 'loves_2000' });

  expect(await fixtures.getCredits(viewer.id)).toBe(100);
});

test('reporting the transaction of another account credits its buyer only', async () => {
  const transaction = await fixtures.payForLovePack(viewer, 100);
  const other = await fixtures.createUser();

  expect(await getRefusalReason(verifyPurchase(other, transaction))).toBe('purchase-other-account');
  expect(await fixtures.getCredits(other.id)).toBe(0);
  expect(await fixtures.getCredits(viewer.id)).toBe(100);
});

test('a refunded pack whose credits were spent leaves a negative balance', async () => {
  const transaction = await fixtures.buyLovePack(viewer, 100);
  const post = await fixtures.createPublishedPost();
  await callAs(viewer, 'lovePost', { postId: post.id });

  await fixtures.applyStoreAction(transaction, 'refund');

  expect(await fixtures.getCredits(viewer.id)).toBe(-1);
  expect(await fixtures.listDocuments('earnings')).toMatchObject([{ amountCents: 1 }]);
});

test('the scheduled job finds a refund whose notification never came', async () => {
  const transaction = await fixtures.buyLovePack(viewer, 100);
  await fixtures.applyStoreAction(transaction, 'refund', { isNotified: false });
  clock.advance(2 * DAY_MS);

  await fixtures.runSchedule('reconcileRefunds');

  expect(await fixtures.getCredits(viewer.id)).toBe(0);
});

test('a pack refunded before its report adds no credits', async () => {
  const transaction = await fixtures.payForLovePack(viewer, 100);
  await fixtures.applyStoreAction(transaction, 'refund');

  expect(await verifyPurchase(viewer, transaction)).toEqual({ status: 'ended' });
  expect(await fixtures.getCredits(viewer.id)).toBe(0);
});

test('a pending payment is credited only after its approval', async () => {
  await fixtures.setNextPurchaseOutcome(viewer.id, 'pending');
  const transaction = await fixtures.payForLovePack(viewer, 100);
  expect(await verifyPurchase(viewer, transaction)).toEqual({ status: 'pending' });
  expect(await fixtures.getCredits(viewer.id)).toBe(0);

  await fixtures.applyStoreAction(transaction, 'approve');

  expect(await fixtures.getCredits(viewer.id)).toBe(100);
});

test('a purchase reported during a store outage is credited by a later retry', async () => {
  await fixtures.setNextPurchaseOutcome(viewer.id, 'outage');
  const transaction = await fixtures.payForLovePack(viewer, 100);
  expect(await verifyPurchase(viewer, transaction)).toEqual({ status: 'unverified' });
  clock.advance(HOUR_MS);
  await fixtures.runSchedule('reconcilePurchases');
  await fixtures.applyStoreAction(transaction, 'endOutage', { isNotified: false });

  clock.advance(HOUR_MS);
  await fixtures.runSchedule('reconcilePurchases');

  expect(await fixtures.getCredits(viewer.id)).toBe(100);
  expect(await fixtures.listDocuments('storeChecks')).toEqual([]);
});

test('a sandbox purchase from an account off the allowlist grants nothing', async () => {
  const transaction = await fixtures.payForLovePack(viewer, 100, { isSandbox: true });

  expect(await getRefusalReason(verifyPurchase(viewer, transaction))).toBe('sandbox-not-allowed');
  expect(await fixtures.getCredits(viewer.id)).toBe(0);
});

test('an allowlisted account generates no payable earnings', async () => {
  await allowSandbox(viewer);
  const post = await fixtures.createPublishedPost();

  await fixtures.buyLovePack(viewer, 100, { isSandbox: true });
  await callAs(viewer, 'lovePost', { postId: post.id });
  await fixtures.buySubscription(viewer, post.authorId, { isSandbox: true });

  expect(await fixtures.listDocuments('earnings')).toMatchObject([
    { source: 'love', isPayable: false },
    { source: 'subscription', isPayable: false },
  ]);
});

test('sent loves are listed with their creator', async () => {
  await fixtures.buyLovePack(viewer, 100);
  const post = await fixtures.createPublishedPost();
  await callAs(viewer, 'lovePost', { postId: post.id });

  expect((await callAs(viewer, 'listSentLoves')).items).toMatchObject([
    { postId: post.id, count: 1, creator: { id: post.authorId } },
  ]);
});

describe('monthly spending limit', () => {
  const setLimit = (monthlyLimitCents) =>
    fixtures.updateDocument(`users/${viewer.id}/preferences/spending`, { monthlyLimitCents });
  const getSpentCents = async (utcOffsetMinutes = 0) =>
    (await callAs(viewer, 'getSpending', { utcOffsetMinutes })).spentCents;

  test('allows a pack that reaches the limit and refuses the next', async () => {
    await setLimit(199);
    await fixtures.buyLovePack(viewer, 100);

    const reason = await getRefusalReason(fixtures.payForLovePack(viewer, 100));

    expect(reason).toBe('spending-limit-reached');
  });

  test('credits a pack that was paid for before the limit was set', async () => {
    const transaction = await fixtures.payForLovePack(viewer, 500);
    await setLimit(0);

    await verifyPurchase(viewer, transaction);

    expect(await fixtures.getCredits(viewer.id)).toBe(500);
  });

  test('counts neither subscriptions nor refunded packs', async () => {
    await fixtures.buySubscription(viewer, (await fixtures.createUser({ subPriceCents: 499 })).id);
    await fixtures.applyStoreAction(await fixtures.buyLovePack(viewer, 500), 'refund');
    await fixtures.buyLovePack(viewer, 100);

    expect(await getSpentCents()).toBe(199);
  });

  test('counts the unrefunded part of a pack', async () => {
    await fixtures.applyStoreAction(await fixtures.buyLovePack(viewer, 500), 'refundHalf');

    expect(await getSpentCents()).toBe(499);
  });

  test('starts each month at midnight in the time zone of the caller', async () => {
    clock.setTime(Date.UTC(2027, 0, 31, 23));
    await fixtures.buyLovePack(viewer, 100);
    clock.advance(DAY_MS);

    expect(await getSpentCents(0)).toBe(0);
    expect(await getSpentCents(120)).toBe(199);
  });
});
