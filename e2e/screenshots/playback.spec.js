import { fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/playback.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

async function findPostId(fields) {
  const posts = await fixtures.listDocuments('posts');
  const isMatch = (post) => Object.entries(fields).every(([name, value]) => post[name] === value);
  return posts.find(isMatch).id;
}

const goBack = (page) => page.evaluate(() => globalThis.fondlyDev.navigationRef.goBack());

test('cards', async ({ openApp }) => {
  const displayName = 'Wolfeschlegelsteinhausenbergerdorff the Third';
  const author = await fixtures.createUser({ displayName, subPriceCents: 9900 });
  const viewer = await fixtures.createUser({ credits: 12_345 });
  const cards = {
    carousel: { photos: ['mountain-trail', 'cat', 'rocket'], caption: 'مرحبا بالعالم #سفر @maya' },
    locked: { kind: 'long_video', access: 'exclusive', caption: 'The whole route. #travel' },
    audio: { kind: 'audio', caption: 'A groove for your Monday. '.repeat(8) },
    video: { kind: 'short_video', caption: 'The last ten steps.' },
  };
  for (const options of Object.values(cards)) {
    const { id } = await fixtures.createPublishedPost({ author, ...options });
    await fixtures.updateDocument(`posts/${id}`, { loveCount: 1_234_567, commentCount: 45_678 });
  }
  await fixtures.followUser(viewer, author.id);
  const page = await openApp(viewer);
  for (const [name, { caption }] of Object.entries(cards).reverse()) {
    await page.setViewportSize({ width: 360, height: 640 });
    const card = page.getByRole('article').filter({ hasText: caption });
    await card.evaluate((element) => element.scrollIntoView());
    await takeScreenshots(page, `playback/card-${name}`);
  }
  await navigate(page, 'SavedPosts');
  await page.getByText('No saved posts yet').waitFor();
  await takeScreenshots(page, 'playback/saved-empty');
});

test('players', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' });
  async function openPost(fields, route = 'PostDetail') {
    await navigate(page, route, { postId: await findPostId(fields) });
  }

  await openPost({ kind: 'long_video', access: 'free' });
  await getButton(page, 'Show controls').click();
  await getButton(page, 'Pause').click();
  await takeScreenshots(page, 'playback/video');
  await getButton(page, 'Full screen').click();
  await takeScreenshots(page, 'playback/video-full-screen');
  await getButton(page, 'Exit full screen').click();
  await goBack(page);

  await openPost({ kind: 'short_video', authorId: 'biscuit_and_co' }, 'ShortVideos');
  await getButton(page, 'Pause').click();
  await takeScreenshots(page, 'playback/short-video');
  await goBack(page);

  await openPost({ kind: 'audio', access: 'free' });
  await getButton(page, 'Skip forward 15 seconds').click();
  await getButton(page, 'Pause').click();
  await takeScreenshots(page, 'playback/audio');
  await goBack(page);
  await takeScreenshots(page, 'playback/mini-player');

  await openPost({ kind: 'audio', access: 'exclusive' });
  await getButton(page, 'Close').waitFor();
  await takeScreenshots(page, 'playback/locked');
  await goBack(page);
  await goBack(page);

  await openPost({ kind: 'image', access: 'exclusive', authorId: 'maya' });
  await getButton(page, 'Post options').waitFor();
  await takeScreenshots(page, 'playback/photo');
  await page
    .getByRole('button', { name: /^Photo.* by Maya/ })
    .first()
    .click();
  await takeScreenshots(page, 'playback/photo-viewer');
  await goBack(page);
  await getButton(page, 'Post options').click();
  await takeScreenshots(page, 'playback/menu');
  await page.getByRole('menuitem', { name: 'Edit caption' }).click();
  await takeScreenshots(page, 'playback/edit-caption');
});

test('stories and settings', async ({ openApp }) => {
  const viewer = { id: 'sam' };
  for (const { id, kind } of (await fixtures.listDocuments('posts')).slice(0, 16)) {
    if (kind !== 'story') await fixtures.savePost(viewer, id);
  }
  const page = await openApp(viewer);
  await getButton(page, 'Add a story').waitFor();
  await takeScreenshots(page, 'playback/story-bar');

  for (const [name, userId] of Object.entries({ story: 'maya', 'story-locked': 'yuki_brews' })) {
    await navigate(page, 'StoryViewer', { userId });
    await getButton(page, 'Pause').click();
    await takeScreenshots(page, `playback/${name}`);
    await goBack(page);
  }
  await navigate(page, 'DataSaver');
  await page.getByRole('switch').first().click();
  await takeScreenshots(page, 'playback/data-saver');
  await takeStateScreenshots(page, 'playback/saved', {
    route: 'SavedPosts',
    callable: 'listSavedPosts',
  });
  await page.getByRole('button', { name: / by / }).first().waitFor();
  await takeScreenshots(page, 'playback/saved');
  await takeStateScreenshots(page, 'playback/post', {
    route: 'PostDetail',
    params: { postId: 'deleted' },
    callable: 'getPost',
  });
  await page.getByText('This post isn’t available').waitFor();
  await takeScreenshots(page, 'playback/post-gone');
});

test('player states', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await takeStateScreenshots(page, 'playback/story', {
    route: 'StoryViewer',
    params: { userId: 'sam' },
    callable: 'listStories',
  });
  await page.getByText('This story has ended').waitFor();
  await takeScreenshots(page, 'playback/story-ended');
  await goBack(page);

  await takeStateScreenshots(page, 'playback/short-video', {
    route: 'ShortVideos',
    params: { postId: 'deleted' },
    callable: 'getPost',
  });
  await goBack(page);

  await page.route('**/*.mp4?*', (route) => route.abort());
  const postId = await findPostId({ kind: 'long_video', access: 'free' });
  await navigate(page, 'PostDetail', { postId });
  await getButton(page, 'Retry').waitFor();
  await takeScreenshots(page, 'playback/video-error');
});
