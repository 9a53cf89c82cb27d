import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { hasEntitlement } from '../../../common/entitlement.js';
import { DAY_MS } from '../../../common/time.js';
import { applyStorePurchase } from '../applyStorePurchase.js';
import { eventHandlers } from '../index.js';
import { checkWithStore } from '../storeCheckService.js';

let viewer, creator, transaction;
beforeEach(async () => {
  viewer = await fixtures.createUser();
  creator = await fixtures.createUser({ subPriceCents: 499 });
  transaction = await fixtures.buySubscription(viewer, creator.id);
});

const applyAction = (action, options) => fixtures.applyStoreAction(transaction, action, options);
const getSubscription = () => fixtures.getDocument(`subscriptions/${viewer.id}_${creator.id}`);
const getSubscriberCount = async () =>
  (await fixtures.getDocument(`users/${creator.id}`)).subscriberCount;

async function hasAccess() {
  const ids = { viewerId: viewer.id, creatorId: creator.id };
  return hasEntitlement({ ...ids, subscription: await getSubscription(), now: clock.now() });
}

async function listEarnedCents() {
  const earnings = await fixtures.listDocuments('earnings');
  return earnings.map(({ amountCents }) => amountCents).sort((first, second) => second - first);
}

/** Delivers a store notification and leaves the events that it causes undispatched. */
function deliverActionNotification(action) {
  const reference = backend.fakeStore.applyAction(transaction.storeTxnId, action);
  return checkWithStore(backend.context, reference);
}

async function listNotices() {
  const events = await fixtures.listDocuments('localEvents');
  return events.filter(({ name }) => name === 'noticeRequested').map(({ payload }) => payload);
}

async function markDeleted(user) {
  await fixtures.updateDocument(`privateUserData/${user.id}`, { deletedAt: new Date(clock.now()) });
  await eventHandlers.accountDeleted(backend.context, { userId: user.id });
}

test('a renewal after a price change earns at the original price', async () => {
  await fixtures.call(creator, 'setSubscriptionPrice', { priceCents: 999 });

  await applyAction('renew');

  expect(await listEarnedCents()).toEqual([296, 296]);
  expect(await getSubscription()).toMatchObject({ priceCents: 499, state: 'active' });
});

test('a failed renewal keeps access for 16 days of grace', async () => {
  await applyAction('failRenewal');
  expect(await getSubscription()).toMatchObject({ state: 'grace' });

  clock.advance(16 * DAY_MS - 1);
  expect(await hasAccess()).toBe(true);
  clock.advance(1);
  expect(await hasAccess()).toBe(false);
});

test('a failed renewal notifies the subscriber once', async () => {
  await deliverActionNotification('failRenewal');
  await callAs(viewer, 'verifyPurchase', transaction);

  expect(await listNotices()).toMatchObject([{ recipientId: viewer.id, type: 'billing' }]);
});

test('a payment recovered after expiry restores access and the subscriber count', async () => {
  await applyAction('hold');
  expect(await getSubscriberCount()).toBe(0);

  await applyAction('renew');

  expect(await hasAccess()).toBe(true);
  expect(await getSubscriberCount()).toBe(1);
});

test('a cancelled subscription stays usable until its period ends', async () => {
  await applyAction('cancel');
  clock.advance(29 * DAY_MS);
  expect(await hasAccess()).toBe(true);

  clock.advance(DAY_MS);
  await fixtures.runSchedule('reconcilePurchases');

  expect(await getSubscription()).toMatchObject({ state: 'expired' });
  expect(await getSubscriberCount()).toBe(0);
});

test('a refund ends access and negates the stored earning after a rate change', async () => {
  await fixtures.updateDocument('config/public', { creatorShareBasisPoints: 5000 });

  await applyAction('refund');

  expect(await hasAccess()).toBe(false);
  expect(await listEarnedCents()).toEqual([296, -296]);
});

test('a partial refund and then a full one take back the earning exactly once', async () => {
  await applyAction('refundHalf');

  await applyAction('refund');

  expect(await listEarnedCents()).toEqual([296, -148, -148]);
});

test('the scheduled job records renewals whose notifications never came', async () => {
  clock.advance(61 * DAY_MS);

  await fixtures.runSchedule('reconcilePurchases');

  expect(await hasAccess()).toBe(true);
  expect(await listEarnedCents()).toEqual([296, 296, 296]);
});

test('an ended subscription is no longer checked', async () => {
  await applyAction('expire');

  expect(await fixtures.listDocuments('storeChecks')).toEqual([]);
});

test('an older answer from the store does not overwrite a newer one', async () => {
  const olderAnswer = backend.fakeStore.getPurchase(transaction.storeTxnId);
  await applyAction('cancel');

  await applyStorePurchase(backend.context, 'app_store', { ...olderAnswer, observedAt: 0 });

  expect(await getSubscription()).toMatchObject({ state: 'cancelled' });
});

test('a late refund of an old subscription leaves the new one active', async () => {
  await applyAction('expire');
  await fixtures.buySubscription(viewer, creator.id);

  await applyAction('refund');

  expect(await hasAccess()).toBe(true);
  expect(await getSubscriberCount()).toBe(1);
});

describe('after a block', () => {
  const setHiddenUserIds = (user, hiddenUserIds) =>
    fixtures.updateDocument(`privateUserData/${user.id}`, { hiddenUserIds });

  beforeEach(async () => {
    await setHiddenUserIds(creator, [viewer.id]);
    await setHiddenUserIds(viewer, [creator.id]);
    const payload = { blockerId: creator.id, blockedId: viewer.id };
    await eventHandlers.userBlocked(backend.context, payload);
    await eventHandlers.userBlocked(backend.context, payload);
  });

  test('access ends and the subscriber is told once how to cancel', async () => {
    expect(await listNotices()).toMatchObject([
      { recipientId: viewer.id, body: expect.stringContaining('cancel “Subscription 1”') },
    ]);
    expect(await hasAccess()).toBe(false);
    expect(await getSubscriberCount()).toBe(0);
  });

  test('a renewal is recorded, earns nothing and reminds the subscriber', async () => {
    await deliverActionNotification('renew');

    expect(await listNotices()).toHaveLength(2);
    expect(await fixtures.listDocuments('purchases')).toHaveLength(2);
    expect(await listEarnedCents()).toEqual([296]);
    expect(await hasAccess()).toBe(false);
  });

  test('the list keeps the subscription and hides its creator', async () => {
    expect((await callAs(viewer, 'listSubscriptions')).items).toMatchObject([{ creator: null }]);
  });

  test('a restore returns the paid access once the block is lifted', async () => {
    await setHiddenUserIds(creator, []);
    await setHiddenUserIds(viewer, []);

    await callAs(viewer, 'verifyPurchase', transaction);

    expect(await hasAccess()).toBe(true);
    expect(await getSubscriberCount()).toBe(1);
  });
});

describe('after an account deletion', () => {
  test('the subscribers of a creator are told to cancel', async () => {
    await markDeleted(creator);

    expect(await listNotices()).toMatchObject([{ recipientId: viewer.id }]);
    expect(await hasAccess()).toBe(false);
  });

  test('a deleted subscriber is no longer counted and their renewal earns nothing', async () => {
    await markDeleted(viewer);

    await applyAction('renew');

    expect(await getSubscriberCount()).toBe(0);
    expect(await listEarnedCents()).toEqual([296]);
  });
});
