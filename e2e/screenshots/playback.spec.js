import { fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { createLongTextPost } from '../support/playback.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

const VIDEO_URL_PATTERN = '**/*.mp4?*';

async function openPost(openApp, route, postOptions) {
  const post = await createLongTextPost(postOptions);
  const viewer = await fixtures.createUser({ credits: 12_345 });
  return { post, page: await openApp(viewer, { route, params: { postId: post.id } }) };
}

test('a long video', async ({ openApp }) => {
  const { page } = await openPost(openApp, 'PostDetail', { kind: 'long_video' });
  await getButton(page, 'Show controls').click();
  await getButton(page, 'Pause').click();
  await takeScreenshots(page, 'playback/video');

  await getButton(page, 'Full screen').click();
  await takeScreenshots(page, 'playback/video-full-screen');
});

test('a short video', async ({ openApp }) => {
  const options = { kind: 'short_video', clip: 'two-dogs-vertical' };
  const { page } = await openPost(openApp, 'ShortVideos', options);
  await getButton(page, 'Pause').click();
  await takeScreenshots(page, 'playback/short-video');
});

test('a locked short video', async ({ openApp }) => {
  const options = { kind: 'short_video', access: 'exclusive' };
  const { page } = await openPost(openApp, 'ShortVideos', options);
  await page.getByText('For subscribers').first().waitFor();
  await takeScreenshots(page, 'playback/short-video-locked');
});

for (const [name, route, kind] of [
  ['video', 'PostDetail', 'long_video'],
  ['short-video', 'ShortVideos', 'short_video'],
]) {
  test(`a player error in ${route}`, async ({ openApp }) => {
    const post = await createLongTextPost({ kind });
    const page = await openApp(await fixtures.createUser());
    await page.route(VIDEO_URL_PATTERN, (request) => request.abort());
    await navigate(page, route, { postId: post.id });
    await getButton(page, 'Retry').waitFor();
    await takeScreenshots(page, `playback/${name}-player-error`);
  });
}

test('audio and the mini player', async ({ openApp }) => {
  const { page } = await openPost(openApp, 'PostDetail', { kind: 'audio' });
  await getButton(page, 'Skip forward 15 seconds').click();
  await getButton(page, 'Pause').click();
  await takeScreenshots(page, 'playback/audio');

  await getButton(page, 'Back').click();
  await takeScreenshots(page, 'playback/mini-player');
});

test('the image viewer', async ({ openApp }) => {
  const photos = ['mountain-trail', 'cat', 'rocket'];
  const { page } = await openPost(openApp, 'PostDetail', { photos });
  await page
    .getByRole('button', { name: /^Photo 1 of 3/ })
    .last()
    .click();
  await page.getByText('1 of 3').waitFor();
  await takeScreenshots(page, 'playback/image-viewer');
});

test('the states of the image viewer', async ({ openApp }) => {
  await takeStateScreenshots(await openApp(await fixtures.createUser()), 'playback/image-viewer', {
    route: 'ImageViewer',
    params: { postId: 'deleted', index: 0 },
    callable: 'getPost',
  });
});

test('the states of the short video pager', async ({ openApp }) => {
  await takeStateScreenshots(await openApp(await fixtures.createUser()), 'playback/short-video', {
    route: 'ShortVideos',
    params: { postId: 'deleted' },
    callable: 'getPost',
  });
});
