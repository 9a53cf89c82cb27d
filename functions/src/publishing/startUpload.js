import { isPostIdOf } from '../../common/postId.js';
import { getMaxFileBytes } from '../../common/postKinds.js';
import { getRecord, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { createPostNotFoundRefusal } from '../posts/postAccessService.js';
import { toStoredSummary } from '../profiles/userSummary.js';
import { getOriginalKey } from './mediaKeys.js';
import { toDetailFields } from './postDetails.js';
import { addAttemptEndedEvent, getAttemptPost, getStallDeadline } from './uploadAttempt.js';
import { listMissingPartNumbers } from './uploadService.js';

const REPLACEABLE_STATUSES = ['uploading', 'failed'];

/**
 * Creates the post, or resumes it when `attemptId` is known. A new `attemptId` restarts a post that
 * failed or is still uploading. With `isResume`, a post that has been deleted is not created again.
 * @returns {Promise<{ status: string, attemptId: string, missingPartNumbers: number[][] }>} One list
 *   for each file. `attemptId` is an earlier attempt's if that one has already been completed.
 */
export async function startUpload(context, caller, input) {
  if (!isPostIdOf(caller.id, input.postId)) throw createPostNotFoundRefusal(input.postId);
  const storedPost = await getAttemptPost(context, input);
  if (input.isResume && !storedPost) throw createPostNotFoundRefusal(input.postId);
  const post = needsNewAttempt(storedPost, input)
    ? await createAttempt(context, caller, input)
    : storedPost;
  return {
    status: post.status,
    attemptId: post.attemptId,
    missingPartNumbers:
      post.status === 'uploading' ? await listMissingPartNumbers(context, post) : [],
  };
}

function needsNewAttempt(post, { attemptId }) {
  if (!post) return true;
  return post.attemptId !== attemptId && REPLACEABLE_STATUSES.includes(post.status);
}

async function createAttempt(context, caller, input) {
  const { db, clock } = context;
  const author = await getRecord(db.doc(`users/${caller.id}`));
  const newPost = {
    authorId: caller.id,
    author: toStoredSummary(author),
    kind: input.kind,
    ...toDetailFields(input.details, author, clock.now()),
    status: 'uploading',
    attemptId: input.attemptId,
    upload: { files: await createMultipartUploads(context, input) },
    stallsAt: getStallDeadline(context, 'uploading'),
    failureReason: null,
    media: [],
    mediaKeys: [],
    aspectRatio: null,
    preview: null,
    durationSec: null,
    loveCount: 0,
    commentCount: 0,
    createdAt: new Date(clock.now()),
    publishedAt: null,
    expiresAt: null,
  };

  const postRef = db.doc(`posts/${input.postId}`);
  await db.runTransaction(async (transaction) => {
    const post = toRecord(await transaction.get(postRef));
    if (!needsNewAttempt(post, input)) return;
    transaction.set(postRef, newPost);
    if (post) addAttemptEndedEvent(context, transaction, { ...input, attemptId: post.attemptId });
  });
  return getRecord(postRef);
}

function createMultipartUploads({ objectStorage }, { kind, files, ...attempt }) {
  for (const { mediaType, sizeBytes } of files) {
    const maxBytes = getMaxFileBytes(kind, mediaType);
    if (sizeBytes > maxBytes) {
      const message = `sizeBytes must be at most ${maxBytes}, received ${sizeBytes}`;
      throw createRefusal('invalid-argument', 'file-too-large', message);
    }
  }
  return Promise.all(
    files.map(async (file, index) => {
      const key = getOriginalKey(attempt, index);
      return { ...file, key, uploadId: await objectStorage.createMultipartUpload(key) };
    }),
  );
}
