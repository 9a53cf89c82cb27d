import { findFreeSlot, getSubscriptionProductId, parseProductId } from '../storeProducts.js';

test('a subscription product id holds its slot and price', () => {
  expect(parseProductId(getSubscriptionProductId(12, 499))).toEqual({
    kind: 'subscription',
    slot: 12,
    priceCents: 499,
  });
});

test('an unknown product id parses to null', () => {
  expect(parseProductId('loves_7')).toBeNull();
});

test('the first free slot fills a gap and ignores packs', () => {
  expect(findFreeSlot(['subscription_1_99', 'subscription_3_499', 'loves_100'], 20)).toBe(2);
});
