import { enqueueBatchedTask } from '../core/batchedTask.js';
import { incrementCounter, readCounter } from '../counts/counters.js';

const FOLD_WINDOW_SECONDS = 2;

const getShards = (db, postId) => db.collection(`postTotals/${postId}/shards`);

/** A love bought with sandbox credits is counted, but adds no money. */
export function addToPostTotals({ db }, writer, earning) {
  const { postId, fromUserId, source, amountCents, isPayable } = earning;
  const amounts = {
    loveCount: source === 'love' ? 1 : 0,
    [`${source}Cents`]: isPayable ? amountCents : 0,
  };
  incrementCounter(writer, getShards(db, postId), { amounts, shardKey: fromUserId });
}

/**
 * Returns a post's exact totals, which the fields of the post document follow a few seconds later.
 * @returns {Promise<{ loveCount: number, loveCents: number, subscriptionCents: number, totalCents: number }>}
 */
export async function getPostEarnings({ db }, post) {
  const totals = await readCounter(getShards(db, post.id));
  const { loveCount = 0, loveCents = 0, subscriptionCents = 0 } = totals;
  return { loveCount, loveCents, subscriptionCents, totalCents: loveCents + subscriptionCents };
}

/** Enqueues one fold per post and time window, however many loves arrive in it. */
export function enqueuePostFold(context, { postId }) {
  return enqueueBatchedTask(context, 'foldPostTotals', { postId }, FOLD_WINDOW_SECONDS);
}

/**
 * Copies the totals to the post. The transaction serializes folds, so an older sum cannot replace a
 * newer one. The shards are read outside it, because locking them would block loves.
 */
export async function foldPostTotals(context, { postId }) {
  const postRef = context.db.doc(`posts/${postId}`);
  const isPostDeleted = await context.db.runTransaction(async (transaction) => {
    if (!(await transaction.get(postRef)).exists) return true;
    const { loveCount, totalCents } = await getPostEarnings(context, { id: postId });
    transaction.update(postRef, { loveCount, earnedCents: totalCents });
    return false;
  });
  // A renewal or refund recreates a shard of its source post, even after that post's deletion.
  if (isPostDeleted) await deleteShards(context.db, postId);
}

/** A post that a moderator removed can be restored, so it keeps its totals. */
export async function deletePostTotals({ db }, { postId, cause }) {
  if (cause !== 'removed') await deleteShards(db, postId);
}

async function deleteShards(db, postId) {
  const shardRefs = await getShards(db, postId).listDocuments();
  await Promise.all(shardRefs.map((shardRef) => shardRef.delete()));
}
