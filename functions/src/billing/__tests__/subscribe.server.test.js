import { backend, callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

let viewer, creator;
beforeEach(async () => {
  viewer = await fixtures.createUser();
  creator = await fixtures.createUser({ subPriceCents: 499 });
});

const createIntent = (input) =>
  callAs(viewer, 'createPurchaseIntent', {
    kind: 'subscription',
    creatorId: creator.id,
    priceCents: 499,
    ownedProductIds: [],
    unfinishedIntentIds: [],
    ...input,
  });
const createExclusivePost = () =>
  fixtures.createPublishedPost({ author: creator, access: 'exclusive' });

test('a subscription unlocks the exclusive posts of its creator', async () => {
  const post = await createExclusivePost();

  await fixtures.buySubscription(viewer, creator.id);

  expect(await callAs(viewer, 'getPost', { postId: post.id })).toMatchObject({ isLocked: false });
});

test('a subscription earns the creator their share and counts as a subscriber', async () => {
  await fixtures.buySubscription(viewer, creator.id);

  expect(await fixtures.listDocuments('earnings')).toMatchObject([
    { creatorId: creator.id, source: 'subscription', grossCents: 499, amountCents: 296 },
  ]);
  expect(await fixtures.getDocument(`users/${creator.id}`)).toMatchObject({ subscriberCount: 1 });
});

test('a repeated report announces the subscription once', async () => {
  const transaction = await fixtures.payForSubscription(viewer, creator.id);

  await callAs(viewer, 'verifyPurchase', transaction);
  await callAs(viewer, 'verifyPurchase', transaction);

  const events = await fixtures.listDocuments('localEvents');
  expect(events.filter(({ name }) => name === 'subscriptionStarted')).toMatchObject([
    { payload: { subscriberId: viewer.id, creatorId: creator.id } },
  ]);
});

test('two creators at $4.99 take two slots and give two subscriptions', async () => {
  const secondCreator = await fixtures.createUser({ subPriceCents: 499 });

  await fixtures.buySubscription(viewer, creator.id);
  await fixtures.buySubscription(viewer, secondCreator.id);

  const { items } = await callAs(viewer, 'listSubscriptions');
  expect(Object.fromEntries(items.map((item) => [item.storeProductId, item.creator.id]))).toEqual({
    subscription_1_499: creator.id,
    subscription_2_499: secondCreator.id,
  });
});

test('a subscription restored by another account stays with its subscriber', async () => {
  const transaction = await fixtures.buySubscription(viewer, creator.id);
  const other = await fixtures.createUser();

  const reason = await getRefusalReason(callAs(other, 'verifyPurchase', transaction));

  expect(reason).toBe('purchase-other-account');
  expect(await fixtures.listDocuments('subscriptions')).toMatchObject([
    { subscriberId: viewer.id },
  ]);
});

test('paying for a cheaper product than the intent names grants nothing', async () => {
  const { intentId } = await createIntent();
  const productId = 'subscription_1_99';
  const order = { storeAccountId: viewer.id, productId, intentId };
  const { store, storeTxnId } = backend.fakeStore.purchase(order).transaction;

  const report = callAs(viewer, 'verifyPurchase', { store, productId, storeTxnId });

  expect(await getRefusalReason(report)).toBe('product-mismatch');
  expect(await fixtures.listDocuments('subscriptions')).toEqual([]);
});

test('the post that a subscription started from is stored on it and on its earning', async () => {
  const post = await createExclusivePost();

  await fixtures.buySubscription(viewer, creator.id, { sourcePostId: post.id });

  expect(await fixtures.listDocuments('subscriptions')).toMatchObject([{ sourcePostId: post.id }]);
  expect(await fixtures.listDocuments('earnings')).toMatchObject([{ postId: post.id }]);
});

test('a source post of another creator is dropped', async () => {
  const post = await fixtures.createPublishedPost();

  await fixtures.buySubscription(viewer, creator.id, { sourcePostId: post.id });

  expect(await fixtures.listDocuments('earnings')).toMatchObject([{ postId: null }]);
});

test('the offer counts exclusive posts by kind', async () => {
  await createExclusivePost();
  await fixtures.createPublishedPost({ author: creator });

  expect(await callAs(viewer, 'getSubscriptionOffer', { creatorId: creator.id })).toMatchObject({
    creator: { subPriceCents: 499 },
    exclusivePostCounts: { image: 1, short_video: 0, long_video: 0, audio: 0 },
  });
});

describe('an intent is refused', () => {
  test('during grace, with a prompt to update the payment', async () => {
    await fixtures.applyStoreAction(
      await fixtures.buySubscription(viewer, creator.id),
      'failRenewal',
    );

    expect(await getRefusalReason(createIntent())).toBe('payment-overdue');
  });

  test('for a current subscriber', async () => {
    await fixtures.buySubscription(viewer, creator.id);

    expect(await getRefusalReason(createIntent())).toBe('already-subscribed');
  });

  test('while an earlier purchase for the creator is pending', async () => {
    await fixtures.setNextPurchaseOutcome(viewer.id, 'pending');
    await fixtures.payForSubscription(viewer, creator.id);

    const secondPayment = fixtures.payForSubscription(viewer, creator.id);

    expect(await getRefusalReason(secondPayment)).toBe('purchase-pending');
  });

  test('when the price differs from the one shown', async () => {
    expect(await getRefusalReason(createIntent({ priceCents: 399 }))).toBe('price-changed');
  });

  test('when every slot is in use', async () => {
    await fixtures.updateDocument('config/public', { subscriptionSlotCount: 2 });
    const ownedProductIds = ['subscription_1_99', 'subscription_2_999'];

    expect(await getRefusalReason(createIntent({ ownedProductIds }))).toBe('no-free-slot');
  });

  test('for the account of the caller', async () => {
    expect(await getRefusalReason(createIntent({ creatorId: viewer.id }))).toBe('own-subscription');
  });

  test.each([
    ['blocked the caller', () => fixtures.blockUser(creator, viewer.id)],
    ['is suspended', () => fixtures.suspendUser(creator.id)],
    ['has no price', () => fixtures.updateDocument(`users/${creator.id}`, { subPriceCents: null })],
  ])('for a creator who %s', async (_description, arrangeCreator) => {
    await arrangeCreator();

    expect(await getRefusalReason(createIntent())).toBe('subscription-unavailable');
  });
});
