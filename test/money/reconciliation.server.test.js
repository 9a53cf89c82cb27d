import fc from 'fast-check';
import { parseProductId } from '../../functions/common/storeProducts.js';
import { fixtures } from '../support/backend.js';
import { createSimulation } from './moneySimulation.js';

const STEP_WEIGHTS = {
  buyPack: 2,
  buySubscription: 3,
  lovePost: 4,
  renewOrder: 3,
  applyAnyAction: 4,
  deliverNotifications: 4,
  requestPayout: 2,
  reviewPayout: 2,
};
// The creator's 85% of the price after the store's 30%, by price.
const NET_CENTS_BY_PRICE = { 499: 296, 4999: 2974 };

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  indexes: fc.tuple(fc.nat(999), fc.nat(999)),
});

const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);

async function listMatches(collectionPath, field, value) {
  return (await fixtures.listDocuments(collectionPath)).filter((item) => item[field] === value);
}

/** The store's own records are the reference for what was bought and refunded. */
async function expectCreditsToReconcile(viewer, orders) {
  const packs = orders.filter(({ kind, userId }) => kind === 'love_pack' && userId === viewer.id);
  const getCredits = ({ productId }) => parseProductId(productId).credits;
  const getRefundedCredits = (pack) => getCredits(pack) * pack.charges[0].refundedFraction;
  const heldCredits = await fixtures.getCredits(viewer.id);
  const spentCredits = sumBy(
    await listMatches('loves', 'fromUserId', viewer.id),
    (love) => love.count,
  );

  expect(heldCredits + spentCredits + sumBy(packs, getRefundedCredits)).toBe(
    sumBy(packs, getCredits),
  );
}

async function expectBalanceToReconcile(creator, orders) {
  const getAmount = ({ amountCents }) => amountCents;
  const creatorOrders = orders.filter(({ productId }) => {
    const { kind, priceCents } = parseProductId(productId);
    return kind === 'subscription' && priceCents === creator.subPriceCents;
  });
  const keptPeriodCount = sumBy(
    creatorOrders.flatMap(({ charges }) => charges),
    ({ refundedFraction }) => 1 - refundedFraction,
  );
  const loves = await listMatches('loves', 'toUserId', creator.id);
  const earnedCents = sumBy(await listMatches('earnings', 'creatorId', creator.id), getAmount);
  const payouts = await listMatches('payouts', 'creatorId', creator.id);
  const unrejectedPayouts = payouts.filter(({ state }) => state !== 'rejected');

  expect(earnedCents).toBe(
    keptPeriodCount * NET_CENTS_BY_PRICE[creator.subPriceCents] + loves.length,
  );
  expect(await fixtures.getBalance(creator.id)).toBe(
    earnedCents - sumBy(unrejectedPayouts, getAmount),
  );
  expect(creator.subscriberCount).toBe(
    creatorOrders.filter(({ subscription }) => subscription.state !== 'expired').length,
  );
}

test('credits and balances reconcile after any sequence of money operations', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 50, maxLength: 50 }),
    async (steps) => {
      const simulation = await createSimulation();

      for (const step of steps) await simulation.runStep(step);
      await simulation.deliverAllNotifications();

      const orders = await simulation.listOrders();
      for (const viewer of simulation.viewers) await expectCreditsToReconcile(viewer, orders);
      for (const { id } of simulation.creators) {
        await expectBalanceToReconcile(await fixtures.getDocument(`users/${id}`), orders);
      }
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 4, endOnFailure: true });

  // The seed has to reach the rare paths, or the property holds without having tested them.
  const purchases = await fixtures.listDocuments('purchases');
  const refundTypes = purchases
    .filter(({ refundedCents }) => refundedCents > 0)
    .map(
      ({ kind, amountCents, refundedCents }) =>
        `${refundedCents < amountCents ? 'partial' : 'full'} ${kind}`,
    );
  const payoutStates = (await fixtures.listDocuments('payouts')).map(({ state }) => state);
  expect([...refundTypes, ...payoutStates]).toEqual(
    expect.arrayContaining([
      'full love_pack',
      'partial love_pack',
      'full subscription',
      'partial subscription',
      'paid',
      'rejected',
    ]),
  );
});
