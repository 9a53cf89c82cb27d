import { DAY_MS, HOUR_MS } from '../../common/time.js';
import { getRecord, toRecord } from '../core/records.js';

// An attempt is `{ postId, attemptId }`: one upload of a post's files and their processing. Retry starts another.

const STALL_TIMEOUTS_MS = { uploading: 3 * DAY_MS, processing: 2 * HOUR_MS };

/** Returns when a post in `status` counts as stalled, if it makes no further progress. */
export function getStallDeadline({ clock }, status) {
  return new Date(clock.now() + STALL_TIMEOUTS_MS[status]);
}

export function isInStatus(post, attempt, status) {
  return post?.attemptId === attempt.attemptId && post.status === status;
}

export function getAttemptPost({ db }, attempt) {
  return getRecord(db.doc(`posts/${attempt.postId}`));
}

/** Runs `update(transaction, postRef, post)` if the attempt is still in `status`, and returns the post as read. */
export function updateAttempt({ db }, attempt, status, update) {
  const postRef = db.doc(`posts/${attempt.postId}`);
  return db.runTransaction(async (transaction) => {
    const post = toRecord(await transaction.get(postRef));
    if (isInStatus(post, attempt, status)) await update(transaction, postRef, post);
    return post;
  });
}

/** Requests the removal of an attempt's files in the commit that ends it, so a storage failure is retried. */
export function addAttemptEndedEvent({ events }, writer, { postId, attemptId }) {
  events.add(writer, 'uploadAttemptEnded', { postId, attemptId });
}

/** Ends an attempt that is in `status` as `failed`. */
export async function failAttempt(context, attempt, { status, failureReason }) {
  await updateAttempt(context, attempt, status, (transaction, postRef) => {
    transaction.update(postRef, { status: 'failed', failureReason, upload: null, stallsAt: null });
    addAttemptEndedEvent(context, transaction, attempt);
  });
}
