import { MINUTE_MS } from '../../functions/common/time.js';
import { createMediaStore } from '../../src/adapters/mediaStore.js';
import { generateVideo, removeTemporaryFiles } from '../../test/support/mediaFiles.js';
import { createUploadRequest, sendPartFromDisk } from '../../test/support/nodeUploads.js';
import { advanceClock, expect, fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import {
  listPlayingVideos,
  listVideos,
  openNewPost,
  seekTo,
  waitUntilPlaying,
} from '../support/playback.js';
import { waitForOnlyPost } from './composer.js';

const MINUTE_11_SEC = 11 * 60;
const VIDEO_URL_PATTERN = '**/*.mp4?*';

test.afterAll(removeTemporaryFiles);

async function publishExclusiveVideo(durationSec) {
  const author = await fixtures.createUser({ subPriceCents: 499 });
  const path = await generateVideo({ size: '64x36', durationSec, frameRate: 2, hasAudio: false });
  const mediaStore = createMediaStore({
    callFunction: (name, data) => fixtures.call(author, name, data),
    sendPart: sendPartFromDisk,
  });
  await mediaStore.upload(
    createUploadRequest(author, 'long_video', [path], { access: 'exclusive' }),
  );
  return waitForOnlyPost(author);
}

test('a seek to minute 11 of an exclusive video uses a renewed link and keeps its position', async ({
  openApp,
}) => {
  const post = await publishExclusiveVideo(MINUTE_11_SEC + 60);
  const viewer = await fixtures.createUser();
  await fixtures.buySubscription(viewer, post.authorId);
  const page = await openApp(viewer, { route: 'PostDetail', params: { postId: post.id } });
  const { url: firstUrl } = await waitUntilPlaying(page, post);
  await getButton(page, 'Show controls').click();
  await getButton(page, 'Pause').click();
  await advanceClock(11 * MINUTE_MS, page);
  expect((await fetch(firstUrl)).status).toBe(403);

  await seekTo(page, MINUTE_11_SEC);

  await expect.poll(async () => (await listVideos(page))[0].url).not.toBe(firstUrl);
  await getButton(page, 'Play').click();
  const { url, positionSec } = await waitUntilPlaying(page, post);
  expect(positionSec).toBeGreaterThanOrEqual(MINUTE_11_SEC);
  expect((await fetch(url)).status).toBe(200);
});

test('a video locks at renewal once it has become exclusive', async ({ openApp }) => {
  const { page, post } = await openNewPost(openApp, { kind: 'short_video' });
  await waitUntilPlaying(page, post);
  await fixtures.call({ id: post.authorId }, 'updatePost', {
    postId: post.id,
    access: 'exclusive',
  });

  await advanceClock(9 * MINUTE_MS, page);

  await expect(getButton(page, 'Unlock for $4.99/month').last()).toBeVisible();
  expect(await listPlayingVideos(page)).toEqual([]);
});

test('a video that failed to load plays after Retry', async ({ openApp }) => {
  const post = await fixtures.createPublishedPost({ kind: 'long_video' });
  const page = await openApp(await fixtures.createUser());
  await page.route(VIDEO_URL_PATTERN, (route) => route.abort());
  await page.route('**/signMediaKeys', (route) => route.abort());
  const automaticRenewal = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/signMediaKeys'),
  );
  await navigate(page, 'PostDetail', { postId: post.id });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await automaticRenewal;
  await page.unroute(VIDEO_URL_PATTERN);
  await page.unroute('**/signMediaKeys');

  await getButton(page, 'Retry').click();

  await waitUntilPlaying(page, post);
});

test('Retry reloads a failed video whose renewed link is identical', async ({ openApp }) => {
  const post = await fixtures.createPublishedPost({ kind: 'long_video' });
  const viewer = await fixtures.createUser();
  const signedLinks = await fixtures.call(viewer, 'signMediaKeys', { keys: post.mediaKeys });
  const page = await openApp(viewer);
  await page.route(VIDEO_URL_PATTERN, (route) => route.abort());
  await page.route('**/signMediaKeys', (route) => route.fulfill({ json: { result: signedLinks } }));
  const renewedUrl = signedLinks.links.find(({ key }) => key.endsWith('.mp4')).url;
  const renewedLoad = page.waitForEvent('requestfailed', (request) => request.url() === renewedUrl);
  await navigate(page, 'PostDetail', { postId: post.id });
  await renewedLoad;
  await page.unroute(VIDEO_URL_PATTERN);

  await getButton(page, 'Retry').click();

  await waitUntilPlaying(page, post);
});
