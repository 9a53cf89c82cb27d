import { callAs, clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { DAY_MS } from '../../../common/time.js';

test('the Dashboard splits earnings into loves and subscriptions', async () => {
  const creator = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author: creator });
  await callAs(await fixtures.createUser({ credits: 1 }), 'lovePost', { postId: post.id });
  await fixtures.createEarning(creator.id, { priceCents: 499 });

  expect(await callAs(creator, 'getDashboard')).toMatchObject({
    balanceCents: 297,
    lifetime: { loveCents: 1, subscriptionCents: 296, totalCents: 297 },
  });
});

test('daily totals are continuous across the end of a year', async () => {
  const creator = await fixtures.createUser();
  clock.setTime(Date.UTC(2030, 11, 30, 23, 59));
  await fixtures.createEarning(creator.id, { amountCents: 100 });
  clock.setTime(Date.UTC(2031, 0, 1));
  await fixtures.createEarning(creator.id, { amountCents: 200 });

  const { days } = await callAs(creator, 'getDashboard');

  expect(days.slice(-3)).toEqual([
    { date: '2030-12-30', loveCents: 0, subscriptionCents: 100 },
    { date: '2030-12-31', loveCents: 0, subscriptionCents: 0 },
    { date: '2031-01-01', loveCents: 0, subscriptionCents: 200 },
  ]);
});

test('lifetime earnings include days before the chart', async () => {
  const creator = await fixtures.createUser();
  await fixtures.createEarning(creator.id, { amountCents: 100 });
  clock.advance(400 * DAY_MS);

  expect((await callAs(creator, 'getDashboard')).lifetime.totalCents).toBe(100);
});

test('top posts are ordered by earnings and omit those that earned nothing', async () => {
  const author = await fixtures.createUser();
  const topPost = await fixtures.createPublishedPost({ author });
  const secondPost = await fixtures.createPublishedPost({ author });
  await fixtures.createPublishedPost({ author });
  await fixtures.createEarning(author.id, { postId: secondPost.id, amountCents: 5 });
  await fixtures.createEarning(author.id, { postId: topPost.id, amountCents: 9 });

  const { topPosts } = await callAs(author, 'getDashboard');

  expect(topPosts.map(({ id }) => id)).toEqual([topPost.id, secondPost.id]);
});

test('the Dashboard shows the configured share', async () => {
  const creator = await fixtures.createUser();
  await fixtures.updateDocument('config/public', { creatorShareBasisPoints: 9000 });

  const { rates } = await callAs(creator, 'getDashboard');

  expect(rates).toEqual({ creatorShareBasisPoints: 9000, storeFeeBasisPoints: 3000 });
});

test.each([
  [10_000, 'price-out-of-range'],
  [450, 'price-not-a-tier'],
])('a price of %i cents is refused as %s', async (priceCents, expectedReason) => {
  const request = callAs(await fixtures.createUser(), 'setSubscriptionPrice', { priceCents });

  expect(await getRefusalReason(request)).toBe(expectedReason);
});

test('a price change leaves existing subscribers on their price', async () => {
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await fixtures.buySubscription(await fixtures.createUser(), creator.id);

  await fixtures.call(creator, 'setSubscriptionPrice', { priceCents: 999 });

  expect(await fixtures.getDocument(`users/${creator.id}`)).toMatchObject({ subPriceCents: 999 });
  expect((await callAs(creator, 'listSubscribers')).items).toMatchObject([{ priceCents: 499 }]);
});

test('the subscribers list omits a subscription whose access has ended', async () => {
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await fixtures.buySubscription(await fixtures.createUser(), creator.id);
  clock.advance(40 * DAY_MS);

  expect((await callAs(creator, 'listSubscribers')).items).toEqual([]);
});
