import { expect, fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { createFollowedPost } from '../support/discovery.js';

test('a post saved from the feed is listed in Saved posts', async ({ openApp }) => {
  const { author, viewer } = await createFollowedPost();
  const page = await openApp(viewer);

  await getButton(page, 'Save post').click();
  await navigate(page, 'SavedPosts');

  await expect(page.getByRole('heading', { name: 'Saved posts' })).toBeVisible();
  await expect(getButton(page, `Photo by ${author.displayName}`)).toBeVisible();
});

test('a post that is no longer saved leaves the list', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost();
  await fixtures.savePost(viewer, post.id);
  const page = await openApp(viewer, { route: 'SavedPosts' });
  await getButton(page, `Photo by ${author.displayName}`).click();

  await getButton(page, 'Remove from saved').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('No saved posts yet')).toBeVisible();
});
