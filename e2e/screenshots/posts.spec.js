import { fixtures, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { takeListenerStateScreenshots } from '../support/listenerScreenshots.js';
import { createLongTextPost } from '../support/playback.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

const CARDS = {
  carousel: {
    photos: ['mountain-trail', 'cat', 'rocket'],
    caption: 'مرحبا بالعالم #سفر @maya #travel',
  },
  locked: { kind: 'long_video', access: 'exclusive' },
  audio: { kind: 'audio' },
  video: { kind: 'short_video' },
};

for (const [name, postOptions] of Object.entries(CARDS)) {
  test(`the ${name} card`, async ({ openApp }) => {
    const post = await createLongTextPost(postOptions);
    const viewer = await fixtures.createUser({ credits: 12_345 });
    await fixtures.followUser(viewer, post.authorId);
    const page = await openApp(viewer, { viewport: { width: 360, height: 640 } });
    await page.getByRole('article').evaluate((card) => card.scrollIntoView());
    await takeScreenshots(page, `posts/card-${name}`);
  });
}

test('an own post, its menu and its caption editor', async ({ openApp }) => {
  const author = await fixtures.createUser({ displayName: 'Noor Haddad', subPriceCents: 499 });
  const post = await createLongTextPost({ author, access: 'exclusive' });
  const page = await openApp(author, { route: 'PostDetail', params: { postId: post.id } });
  await getButton(page, 'Post options').waitFor();
  await takeScreenshots(page, 'posts/detail');

  await getButton(page, 'Post options').click();
  await takeScreenshots(page, 'posts/menu');

  await page.getByRole('menuitem', { name: 'Edit caption' }).click();
  await takeScreenshots(page, 'posts/edit-caption');
});

test('an own post that is processing', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const { id: postId } = await fixtures.createPublishedPost({
    author,
    kind: 'long_video',
    caption: 'The whole route',
  });
  const upload = { processingProgress: 0.4 };
  await fixtures.updateDocument(`posts/${postId}`, {
    status: 'processing',
    upload,
    media: [],
    publishedAt: null,
  });
  const page = await openApp(author, { route: 'PostDetail', params: { postId } });
  await page.getByText('Processing · 40%').waitFor();
  await takeScreenshots(page, 'posts/detail-processing');
});

test('a locked post', async ({ openApp }) => {
  const post = await createLongTextPost({ kind: 'audio', access: 'exclusive' });
  const params = { postId: post.id };
  const page = await openApp(await fixtures.createUser(), { route: 'PostDetail', params });
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').waitFor({ state: 'hidden' });
  await takeScreenshots(page, 'posts/detail-locked');
});

for (const [name, route] of Object.entries({
  detail: 'PostDetail',
  'edit-caption': 'EditCaption',
})) {
  test(`the states of ${route}`, async ({ openApp }) => {
    const page = await openApp(await fixtures.createUser());
    await takeStateScreenshots(page, `posts/${name}`, {
      route,
      params: { postId: 'deleted' },
      callable: 'getPost',
    });
    await page.getByText('This post isn’t available').waitFor();
    await takeScreenshots(page, `posts/${name}-gone`);
  });
}

test('saved posts', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const photoPosts = ['cat', 'rocket', 'fig-bowl'].map((name) => ({ photos: [name] }));
  for (const postOptions of [...photoPosts, ...Object.values(CARDS)]) {
    await fixtures.savePost(viewer, (await fixtures.createPublishedPost(postOptions)).id);
  }
  const page = await openApp(viewer, { route: 'SavedPosts' });
  await page
    .getByRole('button', { name: /^Audio by / })
    .last()
    .waitFor();
  await takeScreenshots(page, 'posts/saved');
});

test('the states of saved posts', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await takeStateScreenshots(page, 'posts/saved', {
    route: 'SavedPosts',
    callable: 'listSavedPosts',
  });
  await page.getByText('No saved posts yet').waitFor();
  await takeScreenshots(page, 'posts/saved-empty');
});

test('Data saver', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'DataSaver' });
  await page.getByRole('switch').first().click();
  await takeScreenshots(page, 'posts/data-saver');
});

test('the states of Data saver', async ({ openApp }) => {
  await takeListenerStateScreenshots(await openApp(), 'posts/data-saver', {
    user: await fixtures.createUser(),
    route: 'DataSaver',
    collectionName: 'preferences',
  });
});
