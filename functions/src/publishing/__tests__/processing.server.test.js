import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { logger } from 'firebase-functions/v2';
import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import {
  generateAudio,
  generatePhoto,
  generateVideo,
  listFrameColors,
  probeFile,
  writeTemporaryFile,
} from '../../../../test/support/mediaFiles.js';
import { createUploadRequest } from '../../../../test/support/nodeUploads.js';
import { DAY_MS, HOUR_MS } from '../../../common/time.js';
import { MAX_TASK_ATTEMPTS } from '../../core/taskQueues.js';
import {
  createMediaStoreFor,
  createPhotoRequest,
  getPost,
  runProcessingTask,
  uploadAndProcess,
} from './uploadHelpers.js';

let author;

beforeEach(async () => {
  jest.spyOn(logger, 'debug').mockImplementation();
  author = await fixtures.createUser({ subPriceCents: 499 });
});

const signServedFile = (post) => backend.context.objectStorage.signUrl(post.media[0].fullKey);

test('photos are published in order, with their crop, alt text and hashtags', async () => {
  const crop = { x: 0, y: 0, width: 0.5, height: 1 };
  const files = [
    { path: await generatePhoto(), crop, altText: 'A red wall' },
    await generatePhoto(),
  ];

  const post = await uploadAndProcess(
    author,
    createUploadRequest(author, 'image', files, { caption: 'Walls #Café' }),
  );

  expect(post).toMatchObject({
    status: 'published',
    hashtags: ['café'],
    aspectRatio: 200 / 300,
    publishedAt: clock.now(),
    media: [{ width: 200, altText: 'A red wall' }, { width: 400 }],
  });
});

test('only the served files remain after publication', async () => {
  const post = await uploadAndProcess(
    author,
    createUploadRequest(author, 'short_video', [await generateVideo()]),
  );

  expect((await fixtures.listMediaKeys(post.id)).sort()).toEqual([...post.mediaKeys].sort());
});

test('a viewer can renew the link of every served file', async () => {
  const post = await uploadAndProcess(author, await createPhotoRequest(author));

  const { links } = await callAs(await fixtures.createUser(), 'signMediaKeys', {
    keys: post.mediaKeys,
  });

  const responses = await Promise.all(links.map(({ url }) => fetch(url)));
  expect(responses.map(({ headers }) => headers.get('content-type'))).toEqual([
    'image/jpeg',
    'image/jpeg',
  ]);
});

test('the 24 hours of a story start at publication', async () => {
  const request = createUploadRequest(author, 'story', [await generateVideo()]);
  await createMediaStoreFor(author).upload(request);
  clock.advance(HOUR_MS);

  await backend.runBackgroundWork();

  expect((await getPost(request)).expiresAt).toBe(clock.now() + DAY_MS);
});

test('an audio post uses the uploaded cover', async () => {
  const files = [await generateAudio(), { path: await generatePhoto(), mediaType: 'image' }];

  const post = await uploadAndProcess(author, createUploadRequest(author, 'audio', files));

  expect(post).toMatchObject({
    durationSec: 4,
    media: [{ type: 'audio', width: 400, height: 300 }],
  });
});

test('a long video that qualifies is remuxed whole', async () => {
  const path = await generateVideo({ durationSec: 200, frameRate: 1 });

  const post = await uploadAndProcess(author, createUploadRequest(author, 'long_video', [path]));

  expect((await probeFile(await signServedFile(post))).video).toMatchObject({
    profile: 'Constrained Baseline',
    nb_frames: '200',
  });
});

test('a long transcode is split into tasks and joined without losing a frame', async () => {
  const path = await generateVideo({ durationSec: 800, frameRate: 1, turnsBlueAtSec: 400 });
  const trim = { startSec: 10, endSec: 790 };

  const post = await uploadAndProcess(
    author,
    createUploadRequest(author, 'long_video', [{ path, trim }]),
  );

  const url = await signServedFile(post);
  expect(await listFrameColors(url)).toEqual([
    ...Array(390).fill('red'),
    ...Array(390).fill('blue'),
  ]);
  expect(Number((await probeFile(url)).audio.duration)).toBeCloseTo(780, 0);
});

test.each([
  ['a text file', 'not a video', 'file-unreadable'],
  ['an empty file', '', 'file-empty'],
])(
  '%s named clip.mp4 fails with its reason and leaves no file',
  async (_name, content, failureReason) => {
    const request = createUploadRequest(author, 'short_video', [
      await writeTemporaryFile('clip.mp4', content),
    ]);

    expect(await uploadAndProcess(author, request)).toMatchObject({
      status: 'failed',
      failureReason,
    });
    expect(await fixtures.listMediaKeys(request.postId)).toEqual([]);
  },
);

test('an uploaded file that is cut off fails as unreadable', async () => {
  const codecOptions = ['-c:v', 'libx264', '-movflags', '+faststart'];
  const bytes = await readFile(await generateVideo({ durationSec: 10, codecOptions }));
  const path = await writeTemporaryFile('clip.mp4', bytes.subarray(0, bytes.length / 2));

  const post = await uploadAndProcess(author, createUploadRequest(author, 'story', [path]));

  expect(post.failureReason).toBe('file-unreadable');
});

test('a 61 s story fails untrimmed, and a retry with a trim publishes the same post', async () => {
  const request = createUploadRequest(author, 'story', [
    await generateVideo({ durationSec: 61, frameRate: 1 }),
  ]);
  expect((await uploadAndProcess(author, request)).failureReason).toBe('too-long');

  const files = [{ ...request.files[0], trim: { startSec: 0, endSec: 60 } }];
  await uploadAndProcess(author, { ...request, attemptId: randomUUID(), files });

  expect(await fixtures.listDocuments('posts')).toMatchObject([
    { status: 'published', durationSec: 60, failureReason: null },
  ]);
});

test('a fault of the server is retried, and fails the post on the last delivery', async () => {
  const request = createUploadRequest(author, 'story', [await generateVideo()]);
  await createMediaStoreFor(author).upload(request);
  const logError = jest.spyOn(logger, 'error').mockImplementation();
  const ffprobePath = await writeTemporaryFile('not-executable', '');

  await expect(runProcessingTask(request, { ffprobePath })).rejects.toThrow('EACCES');
  await runProcessingTask(request, { ffprobePath, retryCount: MAX_TASK_ATTEMPTS - 1 });

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('EACCES'));

  expect(await getPost(request)).toMatchObject({
    status: 'failed',
    failureReason: 'processing-failed',
  });
});

test('a job that never finishes fails after two hours', async () => {
  const request = await createPhotoRequest(author);
  await createMediaStoreFor(author).upload(request);

  clock.advance(2 * HOUR_MS);
  await fixtures.runSchedule('failStalledPosts');

  expect(await getPost(request)).toMatchObject({
    status: 'failed',
    failureReason: 'processing-failed',
  });
});

test('a task that is delivered again keeps the published post and its files', async () => {
  const request = await createPhotoRequest(author);
  const post = await uploadAndProcess(author, request);
  clock.advance(HOUR_MS);

  await runProcessingTask(request);

  expect(await getPost(request)).toEqual(post);
  expect(await fixtures.listMediaKeys(post.id)).toHaveLength(2);
});
