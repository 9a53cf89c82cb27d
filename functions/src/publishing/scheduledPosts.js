import { queryRecords, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { createPostNotFoundRefusal } from '../posts/postAccessService.js';
import { toDetailFields } from './postDetails.js';
import { releasePost } from './releasePost.js';
import { updateAttempt } from './uploadAttempt.js';

const BATCH_SIZE = 100;

/** Replaces the details of a scheduled post. A `scheduledAt` that is null or past publishes it now. */
export function updateScheduledPost(context, caller, { postId, details, altTexts }) {
  const { db, clock } = context;
  return db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      db.doc(`posts/${postId}`),
      db.doc(`users/${caller.id}`),
    );
    const [post, author] = snapshots.map(toRecord);
    if (post?.authorId !== caller.id) throw createPostNotFoundRefusal(postId);
    if (post.status !== 'scheduled') {
      const message = `post ${postId} must be scheduled, but its status is ${post.status}`;
      throw createRefusal('failed-precondition', 'post-not-scheduled', message);
    }
    await releasePost(context, transaction, post, {
      ...toDetailFields(details, author, clock.now()),
      ...(altTexts && { media: replaceAltTexts(post.media, altTexts) }),
    });
  });
}

export async function publishDuePosts(context) {
  const duePostsQuery = context.db
    .collection('posts')
    .where('status', '==', 'scheduled')
    .where('scheduledAt', '<=', new Date(context.clock.now()))
    .limit(BATCH_SIZE);
  for (;;) {
    const posts = await queryRecords(duePostsQuery);
    await Promise.all(posts.map((post) => publishDuePost(context, post)));
    if (posts.length < BATCH_SIZE) return;
  }
}

function publishDuePost(context, { id: postId, attemptId }) {
  return updateAttempt(context, { postId, attemptId }, 'scheduled', (transaction, _postRef, post) =>
    releasePost(context, transaction, post),
  );
}

function replaceAltTexts(media, altTexts) {
  return media.map(({ altText: _previousAltText, ...item }, index) =>
    altTexts[index] ? { ...item, altText: altTexts[index] } : item,
  );
}
