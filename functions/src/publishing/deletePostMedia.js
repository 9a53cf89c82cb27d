import { getServedKey, getWorkingKey } from './mediaKeys.js';

/** Removes a post's served files, originals and unfinished parts, whatever its status. */
export async function deletePostMedia({ objectStorage }, post) {
  await objectStorage.removePrefix(`uploads/${post.id}/`);
  await objectStorage.removePrefix(`posts/${post.id}/`);
}

export async function deleteWorkingFiles({ objectStorage }, attempt) {
  await objectStorage.removePrefix(getWorkingKey(attempt, ''));
}

export async function deleteAttemptMedia(context, attempt) {
  await deleteWorkingFiles(context, attempt);
  await context.objectStorage.removePrefix(getServedKey(attempt, ''));
}
