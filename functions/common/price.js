/** The monthly prices that exist as store products, ascending. */
export const PRICE_TIERS_CENTS = [
  99, 199, 299, 399, 499, 599, 699, 799, 899, 999, 1499, 1999, 2499, 2999, 3999, 4999, 7499, 9900,
];
export const MIN_PRICE_CENTS = PRICE_TIERS_CENTS[0];
export const MAX_PRICE_CENTS = PRICE_TIERS_CENTS.at(-1);

const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const CURRENCY_PATTERN = /^(?:us ?\$|usd ?\$?|\$) ?| ?(?:us ?\$|usd|\$|dollars?)$/g;
const PERIOD_PATTERN = / ?(?:\/ ?|per |a )mo(?:nth)?$/;
const CENTS_PATTERN = /^(\d{1,9}) ?(?:¢|cents?)$/;
// Each captures dollars, then cents. `1,234` and `1.234` match none, since they can mean either.
const AMOUNT_PATTERNS = [
  /^(\d{1,9})(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:[, '’]\d{3}){1,2})\.(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:[. '’]\d{3}){1,2}),(\d{1,2})$/,
];

const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Returns integer cents, or null when `text` is not one unambiguous amount of US dollars. */
export function parsePriceCents(text) {
  const amountText = normalizeText(text).replace(PERIOD_PATTERN, '');
  const centsMatch = amountText.match(CENTS_PATTERN);
  if (centsMatch) return Number(centsMatch[1]);

  const numberText = amountText.replace(CURRENCY_PATTERN, '');
  const match = AMOUNT_PATTERNS.map((pattern) => numberText.match(pattern)).find(Boolean);
  if (!match) return null;
  const [, dollars, cents = ''] = match;
  return Number(dollars.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

function normalizeText(text) {
  return (
    text
      .normalize('NFKC')
      .replace(INVISIBLE_PATTERN, '')
      // Both Arabic digit blocks start at a multiple of 16.
      .replace(ARABIC_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16)
      .replace(ARABIC_DECIMAL_SEPARATOR, '.')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

/** Returns the refusal reason for `priceCents`, or null when it is a tier. */
export function validatePrice(priceCents) {
  if (priceCents < MIN_PRICE_CENTS || priceCents > MAX_PRICE_CENTS) return 'price-out-of-range';
  return PRICE_TIERS_CENTS.includes(priceCents) ? null : 'price-not-a-tier';
}

/** Returns the closest tier below and the closest tier above `priceCents`, where they exist. */
export function getNearestTiers(priceCents) {
  return [
    ...PRICE_TIERS_CENTS.filter((tier) => tier < priceCents).slice(-1),
    ...PRICE_TIERS_CENTS.filter((tier) => tier > priceCents).slice(0, 1),
  ];
}

/** Formats integer cents as US dollars, such as `$1,234.50` or `-$0.01`. */
export function formatCents(cents) {
  return dollarFormat.format(cents / 100);
}
