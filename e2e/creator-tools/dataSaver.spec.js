import { generatePhoto, removeTemporaryFiles } from '../../test/support/mediaFiles.js';
import { composePost, listPosts, waitForOnlyPost } from '../publishing/composer.js';
import { expect, fixtures, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { createFollowedPost } from '../support/discovery.js';
import { listVideos, waitUntilPlaying } from '../support/playback.js';

test.afterAll(removeTemporaryFiles);

test('without autoplay the feed holds no player, and a tapped video plays', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost({ kind: 'long_video' });
  const page = await openApp(viewer, { route: 'DataSaver' });

  await page.getByRole('switch', { name: 'Don’t autoplay' }).click();
  await getButton(page, 'Back').click();

  await expect(page.getByText(post.caption)).toBeVisible();
  expect(await listVideos(page)).toEqual([]);
  await getButton(page, `Video by ${author.displayName}`).click();
  await waitUntilPlaying(page, post);
});

test('with Wi-Fi only on, an upload waits on mobile data and starts on Wi-Fi', async ({
  openApp,
}) => {
  const author = await fixtures.createUser();
  const page = await openApp(author, { route: 'DataSaver' });
  const reportWifi = (isWifi) =>
    page.evaluate((state) => globalThis.fondlyDev.adapters.network.overrideState(state), {
      isWifi,
    });
  await page.getByRole('switch', { name: 'Upload on Wi-Fi only' }).click();
  await getButton(page, 'Back').click();
  await reportWifi(false);
  await composePost(page, 'Image', await generatePhoto());
  await getButton(page, 'Publish').click();
  await page.getByText('Waiting for Wi-Fi').last().waitFor();
  expect(await listPosts(author)).toEqual([]);

  await reportWifi(true);

  await waitForOnlyPost(author);
});
