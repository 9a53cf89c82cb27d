export const LOVE_VALUE_CENTS = 1;
export const FULL_SHARE_BASIS_POINTS = 10_000;

/**
 * Splits one subscription payment. The creator's amount is floored once, from the exact product of
 * both rates; the platform's fee is the remainder, so the three parts always sum to `priceCents`.
 * @param {{ storeFeeBasisPoints: number, creatorShareBasisPoints: number }} config
 */
export function splitSubscriptionPrice(priceCents, config) {
  const { storeFeeBasisPoints, creatorShareBasisPoints } = config;
  const proceedsBasisPoints = FULL_SHARE_BASIS_POINTS - storeFeeBasisPoints;
  const storeFeeCents = Math.round((priceCents * storeFeeBasisPoints) / FULL_SHARE_BASIS_POINTS);
  const amountCents = Math.floor(
    (priceCents * proceedsBasisPoints * creatorShareBasisPoints) / FULL_SHARE_BASIS_POINTS ** 2,
  );
  return {
    grossCents: priceCents,
    storeFeeCents,
    platformFeeCents: priceCents - storeFeeCents - amountCents,
    amountCents,
    shareBasisPoints: creatorShareBasisPoints,
  };
}
