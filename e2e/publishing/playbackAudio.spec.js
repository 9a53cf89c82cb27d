import { MINUTE_MS } from '../../functions/common/time.js';
import { advanceClock, expect, fixtures, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { createFollowedPost } from '../support/discovery.js';
import { listVideos, openNewPost, waitUntilPlaying } from '../support/playback.js';

async function getPositionSec(page) {
  return Number(await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'));
}

test('audio continues in the mini player and the system controls after leaving the post', async ({
  openApp,
}) => {
  const { page } = await openNewPost(openApp, { kind: 'audio', caption: 'Monday groove' });
  await getButton(page, 'Play').click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);

  await getButton(page, 'Back').click();

  const miniPlayer = page.getByRole('region', { name: 'Now playing' });
  await expect(getButton(miniPlayer, 'Pause')).toBeVisible();
  expect(
    await page.evaluate(() => [
      navigator.mediaSession.metadata.title,
      navigator.mediaSession.playbackState,
    ]),
  ).toEqual(['Monday groove', 'playing']);
});

test('the feed holds no video player while audio plays', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost({ kind: 'long_video' });
  await fixtures.createPublishedPost({ author, kind: 'audio' });
  const page = await openApp(viewer, { viewport: { width: 390, height: 1200 } });
  await waitUntilPlaying(page, post);

  await getButton(page, 'Play').click();

  await expect.poll(() => listVideos(page)).toEqual([]);
});

test('audio keeps its position when its link is renewed', async ({ openApp }) => {
  const { page, post } = await openNewPost(openApp, { kind: 'audio' });
  await getButton(page, 'Skip forward 15 seconds').click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(15);
  const renewedDownload = page.waitForResponse(new RegExp(`${post.id}/media.m4a`));

  await advanceClock(11 * MINUTE_MS, page);

  expect((await renewedDownload).ok()).toBe(true);
  const renewalSec = await getPositionSec(page);
  await expect.poll(() => getPositionSec(page)).not.toBe(renewalSec);
  expect(await getPositionSec(page)).toBeGreaterThan(renewalSec);
});
