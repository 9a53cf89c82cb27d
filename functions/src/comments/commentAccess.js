import { containsHiddenWord } from '../../common/hiddenWords.js';
import { getRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { createPostNotFoundRefusal, getVisiblePost } from '../posts/postAccessService.js';

/** Returns a published post whose comments the caller may read. */
export async function getUnlockedPost(context, caller, postId) {
  const { post, isLocked } = await getVisiblePost(context, caller, postId);
  if (post.status !== 'published') throw createPostNotFoundRefusal(postId);
  if (isLocked) {
    const message = `comments of post ${postId} require a subscription`;
    throw createRefusal('permission-denied', 'comments-locked', message, {
      creatorId: post.authorId,
    });
  }
  return post;
}

/** Returns a predicate for the comments that the hidden words of `creatorId` hide. */
export async function createHiddenWordFilter({ db }, creatorId) {
  const preferences = await getRecord(db.doc(`users/${creatorId}/preferences/safety`));
  return (comment) =>
    comment.authorId !== creatorId && containsHiddenWord(comment.text, preferences?.hiddenWords);
}
