import { expect, fixtures, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { pinchOut } from '../support/gestures.js';
import { chooseMenuItem, getPostImage, openNewPost } from '../support/playback.js';

async function openOwnPost(openApp, postOptions) {
  const author = await fixtures.createUser({ subPriceCents: 499 });
  const post = await fixtures.createPublishedPost({ author, ...postOptions });
  const page = await openApp(author, { route: 'PostDetail', params: { postId: post.id } });
  return { page, getStoredPost: () => fixtures.getDocument(`posts/${post.id}`) };
}

test('a post link opens the post after sign-in', async ({ openApp }) => {
  const post = await fixtures.createPublishedPost();

  const page = await openApp(await fixtures.createUser(), { path: `/post/${post.id}` });

  await expect(page.getByRole('heading', { name: 'Post', exact: true })).toBeVisible();
  await expect(getPostImage(page, post)).toBeVisible();
});

async function openSecondPhoto(openApp, options) {
  const { page } = await openNewPost(openApp, { photos: ['espresso', 'cat'], ...options });
  await page
    .getByRole('button', { name: /^Photo 2 of 2/ })
    .last()
    .click();
  const photo = page.getByRole('img', { name: /^Photo 2 of 2/ });
  await expect(photo).toBeInViewport({ ratio: 0.99 });
  const getScale = async () =>
    (await photo.locator('img').last().boundingBox()).width / page.viewportSize().width;
  return { page, photo, getScale };
}

test('a double tap zooms the tapped photo of a carousel', async ({ openApp }) => {
  const { photo, getScale } = await openSecondPhoto(openApp);

  await photo.dblclick({ delay: 30 });

  await expect.poll(getScale).toBeGreaterThan(2);
});

test('a pinch zooms a photo', async ({ openApp }) => {
  const { page, photo, getScale } = await openSecondPhoto(openApp, { hasTouch: true });

  await pinchOut(page, photo);

  await expect.poll(getScale).toBeGreaterThan(2);
});

test('an edited caption shows as text, with its hashtag as a link', async ({ openApp }) => {
  const { page } = await openOwnPost(openApp, { caption: 'Old' });
  await chooseMenuItem(page, 'Edit caption');

  await page.getByRole('textbox', { name: 'Caption' }).fill('<b>Morning</b> #Café');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('textbox', { name: 'Caption' })).toBeHidden();
  await page.getByText('<b>Morning</b> #Café').last().getByRole('link').click();
  await expect(page.getByRole('heading', { name: '#café' })).toBeVisible();
});

test('an exclusive post becomes free after a confirmation', async ({ openApp }) => {
  const { page, getStoredPost } = await openOwnPost(openApp, { access: 'exclusive' });

  await chooseMenuItem(page, 'Make free');
  await getButton(page, 'Make free').click();

  await expect(page.getByText('This post is now free.')).toBeVisible();
  expect((await getStoredPost()).access).toBe('free');
});

test('deleting a post returns to the previous screen', async ({ openApp }) => {
  const { page, getStoredPost } = await openOwnPost(openApp);

  await chooseMenuItem(page, 'Delete post');
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await getStoredPost()).toBeNull();
});

test('a free post shares its file', async ({ openApp }) => {
  const { page, post } = await openNewPost(openApp, {});
  await getButton(page, 'Share').last().click();
  const download = page.waitForEvent('download');

  await page.getByRole('menuitem', { name: 'Share photo' }).click();

  expect((await download).suggestedFilename()).toBe(`fondly-${post.author.handle}.jpg`);
});
