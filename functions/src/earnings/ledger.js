import { addToCreatorTotals } from './creatorTotals.js';
import { addToPostTotals } from './postEarnings.js';

/**
 * Appends one earning and increments its totals in the caller's commit, without reading anything.
 * `id` derives from the source document, so a repeated request fails the commit instead of paying
 * twice. A refund is a new entry with negative amounts.
 * @param writer A WriteBatch or a Transaction.
 * @param {{ id: string, creatorId: string, source: 'love' | 'subscription', sourcePath: string,
 *   fromUserId: string, postId?: string, liveSessionId?: string, grossCents: number,
 *   storeFeeCents: number, platformFeeCents: number, amountCents: number,
 *   shareBasisPoints: number, isPayable: boolean }} earning `isPayable` is false for sandbox money.
 */
export function addEarning(context, writer, { id, ...earning }) {
  writer.create(context.db.doc(`earnings/${id}`), {
    postId: null,
    liveSessionId: null,
    ...earning,
    createdAt: new Date(context.clock.now()),
  });
  if (earning.isPayable) addToCreatorTotals(context, writer, earning);
  if (!earning.postId) return;

  addToPostTotals(context, writer, earning);
  // A love has its own event, `postLoved`.
  if (earning.source === 'subscription') {
    context.events.add(writer, 'postEarningAdded', { postId: earning.postId });
  }
}
