import fc from 'fast-check';
import { formatCents, getNearestTiers, parsePriceCents, validatePrice } from '../price.js';

test.each([
  '4.99',
  '$4.99',
  '4,99',
  ' $ 4.99 ',
  '4,99\u00a0$',
  'US$4.99',
  '4.99 USD',
  '$4.99/month',
  '04.99',
  '＄４．９９',
  '٤٫٩٩',
  '\u200e4.99',
])('%j is 499 cents', (text) => {
  expect(parsePriceCents(text)).toBe(499);
});

test.each([
  ['100', 10_000],
  ['5.', 500],
  ['4.9', 490],
  ['.99', 99],
  ['99¢', 99],
  ['1,234.50', 123_450],
  ['1.234,50', 123_450],
])('%j is %i cents', (text, expectedCents) => {
  expect(parsePriceCents(text)).toBe(expectedCents);
});

test.each([
  '',
  '$',
  '.',
  'free',
  '1,234',
  '4.999',
  '4 99',
  '4.9.9',
  '-4.99',
  '€4.99',
  '1e2',
  '4$9',
])('%j is not one unambiguous amount', (text) => {
  expect(parsePriceCents(text)).toBeNull();
});

test('a formatted amount parses to the same cents', () => {
  const property = fc.property(fc.nat(99_999_999), (cents) => {
    expect(parsePriceCents(formatCents(cents))).toBe(cents);
  });

  fc.assert(property, { seed: 1 });
});

test.each([
  [98, 'price-out-of-range'],
  [99, null],
  [450, 'price-not-a-tier'],
  [9900, null],
  [10_000, 'price-out-of-range'],
])('validating %i cents gives %j', (priceCents, expectedReason) => {
  expect(validatePrice(priceCents)).toBe(expectedReason);
});

test('an amount between tiers offers the tier on each side', () => {
  expect(getNearestTiers(450)).toEqual([399, 499]);
});
