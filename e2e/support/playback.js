import { expect, fixtures } from './app.js';
import { getButton } from './buttons.js';

/** Returns the state of every video element on the page. */
export function listVideos(page) {
  return page.locator('video').evaluateAll((videos) =>
    videos.map((video) => ({
      url: video.currentSrc,
      isPaused: video.paused,
      isMuted: video.muted,
      positionSec: video.currentTime,
      rate: video.playbackRate,
      frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
    })),
  );
}

export async function listPlayingVideos(page) {
  return (await listVideos(page)).filter(({ isPaused }) => !isPaused);
}

/** Waits until the post's video is the only one playing and has decoded frames, and returns it. */
export async function waitUntilPlaying(page, post) {
  const isPostPlaying = ({ url, positionSec, frameCount }) =>
    url.includes(post.id) && positionSec > 0 && frameCount > 1;
  await expect.poll(async () => (await listPlayingVideos(page)).map(isPostPlaying)).toEqual([true]);
  return (await listPlayingVideos(page))[0];
}

/** Creates a post, and opens its Post Detail as a new viewer, who subscribes if `isSubscriber`. */
export async function openNewPost(
  openApp,
  { isSubscriber, isAutoplayOff, hasTouch, ...postOptions },
) {
  const post = await fixtures.createPublishedPost(postOptions);
  const viewer = await fixtures.createUser({ credits: 5 });
  if (isSubscriber) await fixtures.buySubscription(viewer, post.authorId);
  if (isAutoplayOff) {
    await fixtures.updateDocument(`users/${viewer.id}/preferences/data`, { isAutoplayOff });
  }
  const page = await openApp(viewer, {
    route: 'PostDetail',
    params: { postId: post.id },
    hasTouch,
  });
  return { page, post, viewer };
}

export function getPostImage(page, post) {
  return page.locator(`img[src*="posts/${post.id}/"]`).filter({ visible: true }).last();
}

export async function chooseMenuItem(page, name) {
  await getButton(page, 'Post options').last().click();
  await page.getByRole('menuitem', { name }).click();
}

export function isCaptureBlocked(page) {
  return page.evaluate(() => globalThis.fondlyDev.adapters.screenCapture.isBlocked);
}

/** Taps the scrubber one pixel after `positionSec`. */
export async function seekTo(page, positionSec) {
  const slider = page.getByRole('slider', { name: 'Position' });
  const durationSec = Number(await slider.getAttribute('aria-valuemax'));
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: (width * positionSec) / durationSec + 1, y: height / 2 } });
}

/** Creates a post whose name, price, counts and caption stress the layout. */
export async function createLongTextPost({ author, ...options } = {}) {
  const displayName = 'Wolfeschlegelsteinhausenbergerdorff the Third';
  const { id } = await fixtures.createPublishedPost({
    author: author ?? (await fixtures.createUser({ displayName, subPriceCents: 9900 })),
    caption: 'The last ten steps before the summit, with @maya and far too much wind. #travel',
    ...options,
  });
  await fixtures.updateDocument(`posts/${id}`, { loveCount: 1_234_567, commentCount: 45_678 });
  return fixtures.getDocument(`posts/${id}`);
}
