import { getSubscribeButton } from '../billing/purchaseActions.js';
import { expect, fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { createFollowedPost } from '../support/discovery.js';
import {
  isCaptureBlocked,
  listVideos,
  openNewPost,
  seekTo,
  waitUntilPlaying,
} from '../support/playback.js';

const EXCLUSIVE_VIDEO = { kind: 'long_video', access: 'exclusive' };
const PAUSED_VIDEO = { kind: 'long_video', isAutoplayOff: true };
const SEEK_TARGET_SEC = 30;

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

test('a long video starts where it was left', async ({ openApp }) => {
  const { page, post } = await openNewPost(openApp, PAUSED_VIDEO);
  await seekTo(page, SEEK_TARGET_SEC);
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
