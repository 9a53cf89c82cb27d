import { expect, fixtures, getCallableUrl, signInAs, test } from '../support/app.js';
import { createFollowedPost, suspendCallable, waitUntilStored } from '../support/discovery.js';

test('following a suggested creator fills the feed', async ({ openApp }) => {
  await fixtures.createPublishedPost();
  const page = await openApp(await fixtures.createUser());

  await page.getByRole('button', { name: 'Follow', exact: true }).first().click();
  await page.getByRole('button', { name: 'See posts' }).click();

  await expect(page.getByRole('button', { name: 'Post options' }).first()).toBeVisible();
});

test('a warm launch renders the stored feed before the server responds', async ({ openApp }) => {
  const { viewer, post } = await createFollowedPost();
  const page = await openApp(viewer);
  await waitUntilStored(page, post.caption);
  await suspendCallable(page, 'getFeed');

  await page.reload();

  await expect(page.getByText(post.caption)).toBeVisible();
});

test('Home renders its feed and story bar from one request', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost();
  await fixtures.createPublishedPost({ author, kind: 'story' });
  const page = await openApp();
  await page.route(getCallableUrl('*'), (request) => request.abort());
  await page.route(getCallableUrl('getFeed'), (request) => request.continue(), { times: 1 });

  await signInAs(page, viewer);

  await expect(page.getByText(post.caption)).toBeVisible();
  await expect(page.getByLabel(`${author.displayName}’s story, new`)).toBeVisible();
});

test('push registration waits until Home has its feed', async ({ openApp }) => {
  const { viewer } = await createFollowedPost();
  const page = await openApp();
  const events = [];
  page.on('response', (response) => /getFeed/.test(response.url()) && events.push('feedResponse'));
  const registration = page
    .waitForRequest(/registerPushDevice/)
    .then(() => events.push('pushRequest'));

  await signInAs(page, viewer);

  await registration;
  expect(events[0]).toBe('feedResponse');
});

test('Following pages to its end and keeps its position across For You', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost();
  await fixtures.advanceClock(1000);
  const newerPost = await fixtures.createPublishedPost({ author });
  await fixtures.copyPost(newerPost.id, Array(20).fill({}));
  await fixtures.publishEvent('userFollowed', { followerId: viewer.id, followeeId: author.id });
  const page = await openApp(viewer);
  const oldestCaption = page.getByText(post.caption).first();
  await page.getByRole('button', { name: 'Post options' }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(oldestCaption).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await page.getByRole('tab', { name: 'For You' }).click();
  await page.getByRole('tab', { name: 'Following' }).click();

  await expect(oldestCaption).toBeInViewport();
});
