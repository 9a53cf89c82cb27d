import { fixtures, getCallableUrl, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { patchResponse } from '../support/conversation.js';
import {
  takeScreenshots,
  takeScreenshotsFromText,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { createExtremeCreator, LONG_NAME } from './sampleData.js';

const FOR_YOU = { route: 'Tabs', params: { screen: 'Home', params: { screen: 'ForYou' } } };

const getPostMenuButton = (page) => getButton(page, 'Post options').first();

test('Following', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await getPostMenuButton(page).waitFor();
  await takeScreenshots(page, 'home/following');

  await page.context().setOffline(true);
  await takeScreenshotsWithText(page, 'You’re offline', 'home/following-offline');
});

test('Following with extreme data and a pending love', async ({ openApp }) => {
  const author = await createExtremeCreator();
  const viewer = await fixtures.createUser({ credits: 12_345 });
  const post = await fixtures.createPublishedPost({ author, caption: 'صباح الخير من القاهرة' });
  await fixtures.updateDocument(`posts/${post.id}`, { loveCount: 1_234_567, commentCount: 9999 });
  await fixtures.followUser(viewer, author.id);
  const page = await openApp(viewer);
  await getPostMenuButton(page).waitFor();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Love, / }).click();

  await takeScreenshots(page, 'home/love-pending');
  await fixtures.call(author, 'deletePost', { postId: post.id });
});

test('Following of a new account', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser({ displayName: 'Ada Lovelace' }));
  await takeScreenshotsWithText(page, 'Suggested creators', 'home/suggestions');

  await getButton(page, 'Follow').first().click();
  await takeScreenshotsWithText(page, 'See posts', 'home/suggestions-followed');
  await takeScreenshotsWithText(page, 'See which of your contacts', 'home/suggestions-end');

  await getButton(page, 'Subscriptions').click();
  await takeScreenshotsWithText(page, 'No posts from subscriptions', 'home/subscriptions-empty');
});

test('For You', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await getPostMenuButton(page).waitFor();
  await takeStateScreenshots(page, 'home/for-you', { ...FOR_YOU, callable: 'getFeed' });
  await getPostMenuButton(page).waitFor();
  await takeScreenshots(page, 'home/for-you');

  await getPostMenuButton(page).click();
  await page.getByText('Why am I seeing this?').click();
  await takeScreenshotsWithText(page, 'Newer posts come first', 'home/ranking-reasons');
});

test('For You without posts', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await patchResponse(page, 'getFeed', { items: [], nextCursor: null, stories: [] });

  await page.getByRole('tab', { name: 'For You' }).click();

  await takeScreenshotsWithText(page, 'Nothing here yet', 'home/for-you-empty');
});

test('Reach report', async ({ openApp }) => {
  const author = await fixtures.createUser({ displayName: LONG_NAME });
  const caption = 'First frost on the ridge, an hour before the sun reached the hut #nature';
  const post = await fixtures.createPublishedPost({ author, caption });
  const page = await openApp(author);
  const screen = { route: 'ReachReport', params: { postId: post.id } };
  await takeStateScreenshots(page, 'home/reach', { ...screen, callable: 'getReachReport' });
  await takeScreenshotsWithText(page, 'Delivered to', 'home/reach-empty');

  await patchResponse(page, 'getReachReport', {
    deliveredCount: 1_200_000,
    followerCount: 1_234_567,
    viewCounts: { following: 456_789, forYou: 234_567, explore: 98_765, profile: 4321 },
    earnings: {
      loveCount: 123_456,
      loveCents: 123_456,
      subscriptionCents: 987_654,
      totalCents: 1_111_110,
    },
    subscriptionCount: 3326,
  });
  await getButton(page, 'Refresh').click();
  await takeScreenshotsWithText(page, 'on its way to the rest', 'home/reach');
  await takeScreenshotsFromText(page, 'What it brought you', 'home/reach-results');
  await takeScreenshotsFromText(page, 'For You score', 'home/reach-score');

  await page.unroute(getCallableUrl('getReachReport'));
  await fixtures.call(author, 'deletePost', { postId: post.id });
  await getButton(page, 'Refresh').click();
  await takeScreenshotsWithText(page, 'It may have been deleted', 'home/reach-deleted');
});
