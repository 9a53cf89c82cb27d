import { expect, fixtures, test } from '../support/app.js';
import { createFollowedPost } from '../support/discovery.js';
import { getButton, listVideos, waitUntilPlaying } from '../support/playback.js';

test('without autoplay the feed holds no player, and a tapped video plays', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost({ kind: 'long_video' });
  const page = await openApp(viewer, { route: 'DataSaver' });

  await page.getByRole('switch', { name: 'Don’t autoplay videos' }).click();
  await getButton(page, 'Back').click();

  await expect(page.getByText(post.caption)).toBeVisible();
  expect(await listVideos(page)).toEqual([]);
  await getButton(page, `Video by ${author.displayName}`).click();
  await waitUntilPlaying(page, post);
});

test('the Wi-Fi switch is stored with the account', async ({ openApp }) => {
  const user = await fixtures.createUser();
  const page = await openApp(user, { route: 'DataSaver' });

  await page.getByRole('switch', { name: 'Upload on Wi-Fi only' }).click();

  await expect
    .poll(() => fixtures.getDocument(`users/${user.id}/preferences/data`))
    .toMatchObject({ isUploadWifiOnly: true });
});
