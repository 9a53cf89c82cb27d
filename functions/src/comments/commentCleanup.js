import { deleteMatches, drainQuery } from '../core/drainQuery.js';

/** A post that a moderator removed can be restored, so it keeps its comments. */
export async function deletePostComments({ db }, { postId, cause }) {
  if (cause === 'removed') return;
  await deleteMatches(db.collection(`posts/${postId}/comments`));
}

export function anonymizeComments({ db }, { userId }) {
  return drainQuery(
    db.collectionGroup('comments').where('authorId', '==', userId),
    (batch, comment) => batch.update(comment.ref, { authorId: null }),
  );
}
