import { expect, fixtures, navigate, test } from '../support/app.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

const pressTab = (page, name) => page.getByRole('tab', { name }).last().click();
const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function captureText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await takeScreenshots(page, `discovery/${name}`);
}

test('home and explore', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await page.getByRole('button', { name: 'Post options' }).first().waitFor();
  await takeScreenshots(page, 'discovery/following');
  await page.context().setOffline(true);
  await captureText(page, 'You’re offline', 'following-offline');
  await page.context().setOffline(false);
  await takeStateScreenshots(page, 'discovery/for-you', {
    route: 'Tabs',
    params: { screen: 'Home', params: { screen: 'ForYou' } },
    callable: 'getFeed',
  });
  await pressButton(page, 'Post options');
  await page.getByText('Why am I seeing this?').click();
  await captureText(page, 'Change my interests', 'ranking-reasons');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await takeScreenshots(page, 'discovery/for-you');

  await takeStateScreenshots(page, 'discovery/explore', {
    route: 'Tabs',
    params: { screen: 'Explore' },
    callable: 'getExplore',
  });
  await captureText(page, 'Trending today', 'explore');
  await page.getByRole('searchbox').fill('zzz');
  await captureText(page, 'No results for', 'search-empty');
  await page.getByRole('searchbox').fill('h');
  await captureText(page, 'Hashtags', 'search');
  await pressButton(page, '#hiking,');
  await captureText(page, 'Newest first', 'hashtag');
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await captureText(page, 'Recent searches', 'explore-recent');
});

test('profiles and reach', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' });
  await pressTab(page, 'Profile');
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await page.getByAltText('Photo of Maya').waitFor();
  await captureText(page, 'Edit profile', 'own-profile');
  await pressButton(page, 'Followers');
  await captureText(page, '@priya', 'followers');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit profile');
  await captureText(page, 'Change photo', 'edit-profile');
  await takeStateScreenshots(page, 'discovery/profile', {
    route: 'Profile',
    params: { userId: 'theo_paints' },
    callable: 'getProfile',
  });
  await captureText(page, 'Subscribe ·', 'profile');

  const input = { userId: 'maya', tab: 'free' };
  const { items } = await fixtures.call({ id: 'maya' }, 'listProfilePosts', input);
  await takeStateScreenshots(page, 'discovery/reach', {
    route: 'ReachReport',
    params: { postId: items[0].id },
    callable: 'getReachReport',
  });
  await captureText(page, 'Delivered to', 'reach');
  await captureText(page, 'Nothing else counts', 'reach-score');
});

test('new account', async ({ openApp }) => {
  const creator = await fixtures.createUser({
    handle: 'a_very_long_handle_of_30_chars',
    displayName: 'عبد الرحمن بن محمد بن خلدون الحضرمي الإشبيلي',
    bio: 'مؤرخ ورحالة. أكتب عن المدن والناس.',
    subPriceCents: 9900,
  });
  await fixtures.updateDocument(`users/${creator.id}`, {
    followerCount: 12_345_678,
    subscriberCount: 98_765,
  });
  const page = await openApp(await fixtures.createUser({ displayName: 'Ada Lovelace' }));
  await captureText(page, 'Suggested creators', 'suggestions');
  await pressButton(page, 'Subscriptions');
  await captureText(page, 'No posts from subscriptions', 'subscriptions-empty');
  await pressTab(page, 'Profile');
  await captureText(page, 'Edit profile', 'own-profile-empty');
  await navigate(page, 'Profile', { userId: creator.id });
  await captureText(page, 'Subscribe ·', 'profile-long');
});

test('states of hashtag, follower and profile screens', async ({ openApp }) => {
  const user = await fixtures.createUser();
  const page = await openApp(user);
  await takeStateScreenshots(page, 'discovery/hashtag', {
    route: 'Hashtag',
    params: { tag: 'ज़िंदगी' },
    callable: 'listHashtagPosts',
  });
  await captureText(page, 'Be the first to post with', 'hashtag-empty');
  await takeStateScreenshots(page, 'discovery/followers', {
    route: 'Follows',
    params: { userId: user.id, handle: user.handle, relation: 'followers' },
    callable: 'listFollows',
  });
  await captureText(page, 'No followers yet', 'followers-empty');
  await navigate(page, 'Profile', { handle: 'no_such_handle' });
  await captureText(page, 'This account isn’t available', 'profile-missing');
});
