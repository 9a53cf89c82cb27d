import fc from 'fast-check';
import { PRICE_TIERS_CENTS } from '../price.js';
import { splitSubscriptionPrice } from '../revenueShare.js';

test('a $4.99 subscription nets $2.96 at the default rates', () => {
  const rates = { storeFeeBasisPoints: 3000, creatorShareBasisPoints: 8500 };

  expect(splitSubscriptionPrice(499, rates)).toEqual({
    grossCents: 499,
    storeFeeCents: 150,
    platformFeeCents: 53,
    amountCents: 296,
    shareBasisPoints: 8500,
  });
});

test('the parts are never negative and sum to the price at any rates', () => {
  const rates = fc.record({
    storeFeeBasisPoints: fc.nat(10_000),
    creatorShareBasisPoints: fc.nat(10_000),
  });
  const property = fc.property(fc.constantFrom(...PRICE_TIERS_CENTS), rates, (price, config) => {
    const { storeFeeCents, platformFeeCents, amountCents } = splitSubscriptionPrice(price, config);

    expect(Math.min(storeFeeCents, platformFeeCents, amountCents)).toBeGreaterThanOrEqual(0);
    expect(storeFeeCents + platformFeeCents + amountCents).toBe(price);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
