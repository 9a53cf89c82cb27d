/** Implements `StoreVerifier` by asking the fake store, so a forged id fails in development too. */
export function createFakeStoreVerifier(storeUrl) {
  return {
    async getPurchase({ storeTxnId }) {
      const response = await fetch(`${storeUrl}/purchases/${storeTxnId}`);
      if (!response.ok) throw new Error(`fake store answered with status ${response.status}`);
      return (await response.json()).purchase;
    },
    async acknowledge() {},
    // The fake store delivers its notifications in process, so the webhooks accept none.
    isNotificationToken: () => false,
  };
}
