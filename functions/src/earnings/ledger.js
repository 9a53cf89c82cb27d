/**
 * Appends one earning in the caller's commit. `id` derives from the source document, so a repeated
 * request fails the commit instead of paying twice. A refund is a new entry with negated amounts.
 * @param writer A WriteBatch or a Transaction.
 * @param {{ id: string, creatorId: string, source: 'love' | 'subscription', sourcePath: string,
 *   fromUserId: string, postId?: string, liveSessionId?: string, grossCents: number,
 *   storeFeeCents: number, platformFeeCents: number, amountCents: number,
 *   shareBasisPoints: number, isPayable: boolean }} earning `isPayable` is false for sandbox money.
 */
export function addEarning({ db, clock }, writer, { id, ...earning }) {
  writer.create(db.doc(`earnings/${id}`), {
    postId: null,
    liveSessionId: null,
    ...earning,
    createdAt: new Date(clock.now()),
  });
}
