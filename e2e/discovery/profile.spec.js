import { expect, fixtures, getCallableUrl, test } from '../support/app.js';
import { createFollowedPost, suspendCallable } from '../support/discovery.js';

async function openNewProfile(openApp) {
  const creator = await fixtures.createUser();
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer, { route: 'Profile', params: { userId: creator.id } });
  await page.getByRole('button', { name: '0 Followers' }).waitFor();
  return { creator, viewer, page };
}

test('a follow shows before the server answers, then in the follower list', async ({ openApp }) => {
  const { viewer, page } = await openNewProfile(openApp);
  const resumeRequests = await suspendCallable(page, 'followUser');

  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Following', exact: true })).toBeVisible();

  const response = page.waitForResponse(getCallableUrl('followUser'));
  resumeRequests();
  await response;
  await page.getByRole('button', { name: '1 Follower' }).click();
  await expect(page.getByRole('button', { name: `@${viewer.handle}` })).toBeVisible();
});

test('a follow that fails is undone and explained', async ({ openApp }) => {
  const { page } = await openNewProfile(openApp);
  await page.route(getCallableUrl('followUser'), (request) => request.abort());

  await page.getByRole('button', { name: 'Follow', exact: true }).click();

  await expect(page.getByText('We couldn’t reach Fondly.')).toBeVisible();
  await expect(page.getByRole('button', { name: '0 Followers' })).toBeVisible();
});

test('a profile link opens the profile after sign-in', async ({ openApp }) => {
  const creator = await fixtures.createUser({ displayName: 'Linked Creator' });

  const page = await openApp(await fixtures.createUser(), { path: `/profile/${creator.handle}` });

  await expect(page.getByRole('heading', { name: 'Linked Creator' })).toBeVisible();
});

test('a new name and photo reach the posts that a follower sees', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost();
  const authorPage = await openApp(author, { route: 'EditProfile' });

  const fileChooser = authorPage.waitForEvent('filechooser');
  await authorPage.getByRole('button', { name: 'Add a photo' }).click();
  await (await fileChooser).setFiles('dev/seed/photos/cat.jpg');
  await authorPage.getByRole('button', { name: 'Change photo' }).waitFor();
  await authorPage.getByLabel('Name', { exact: true }).fill('  Renamed Author ');
  await authorPage.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await fixtures.getDocument(`posts/${post.id}`)).author)
    .toMatchObject({ displayName: 'Renamed Author', avatarKey: expect.any(String) });
  const viewerPage = await openApp(viewer);
  await expect(viewerPage.getByText('Renamed Author').first()).toBeVisible();
});
