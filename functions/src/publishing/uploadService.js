import { listFileParts } from '../../common/uploadParts.js';
import { createRefusal } from '../core/refusal.js';
import { createPostNotFoundRefusal } from '../posts/postAccessService.js';
import { getAttemptPost, getStallDeadline, isInStatus, updateAttempt } from './uploadAttempt.js';

// A batch of parts must fit in this time at about 120 kbit/s. The app asks again after a refusal.
const PART_URL_TTL_SECONDS = 3600;

export async function signUploadParts(context, caller, { fileIndex, partNumbers, ...attempt }) {
  const post = await getOwnPost(context, caller, attempt);
  if (!isInStatus(post, attempt, 'uploading')) {
    const message = `attempt ${attempt.attemptId} is not uploading; post status is ${post.status}`;
    throw createRefusal('failed-precondition', 'upload-ended', message);
  }
  const file = post.upload.files[fileIndex];
  const fileParts = file ? listFileParts(file.sizeBytes) : [];
  const parts = partNumbers.map((partNumber) => fileParts[partNumber - 1]);
  if (parts.includes(undefined)) {
    const message = `file ${fileIndex} has ${fileParts.length} parts, received partNumbers [${partNumbers}]`;
    throw createRefusal('invalid-argument', 'invalid-input', message);
  }

  await updateAttempt(context, attempt, 'uploading', (transaction, postRef) => {
    transaction.update(postRef, { stallsAt: getStallDeadline(context, 'uploading') });
  });
  const signPart = (part) =>
    context.objectStorage.signPartUrl(file.key, {
      ...part,
      uploadId: file.uploadId,
      ttlSeconds: PART_URL_TTL_SECONDS,
    });
  return { urls: await Promise.all(parts.map(signPart)) };
}

/** Joins the parts of every file and hands the post to processing. */
export async function completeUpload(context, caller, attempt) {
  const { objectStorage, events } = context;
  const post = await getOwnPost(context, caller, attempt);
  if (!isInStatus(post, attempt, 'uploading')) return;

  const missingPartCount = (await listMissingPartNumbers(context, post)).flat().length;
  if (missingPartCount > 0) {
    const message = `post ${post.id} lacks ${missingPartCount} parts`;
    throw createRefusal('failed-precondition', 'upload-incomplete', message);
  }
  await Promise.all(
    post.upload.files.map(async ({ key, uploadId }) => {
      const isJoined = await objectStorage.has(key);
      if (!isJoined) await objectStorage.completeMultipartUpload(key, uploadId);
    }),
  );
  await updateAttempt(context, attempt, 'uploading', (transaction, postRef) => {
    transaction.update(postRef, {
      status: 'processing',
      stallsAt: getStallDeadline(context, 'processing'),
    });
    events.add(transaction, 'uploadCompleted', attempt);
  });
}

/** Asks storage, which is the only record of progress. A file that is already joined lacks nothing. */
export function listMissingPartNumbers({ objectStorage }, post) {
  return Promise.all(
    post.upload.files.map(async ({ key, uploadId, sizeBytes }) => {
      if (await objectStorage.has(key)) return [];
      const storedPartNumbers = new Set(await objectStorage.listPartNumbers(key, uploadId));
      return listFileParts(sizeBytes)
        .map(({ partNumber }) => partNumber)
        .filter((partNumber) => !storedPartNumbers.has(partNumber));
    }),
  );
}

async function getOwnPost(context, caller, attempt) {
  const post = await getAttemptPost(context, attempt);
  if (post?.authorId !== caller.id) throw createPostNotFoundRefusal(attempt.postId);
  return post;
}
