import { expect, fixtures, getCallableUrl, navigate, signInAs, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import {
  dropResponse,
  expectCredits,
  postComment,
  readStorage,
  restartOffline,
} from '../support/conversation.js';
import { createFollowedPost, waitUntilStored } from '../support/discovery.js';

const CAPTION = 'Saved for the tunnel';
const PENDING_COMMENT_STATUS = 'Pending. Posts when you’re back online.';

const listComments = (post) => fixtures.listDocuments(`posts/${post.id}/comments`);

/** Opens Home and waits until its feed and the wallet are persisted. */
async function openCachedFeed(openApp) {
  const followedPost = await createFollowedPost({ credits: 5, caption: CAPTION });
  const page = await openApp(followedPost.viewer);
  await waitUntilStored(page, CAPTION);
  await waitUntilStored(page, 'credits');
  return { ...followedPost, page };
}

test('a cold start without a network shows the cached feed, and no signed link was stored', async ({
  openApp,
}) => {
  const { page } = await openCachedFeed(openApp);

  await restartOffline(page);

  await expect(page.getByText(CAPTION)).toBeVisible();
  await expect(page.getByText('You’re offline').first()).toBeVisible();
  expect(await readStorage(page)).not.toContain('X-Amz-Signature');
});

test('an offline love and comment survive a restart and are sent once', async ({ openApp }) => {
  const { page, viewer, post } = await openCachedFeed(openApp);
  await page.context().setOffline(true);
  await getButton(page, 'Love, 0 loves').click();
  await navigate(page, 'Comments', { postId: post.id });
  await postComment(page, 'Written underground');

  await restartOffline(page);
  await expect(getButton(page, 'Love pending, 1 love')).toBeVisible();
  await expectCredits(page, 4);
  await navigate(page, 'Comments', { postId: post.id });
  await expect(page.getByText(PENDING_COMMENT_STATUS)).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText(PENDING_COMMENT_STATUS)).toBeHidden();
  await expect(page.getByText('Written underground')).toHaveCount(1);
  expect(await listComments(post)).toMatchObject([{ text: 'Written underground' }]);
  expect(await fixtures.getCredits(viewer.id)).toBe(4);
});

test('a queued love that is refused returns its credit with a message', async ({ openApp }) => {
  const { page, author, post } = await openCachedFeed(openApp);
  await page.context().setOffline(true);
  await getButton(page, 'Love, 0 loves').click();
  await expectCredits(page, 4);
  await fixtures.call(author, 'deletePost', { postId: post.id });

  await page.context().setOffline(false);

  await expect(page.getByText('Your love wasn’t sent, and no credit was spent.')).toBeVisible();
  await expectCredits(page, 5);
});

test('a love whose response is lost is debited once', async ({ openApp }) => {
  const { page, viewer } = await openCachedFeed(openApp);
  await page.route(getCallableUrl('lovePost'), dropResponse, { times: 1 });
  const repeatedResponse = page.waitForResponse(/lovePost/);

  await getButton(page, 'Love, 0 loves').click();

  expect((await (await repeatedResponse).json()).result).toEqual({ credits: 4, isDuplicate: true });
  await expect(getButton(page, 'Loved, 1 love')).toBeVisible();
  await expectCredits(page, 4);
  expect(await fixtures.getCredits(viewer.id)).toBe(4);
});

test('a comment whose response is lost is posted once', async ({ openApp }) => {
  const { viewer, post } = await createFollowedPost();
  const page = await openApp(viewer, { route: 'Comments', params: { postId: post.id } });
  await page.route(getCallableUrl('createComment'), dropResponse, { times: 1 });
  const repeatedResponse = page.waitForResponse(/createComment/);

  await postComment(page, 'Only once');

  expect((await (await repeatedResponse).json()).result.commentCount).toBe(1);
  await expect(page.getByText('Only once')).toHaveCount(1);
  expect(await listComments(post)).toHaveLength(1);
});

test('deleting a pending comment whose response was lost deletes it on the server', async ({
  openApp,
}) => {
  const { viewer, post } = await createFollowedPost();
  const page = await openApp(viewer, { route: 'Comments', params: { postId: post.id } });
  await page.getByText('No comments yet').waitFor();
  await page.route(getCallableUrl('createComment'), dropResponse);
  await postComment(page, 'Sent by mistake');
  await expect.poll(() => listComments(post)).toHaveLength(1);

  await page.getByRole('button', { name: /Options for .* comment/ }).click();
  await page.getByRole('menuitem', { name: 'Delete comment' }).click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => listComments(post)).toEqual([]);
});

test('the next account on a device inherits no cache, search or queue', async ({ openApp }) => {
  const { page, viewer, author } = await openCachedFeed(openApp);
  const nextUser = await fixtures.createUser({ credits: 9 });
  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByLabel('Search', { exact: true }).fill(author.handle);
  await page.getByText(`@${author.handle}`, { exact: true }).click();
  await navigate(page, 'Tabs', { screen: 'Home' });
  await page.context().setOffline(true);
  await getButton(page, 'Love, 0 loves').last().click();

  await navigate(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /sign out/i })
    .click();
  await getButton(page, 'Continue with email').waitFor();
  expect(await readStorage(page)).not.toMatch(new RegExp(`${viewer.id}|${author.handle}`));
  await page.context().setOffline(false);
  await signInAs(page, nextUser);

  await expectCredits(page, 9);
  expect(await readStorage(page)).not.toContain(viewer.id);
  expect(await fixtures.getCredits(nextUser.id)).toBe(9);
  expect(await fixtures.getCredits(viewer.id)).toBe(5);
});
