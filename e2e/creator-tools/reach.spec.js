import { expect, fixtures, getCallableUrl, test } from '../support/app.js';
import { createFollowedPost } from '../support/discovery.js';

test("a follower's view and love appear in the Reach report", async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost();
  await fixtures.call(viewer, 'lovePost', { postId: post.id });
  await openApp(viewer);
  await expect.poll(() => fixtures.getDocument(`postViews/${post.id}_${viewer.id}`)).not.toBeNull();

  const page = await openApp(author, { route: 'ReachReport', params: { postId: post.id } });

  await expect(page.getByText('1 of 1 follower')).toBeVisible();
  await expect(page.getByLabel('Following: 1 view')).toBeVisible();
  await expect(page.getByText('$0.01 from loves')).toBeVisible();
});

test('a For You card explains why it is shown', async ({ openApp }) => {
  await fixtures.createPublishedPost({ caption: '#books #film' });
  const page = await openApp(await fixtures.createUser({ interests: ['books', 'film'] }));
  await page.getByRole('tab', { name: 'For You' }).click();
  const card = page.getByRole('article').filter({ hasText: '#books #film' }).first();

  await card.getByRole('button', { name: 'Post options' }).click();
  await page.getByText('Why am I seeing this?').click();

  await expect(page.getByText('You’re interested in books and film')).toBeVisible();
});

test('For You reloads after a change of interests', async ({ openApp }) => {
  await fixtures.createPublishedPost();
  const page = await openApp(await fixtures.createUser());
  await page.getByRole('tab', { name: 'For You' }).click();
  await page.getByRole('button', { name: 'Post options' }).first().click();
  await page.getByText('Why am I seeing this?').click();
  await page.getByRole('button', { name: 'Change my interests' }).click();
  const feedRequest = page.waitForRequest(getCallableUrl('getFeed'));

  await page.getByRole('button', { name: 'Pets', exact: true }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).last().click();

  expect((await feedRequest).postDataJSON().data).toEqual({ feed: 'forYou', cursor: null });
});

test('the Subscriptions filter keeps only creators whom the user pays', async ({ openApp }) => {
  const { viewer, post: followedPost } = await createFollowedPost();
  const paidPost = await fixtures.createPublishedPost({ caption: 'From a subscription' });
  await fixtures.buySubscription(viewer, paidPost.authorId);
  const page = await openApp(viewer);
  await page.getByText(followedPost.caption).waitFor();

  await page.getByRole('button', { name: 'Subscriptions' }).click();

  await expect(page.getByText(followedPost.caption)).toBeHidden();
  await expect(page.getByText(paidPost.caption)).toBeVisible();
});
