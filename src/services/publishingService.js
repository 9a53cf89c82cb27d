import { limit, where } from 'firebase/firestore';
import { UNPUBLISHED_STATUSES } from '../../functions/common/postKinds';
import { createMediaStore } from '../adapters/mediaStore';
import { getAdapters } from '../adapters/registry';
import { callFunction } from './callFunction';
import { listenToCollection } from './firestore';

const MAX_LISTED_POST_COUNT = 200;

const mediaStore = createMediaStore({
  callFunction,
  sendPart: (request) => getAdapters().localFiles.sendPart(request),
});

export function uploadDraft({ id: postId, kind, details, files, upload }, options) {
  const descriptions = files.map(
    ({ id, mediaType, sizeBytes, crop, trim, coverTimeSec, altText }) => ({
      id,
      mediaType,
      sizeBytes,
      crop,
      trim,
      coverTimeSec,
      altText,
    }),
  );
  const attempt = { postId, attemptId: upload.attemptId, isResume: upload.hasStarted };
  return mediaStore.upload({ ...attempt, kind, details, files: descriptions }, options);
}

export function cancelPost(postId) {
  return mediaStore.remove(postId);
}

export function updateScheduledPost({ postId, details, altTexts }) {
  return callFunction('updateScheduledPost', { postId, details, altTexts });
}

export function listenToUnpublishedPosts(userId, observer) {
  const filters = [where('authorId', '==', userId), where('status', 'in', UNPUBLISHED_STATUSES)];
  return listenToCollection('posts', [...filters, limit(MAX_LISTED_POST_COUNT)], observer);
}

/** Reports zero or one post. It is a query, because the rules deny reading a missing document. */
export function listenToAttempt(userId, attemptId, observer) {
  const filters = [where('authorId', '==', userId), where('attemptId', '==', attemptId)];
  return listenToCollection('posts', filters, observer);
}
