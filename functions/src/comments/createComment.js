import { GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS } from '../../common/time.js';
import { getRecordsById } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getRecordWithExactCounts } from '../counts/foldedCounts.js';
import { getUnlockedPost } from './commentAccess.js';
import { incrementCommentCount } from './commentCount.js';
import { assembleCommentItems } from './commentItems.js';

const REQUEST_RECORD_TTL_MS = 30 * DAY_MS;

/**
 * Adds a comment whose id is `requestId`. A repeated request adds nothing.
 * @returns {Promise<{ comment: ?object, commentCount: number }>} `comment` is null once deleted.
 */
export async function createComment(context, caller, { postId, requestId, text }) {
  const post = await getUnlockedPost(context, caller, postId);
  const requestRef = context.db.doc(`commentRequests/${requestId}`);
  const commentsRef = context.db.collection(`posts/${postId}/comments`);

  const isRepeat = (await requestRef.get()).exists;
  if (!isRepeat) {
    if (!post.areCommentsEnabled) {
      const message = `areCommentsEnabled is false on post ${postId}`;
      throw createRefusal('failed-precondition', 'comments-disabled', message);
    }
    const commentRef = commentsRef.doc(requestId);
    await commitComment(context, { post, authorId: caller.id, text, requestRef, commentRef });
  }

  const [comments, countedPost] = await Promise.all([
    getRecordsById(commentsRef, [requestId]),
    getRecordWithExactCounts(context, `posts/${postId}`),
  ]);
  const ownComments = comments.filter(({ authorId }) => authorId === caller.id);
  const [comment = null] = await assembleCommentItems(context, caller, post, ownComments);
  return { comment, commentCount: countedPost?.commentCount ?? 0 };
}

async function commitComment(context, { post, authorId, text, requestRef, commentRef }) {
  const { db, clock, events } = context;
  const now = clock.now();
  const batch = db.batch();
  // The request record outlives the comment, so a late retry cannot restore a deleted one.
  batch.create(requestRef, { expiresAt: new Date(now + REQUEST_RECORD_TTL_MS) });
  batch.create(commentRef, { postId: post.id, authorId, text, createdAt: new Date(now) });
  incrementCommentCount(context, batch, { postId: post.id, commentId: commentRef.id }, 1);
  events.add(batch, 'commentCreated', {
    postId: post.id,
    commentId: commentRef.id,
    authorId,
    postAuthorId: post.authorId,
  });

  try {
    await batch.commit();
  } catch (error) {
    // ALREADY_EXISTS means that a concurrent copy of this request committed first.
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}
