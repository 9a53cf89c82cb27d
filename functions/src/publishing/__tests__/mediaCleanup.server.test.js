import { randomUUID } from 'node:crypto';
import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { DAY_MS } from '../../../common/time.js';
import { failStalledPosts } from '../cleanupService.js';
import { deletePostMedia } from '../mediaCleanup.js';
import {
  createMediaStoreFor,
  createPhotoRequest,
  runProcessingTask,
  startWithoutParts,
} from './uploadHelpers.js';

test.each(['image', 'short_video', 'long_video', 'story', 'audio'])(
  'the served files of a %s post are removed',
  async (kind) => {
    const post = await fixtures.createPublishedPost({ kind });
    const storedKeys = await fixtures.listMediaKeys(post.id);

    await deletePostMedia(backend.context, post);

    expect(storedKeys.sort()).toEqual(post.mediaKeys);
    expect(await fixtures.listMediaKeys(post.id)).toEqual([]);
  },
);

test('unfinished uploads are removed', async () => {
  await backend.context.objectStorage.createMultipartUpload('uploads/post-1/attempt/original-0');

  await deletePostMedia(backend.context, { id: 'post-1' });

  expect(await fixtures.listMediaKeys('post-1')).toEqual([]);
});

test('the files of a post whose id has the same prefix are kept', async () => {
  const post = await fixtures.createPublishedPost();

  await deletePostMedia(backend.context, { id: post.id.slice(0, -1) });

  expect(await fixtures.listMediaKeys(post.id)).toEqual(post.mediaKeys);
});

describe('an upload attempt', () => {
  let author;
  let request;

  beforeEach(async () => {
    author = await fixtures.createUser();
    request = await createPhotoRequest(author);
  });

  const overrideStorage = (methods) => ({
    objectStorage: { ...backend.context.objectStorage, ...methods },
  });

  test('that stalls during a storage outage loses its parts afterwards', async () => {
    await startWithoutParts(author, request);
    clock.advance(3 * DAY_MS);
    const removePrefix = () => Promise.reject(new Error('storage is unavailable'));
    await failStalledPosts({ ...backend.context, ...overrideStorage({ removePrefix }) });

    await backend.runBackgroundWork();

    expect(await fixtures.listMediaKeys(request.postId)).toEqual([]);
  });

  test('that is replaced leaves only the parts of the new attempt', async () => {
    await startWithoutParts(author, request);
    const attemptId = randomUUID();

    await startWithoutParts(author, { ...request, attemptId });
    await backend.runBackgroundWork();

    expect(await fixtures.listMediaKeys(request.postId)).toEqual([
      expect.stringContaining(attemptId),
    ]);
  });

  test('that is cancelled during processing leaves no file', async () => {
    await createMediaStoreFor(author).upload(request);
    async function readThenCancel(key) {
      const original = await backend.context.objectStorage.get(key);
      await callAs(author, 'cancelPost', { postId: request.postId });
      return original;
    }

    await runProcessingTask(request, overrideStorage({ get: readThenCancel }));

    expect(await fixtures.getDocument(`posts/${request.postId}`)).toBeNull();
    expect(await fixtures.listMediaKeys(request.postId)).toEqual([]);
  });

  test('that is cancelled loses, on redelivery, the file that a crashed task stored late', async () => {
    await startWithoutParts(author, request);
    await fixtures.call(author, 'cancelPost', { postId: request.postId });
    const key = `posts/${request.postId}/${request.attemptId}-media.jpg`;
    await backend.context.objectStorage.put(key, 'late', 'image/jpeg');

    await runProcessingTask(request, { retryCount: 1 });

    expect(await fixtures.listMediaKeys(request.postId)).toEqual([]);
  });
});
