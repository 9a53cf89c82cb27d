import { getServedKey, getWorkingKey } from './mediaKeys.js';
import { getAttemptPost } from './uploadAttempt.js';

const ACTIVE_STATUSES = ['uploading', 'processing'];

/** Removes a post's served files, originals and unfinished parts, whatever its status. */
export async function deletePostMedia({ objectStorage }, post) {
  await objectStorage.removePrefix(`uploads/${post.id}/`);
  await objectStorage.removePrefix(`posts/${post.id}/`);
}

/**
 * Removes the originals of an attempt that has ended, and also its served files if it failed or was
 * cancelled or replaced. It rereads the post, so it is safe to call at any time.
 */
export async function deleteUnusedAttemptFiles(context, attempt) {
  const post = await getAttemptPost(context, attempt);
  const isAbandoned = post?.attemptId !== attempt.attemptId || post.status === 'failed';
  if (!isAbandoned && ACTIVE_STATUSES.includes(post.status)) return;

  await context.objectStorage.removePrefix(getWorkingKey(attempt, ''));
  if (isAbandoned) await context.objectStorage.removePrefix(getServedKey(attempt, ''));
}
