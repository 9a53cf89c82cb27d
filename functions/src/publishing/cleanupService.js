import { UNPUBLISHED_STATUSES } from '../../common/postKinds.js';
import { drainQuery } from '../core/drainQuery.js';
import { queryRecords, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { createPostNotFoundRefusal } from '../posts/postAccessService.js';
import { addAttemptEndedEvent, failAttempt } from './uploadAttempt.js';

const BATCH_SIZE = 200;
const STALL_REASONS = { uploading: 'upload-stalled', processing: 'processing-failed' };

/** Deletes a post that is not published. Cancelling one that does not exist succeeds. */
export function cancelPost(context, caller, { postId }) {
  const postRef = context.db.doc(`posts/${postId}`);
  return context.db.runTransaction(async (transaction) => {
    const post = toRecord(await transaction.get(postRef));
    if (!post) return;
    if (post.authorId !== caller.id) throw createPostNotFoundRefusal(postId);
    if (!UNPUBLISHED_STATUSES.includes(post.status)) {
      const message = `post ${postId} cannot be cancelled in status ${post.status}`;
      throw createRefusal('failed-precondition', 'post-already-published', message);
    }
    discardPost(context, transaction, post);
  });
}

export async function failStalledPosts(context) {
  const posts = await queryRecords(
    context.db
      .collection('posts')
      .where('stallsAt', '<=', new Date(context.clock.now()))
      .limit(BATCH_SIZE),
  );
  for (const { id: postId, attemptId, status } of posts) {
    await failAttempt(
      context,
      { postId, attemptId },
      { status, failureReason: STALL_REASONS[status] },
    );
  }
}

export function deleteUnpublishedPosts(context, { userId }) {
  const query = context.db
    .collection('posts')
    .where('authorId', '==', userId)
    .where('status', 'in', UNPUBLISHED_STATUSES);
  return drainQuery(query, (batch, snapshot) => discardPost(context, batch, toRecord(snapshot)));
}

function discardPost(context, writer, { id: postId, attemptId }) {
  writer.delete(context.db.doc(`posts/${postId}`));
  addAttemptEndedEvent(context, writer, { postId, attemptId });
}
