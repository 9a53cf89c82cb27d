import { incrementFoldedCount } from '../counts/foldedCounts.js';

/** @param writer A WriteBatch or a Transaction. */
export function incrementCommentCount(context, writer, { postId, commentId }, delta) {
  incrementFoldedCount(context, writer, {
    path: `posts/${postId}`,
    field: 'commentCount',
    delta,
    shardKey: commentId,
  });
}
