import { MINUTE_MS } from '../../functions/common/time.js';
import { getSubscribeButton } from '../billing/purchaseActions.js';
import { advanceClock, expect, fixtures, navigate, test } from '../support/app.js';
import { createFollowedPost } from '../support/discovery.js';
import {
  getButton,
  isCaptureBlocked,
  listPlayingVideos,
  listVideos,
  openNewPost,
  waitUntilPlaying,
} from '../support/playback.js';

const EXCLUSIVE_VIDEO = { kind: 'long_video', access: 'exclusive' };
const PAUSED_VIDEO = { kind: 'long_video', isAutoplayOff: true };
// Two thirds of the 45 s sample.
const SEEK_TARGET_SEC = 30;

async function seekToTwoThirds(page) {
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: (width * 2) / 3 + 1, y: height / 2 } });
}

test(
  'after a sandbox purchase the exclusive video plays without a restart',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { page, post } = await openNewPost(openApp, EXCLUSIVE_VIDEO);

    await getSubscribeButton(page).click();

    expect((await waitUntilPlaying(page, post)).isMuted).toBe(false);
  },
);

test('the feed plays only the visible video, muted', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost({ kind: 'short_video' });
  const newerPost = await fixtures.createPublishedPost({ author, kind: 'short_video' });
  const page = await openApp(viewer);
  await waitUntilPlaying(page, newerPost);

  await page.getByText(post.caption).scrollIntoViewIfNeeded();

  expect((await waitUntilPlaying(page, post)).isMuted).toBe(true);
});

test('a playing video pauses when the user changes tab', async ({ openApp }) => {
  const { viewer, post } = await createFollowedPost({ kind: 'long_video' });
  const page = await openApp(viewer);
  await waitUntilPlaying(page, post);

  await page.getByRole('tab', { name: /^Notifications/ }).click();

  await expect.poll(() => listVideos(page)).toMatchObject([{ isPaused: true }]);
});

test('a seek at minute 11 uses a renewed link and keeps its position', async ({ openApp }) => {
  const { page, post } = await openNewPost(openApp, { ...EXCLUSIVE_VIDEO, isSubscriber: true });
  const { url: firstUrl } = await waitUntilPlaying(page, post);
  await getButton(page, 'Show controls').click();
  await getButton(page, 'Pause').click();
  await advanceClock(11 * MINUTE_MS, page);
  expect((await fetch(firstUrl)).status).toBe(403);

  await seekToTwoThirds(page);

  await expect.poll(async () => (await listVideos(page))[0].url).not.toBe(firstUrl);
  await getButton(page, 'Play').click();
  const { url, positionSec } = await waitUntilPlaying(page, post);
  expect(positionSec).toBeGreaterThanOrEqual(SEEK_TARGET_SEC);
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

test('a long video starts where it was left', async ({ openApp }) => {
  const { page, post } = await openNewPost(openApp, PAUSED_VIDEO);
  await seekToTwoThirds(page);
  await expect(page.getByText('0:30 / 0:45')).toBeVisible();
  await getButton(page, 'Back').click();

  await navigate(page, 'PostDetail', { postId: post.id, shouldPlay: true });

  const { positionSec } = await waitUntilPlaying(page, post);
  expect(positionSec).toBeGreaterThanOrEqual(SEEK_TARGET_SEC);
});

test('full screen keeps the chosen speed', async ({ openApp }) => {
  const { page, post } = await openNewPost(openApp, PAUSED_VIDEO);
  await getButton(page, 'Speed 1×').click();

  await getButton(page, 'Full screen').click();
  await getButton(page, 'Play').click();

  expect((await waitUntilPlaying(page, post)).rate).toBe(1.25);
  const { height } = await page.locator('video').last().boundingBox();
  expect(height).toBe(page.viewportSize().height);
});

test('a video that failed to load plays after Retry', async ({ openApp }) => {
  const post = await fixtures.createPublishedPost({ kind: 'long_video' });
  const page = await openApp(await fixtures.createUser());
  await page.route('**/*.mp4?*', (route) => route.abort());
  await page.route('**/signMediaKeys', (route) => route.abort());
  const automaticRenewal = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/signMediaKeys'),
  );
  await navigate(page, 'PostDetail', { postId: post.id });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await automaticRenewal;
  await page.unroute('**/*.mp4?*');
  await page.unroute('**/signMediaKeys');

  await getButton(page, 'Retry').click();

  await waitUntilPlaying(page, post);
});

test('the short video pager plays the next video after a swipe', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost({ kind: 'short_video' });
  const newerPost = await fixtures.createPublishedPost({ author, kind: 'short_video' });
  const page = await openApp(viewer);
  await getButton(page, `Short video by ${author.displayName}`).first().click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await waitUntilPlaying(page, newerPost);
  await expect(page.getByText(post.caption)).toHaveCount(2);

  await page.mouse.wheel(0, page.viewportSize().height);

  expect((await waitUntilPlaying(page, post)).isMuted).toBe(false);
});

test('screen capture is blocked only while exclusive media is shown', async ({ openApp }) => {
  const { page } = await openNewPost(openApp, { access: 'exclusive', isSubscriber: true });
  await expect.poll(() => isCaptureBlocked(page)).toBe(true);
  await page
    .getByRole('button', { name: /Get more$/ })
    .last()
    .click();
  await expect(getButton(page, 'Close')).toBeVisible();
  expect(await isCaptureBlocked(page)).toBe(true);
  await getButton(page, 'Close').click();

  await navigate(page, 'DataSaver');

  await expect.poll(() => isCaptureBlocked(page)).toBe(false);
});

test('Retry reloads a failed video whose renewed link is identical', async ({ openApp }) => {
  const post = await fixtures.createPublishedPost({ kind: 'long_video' });
  const viewer = await fixtures.createUser();
  const signedLinks = await fixtures.call(viewer, 'signMediaKeys', { keys: post.mediaKeys });
  const page = await openApp(viewer);
  await page.route('**/*.mp4?*', (route) => route.abort());
  await page.route('**/signMediaKeys', (route) => route.fulfill({ json: { result: signedLinks } }));
  const renewedUrl = signedLinks.links.find(({ key }) => key.endsWith('.mp4')).url;
  const renewedLoad = page.waitForEvent('requestfailed', (request) => request.url() === renewedUrl);
  await navigate(page, 'PostDetail', { postId: post.id });
  await renewedLoad;
  await page.unroute('**/*.mp4?*');

  await getButton(page, 'Retry').click();

  await waitUntilPlaying(page, post);
});
