import { getRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { incrementCommentCount } from './commentCount.js';

/** Removes a comment for its author or for the post's author. */
export async function deleteComment(context, caller, { postId, commentId }) {
  const [post, comment] = await Promise.all([
    getRecord(context.db.doc(`posts/${postId}`)),
    getRecord(context.db.doc(`posts/${postId}/comments/${commentId}`)),
  ]);
  if (!comment) return;
  if (caller.id !== comment.authorId && caller.id !== post?.authorId) {
    const message = `user ${caller.id} wrote neither comment ${commentId} nor post ${postId}`;
    throw createRefusal('permission-denied', 'comment-not-deletable', message);
  }
  await removeComment(context, { postId, commentId });
}

/** Deletes a comment and lowers its post's `commentCount`. A missing comment changes nothing. */
export function removeComment(context, { postId, commentId }) {
  const { db, events } = context;
  const postRef = db.doc(`posts/${postId}`);
  const commentRef = postRef.collection('comments').doc(commentId);

  return db.runTransaction(async (transaction) => {
    if (!(await transaction.get(commentRef)).exists) return;
    transaction.delete(commentRef);

    // Read outside the transaction, because a lock on the post would stall the folds of its counts.
    const post = await postRef.get();
    if (!post.exists) return;
    incrementCommentCount(context, transaction, { postId, commentId }, -1);
    events.add(transaction, 'commentDeleted', { commentId, postAuthorId: post.get('authorId') });
  });
}
