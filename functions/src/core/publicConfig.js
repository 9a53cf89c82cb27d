const DEFAULT_PUBLIC_CONFIG = {
  creatorShareBasisPoints: 8500,
  storeFeeBasisPoints: 3000,
  subscriptionSlotCount: 20,
  payoutReviewDays: 14,
};

/** Returns the operator's settings: the fields of `config/public` over their defaults. */
export async function getPublicConfig({ db }) {
  const snapshot = await db.doc('config/public').get();
  return { ...DEFAULT_PUBLIC_CONFIG, ...snapshot.data() };
}
