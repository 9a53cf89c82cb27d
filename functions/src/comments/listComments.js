import { queryPage } from '../core/pagination.js';
import { createHiddenWordFilter, getUnlockedPost } from './commentAccess.js';
import { assembleCommentItems } from './commentItems.js';

/** Returns a page of comments, newest first. Filtering can empty a page that has a `nextCursor`. */
export async function listComments(context, caller, { postId, cursor }) {
  const post = await getUnlockedPost(context, caller, postId);
  const [{ records, nextCursor }, hasHiddenWord] = await Promise.all([
    queryPage(context.db.collection(`posts/${postId}/comments`), { cursor }),
    createHiddenWordFilter(context, post.authorId),
  ]);

  // Its author still sees a hidden comment, so the creator's word list cannot be probed.
  const comments = records.filter(
    (comment) =>
      comment.authorId === caller.id ||
      !(caller.hiddenUserIds.includes(comment.authorId) || hasHiddenWord(comment)),
  );
  return {
    items: await assembleCommentItems(context, caller, post, comments),
    nextCursor,
    postAuthorId: post.authorId,
    areCommentsEnabled: post.areCommentsEnabled,
  };
}
