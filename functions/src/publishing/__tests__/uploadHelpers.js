import { createMediaStore } from '../../../../src/adapters/mediaStore.js';
import { backend, callAs, fixtures } from '../../../../test/support/backend.js';
import { generatePhoto, removeTemporaryFiles } from '../../../../test/support/mediaFiles.js';
import { createUploadRequest, sendPartFromDisk } from '../../../../test/support/nodeUploads.js';
import { tasks } from '../index.js';

afterAll(removeTemporaryFiles);

export function createMediaStoreFor(author, sendPart = sendPartFromDisk) {
  return createMediaStore({ callFunction: (name, data) => callAs(author, name, data), sendPart });
}

export async function createPhotoRequest(author, details) {
  return createUploadRequest(author, 'image', [await generatePhoto()], details);
}

export function getPost({ postId }) {
  return fixtures.getDocument(`posts/${postId}`);
}

/** Uploads, runs the processing, and returns the post as it is stored afterwards. */
export async function uploadAndProcess(author, request) {
  await createMediaStoreFor(author).upload(request);
  await backend.runBackgroundWork();
  return getPost(request);
}

/** Leaves the post in `uploading`, with no part stored. */
export function startWithoutParts(author, { files, ...request }) {
  const descriptions = files.map(({ id: _id, ...description }) => description);
  return callAs(author, 'startUpload', { ...request, files: descriptions });
}

/** Delivers the first processing task once, with `contextOverrides` in its context. */
export function runProcessingTask(
  { postId, attemptId },
  { retryCount = 0, ...contextOverrides } = {},
) {
  const context = { ...backend.context, ...contextOverrides };
  return tasks.processUpload.handler(context, { attempt: { postId, attemptId } }, { retryCount });
}
