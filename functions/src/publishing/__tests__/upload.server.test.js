import { randomUUID } from 'node:crypto';
import {
  backend,
  callAs,
  clock,
  fixtures,
  getRefusalReason,
} from '../../../../test/support/backend.js';
import { generateLargeVideo } from '../../../../test/support/mediaFiles.js';
import { createUploadRequest, sendPartFromDisk } from '../../../../test/support/nodeUploads.js';
import { DAY_MS } from '../../../common/time.js';
import {
  createMediaStoreFor,
  createPhotoRequest,
  getPost,
  startWithoutParts,
  uploadAndProcess,
} from './uploadHelpers.js';

let author;
let largeVideoPath;

beforeAll(async () => {
  largeVideoPath = await generateLargeVideo(5.5);
});
beforeEach(async () => {
  author = await fixtures.createUser();
});

const toAttempt = ({ postId, attemptId }) => ({ postId, attemptId });

async function uploadFirstPartOnly(request) {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0 && controller.abort();
  const upload = createMediaStoreFor(author).upload(request, {
    onProgress,
    signal: controller.signal,
  });
  await expect(upload).rejects.toThrow('aborted');
}

test('an upload killed at 40% resumes from the stored parts as one post', async () => {
  const request = createUploadRequest(author, 'short_video', [largeVideoPath]);
  await uploadFirstPartOnly(request);
  const sendPart = jest.fn(sendPartFromDisk);
  const onProgress = jest.fn();

  await createMediaStoreFor(author, sendPart).upload(request, { onProgress });

  expect(sendPart.mock.calls.map(([{ part }]) => part.partNumber)).toEqual([2, 3]);
  expect(onProgress.mock.calls[0][0]).toBeGreaterThan(0.33);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(await fixtures.listDocuments('posts')).toMatchObject([{ status: 'processing' }]);
});

test('a part whose connection drops is sent again on resume', async () => {
  const request = await createPhotoRequest(author);
  await fixtures.dropNextUploadPart();
  await expect(createMediaStoreFor(author).upload(request)).rejects.toThrow('fetch failed');

  expect((await uploadAndProcess(author, request)).status).toBe('published');
});

test('repeating a finished upload changes nothing', async () => {
  const request = await createPhotoRequest(author);
  const post = await uploadAndProcess(author, request);

  expect(await uploadAndProcess(author, { ...request, attemptId: randomUUID() })).toEqual(post);
});

test('a retry after a lost completion response follows the attempt that is processing', async () => {
  const request = await createPhotoRequest(author);
  await createMediaStoreFor(author).upload(request);

  const attemptId = await createMediaStoreFor(author).upload({
    ...request,
    attemptId: randomUUID(),
  });

  expect(attemptId).toBe(request.attemptId);
});

test('an upload cannot be completed while a part is missing', async () => {
  const request = createUploadRequest(author, 'short_video', [largeVideoPath]);
  await uploadFirstPartOnly(request);

  expect(await getRefusalReason(callAs(author, 'completeUpload', toAttempt(request)))).toBe(
    'upload-incomplete',
  );
});

test('no URL is signed for a part beyond the declared size', async () => {
  const request = await createPhotoRequest(author);
  await startWithoutParts(author, request);

  const input = { ...toAttempt(request), fileIndex: 0, partNumbers: [2] };

  expect(await getRefusalReason(callAs(author, 'signUploadParts', input))).toBe('invalid-input');
});

test('another user cannot resume, sign, complete or cancel an upload', async () => {
  const request = await createPhotoRequest(author);
  await startWithoutParts(author, request);
  const otherUser = await fixtures.createUser();

  const reasons = await Promise.all(
    [
      startWithoutParts(otherUser, request),
      callAs(otherUser, 'signUploadParts', {
        ...toAttempt(request),
        fileIndex: 0,
        partNumbers: [1],
      }),
      callAs(otherUser, 'completeUpload', toAttempt(request)),
      callAs(otherUser, 'cancelPost', { postId: request.postId }),
    ].map(getRefusalReason),
  );

  expect(reasons).toEqual(Array(4).fill('post-not-found'));
});

test('another user cannot take over the id of a deleted post', async () => {
  const request = await createPhotoRequest(author);
  await startWithoutParts(author, request);
  await fixtures.call(author, 'cancelPost', { postId: request.postId });

  const takeover = startWithoutParts(await fixtures.createUser(), request);

  expect(await getRefusalReason(takeover)).toBe('post-not-found');
});

test('cancelling removes the post and its parts', async () => {
  const request = createUploadRequest(author, 'short_video', [largeVideoPath]);
  await uploadFirstPartOnly(request);

  await fixtures.call(author, 'cancelPost', { postId: request.postId });

  expect(await getPost(request)).toBeNull();
  expect(await fixtures.listMediaKeys(request.postId)).toEqual([]);
});

test('resuming does not bring back a post that was deleted', async () => {
  const request = await createPhotoRequest(author);
  await uploadAndProcess(author, request);
  await fixtures.call(author, 'deletePost', { postId: request.postId });

  const resumption = startWithoutParts(author, { ...request, isResume: true });

  expect(await getRefusalReason(resumption)).toBe('post-not-found');
});

test('a published post cannot be cancelled', async () => {
  const { id: postId } = await uploadAndProcess(author, await createPhotoRequest(author));

  expect(await getRefusalReason(callAs(author, 'cancelPost', { postId }))).toBe(
    'post-already-published',
  );
});

test('a stalled upload fails, keeps its caption and loses its parts', async () => {
  const request = createUploadRequest(author, 'short_video', [largeVideoPath], {
    caption: 'Sunrise',
  });
  await uploadFirstPartOnly(request);

  clock.advance(3 * DAY_MS);
  await fixtures.runSchedule('failStalledPosts');

  expect(await getPost(request)).toMatchObject({
    status: 'failed',
    failureReason: 'upload-stalled',
    caption: 'Sunrise',
  });
  expect(await fixtures.listMediaKeys(request.postId)).toEqual([]);
});

test('an upload that keeps making progress does not stall', async () => {
  const request = createUploadRequest(author, 'short_video', [largeVideoPath]);
  await startWithoutParts(author, request);
  clock.advance(2 * DAY_MS);
  await uploadFirstPartOnly(request);

  clock.advance(2 * DAY_MS);
  await fixtures.runSchedule('failStalledPosts');

  expect((await getPost(request)).status).toBe('uploading');
});

test('deleting the account removes unpublished posts and their parts', async () => {
  const request = await createPhotoRequest(author);
  await startWithoutParts(author, request);

  await fixtures.publishEvent('accountDeleted', { userId: author.id });

  expect(await getPost(request)).toBeNull();
  expect(backend.mediaStore.listKeys().join()).not.toContain(request.postId);
});
