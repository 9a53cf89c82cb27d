import { FieldValue } from 'firebase-admin/firestore';

/** Deletes a comment and lowers its post's `commentCount`. A missing comment changes nothing. */
export function removeComment({ db, events }, { postId, commentId }) {
  const postRef = db.doc(`posts/${postId}`);
  const commentRef = postRef.collection('comments').doc(commentId);

  return db.runTransaction(async (transaction) => {
    if (!(await transaction.get(commentRef)).exists) return;
    transaction.delete(commentRef);

    // Read outside the transaction, because a lock on the post would stall its loves and comments.
    const post = await postRef.get();
    if (!post.exists) return;
    transaction.update(postRef, { commentCount: FieldValue.increment(-1) });
    events.add(transaction, 'commentDeleted', { commentId, postAuthorId: post.get('authorId') });
  });
}
