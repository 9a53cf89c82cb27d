export const LOVE_PACKS = [
  { productId: 'loves_100', credits: 100, priceCents: 199 },
  { productId: 'loves_500', credits: 500, priceCents: 999 },
  { productId: 'loves_2000', credits: 2000, priceCents: 3999 },
];

/** Equals the bound on `monthlyLimitCents` in firestore.rules. */
export const MAX_SPENDING_LIMIT_CENTS = 1_000_000;

/** A store account holds each product once, so every concurrent subscription needs its own slot. */
export function getSubscriptionProductId(slot, priceCents) {
  return `subscription_${slot}_${priceCents}`;
}

/** Returns `{ kind, priceCents }` with a pack's `credits` or a subscription's `slot`, or null. */
export function parseProductId(productId) {
  const pack = LOVE_PACKS.find((candidate) => candidate.productId === productId);
  if (pack) return { kind: 'love_pack', credits: pack.credits, priceCents: pack.priceCents };

  const match = /^subscription_(\d+)_(\d+)$/.exec(productId);
  return match && { kind: 'subscription', slot: Number(match[1]), priceCents: Number(match[2]) };
}

/** Returns the name under which the stores list a subscription product. */
export function getStoreListingName(productId) {
  return `Subscription ${parseProductId(productId).slot}`;
}

/** Returns the lowest slot, counted from 1, that none of `ownedProductIds` uses, or null. */
export function findFreeSlot(ownedProductIds, slotCount) {
  const usedSlots = new Set(ownedProductIds.map((productId) => parseProductId(productId)?.slot));
  const slots = Array.from({ length: slotCount }, (_, index) => index + 1);
  return slots.find((slot) => !usedSlots.has(slot)) ?? null;
}

export function exceedsSpendingLimit({ spentCents, monthlyLimitCents }, priceCents) {
  return monthlyLimitCents !== null && spentCents + priceCents > monthlyLimitCents;
}
