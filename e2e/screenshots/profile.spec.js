import { fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import {
  takeScreenshots,
  takeScreenshotsFromText,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { createExtremeCreator, LONG_NAME } from './sampleData.js';

const OWN_PROFILE = { route: 'Tabs', params: { screen: 'OwnProfile' } };

test('own profile', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' }, OWN_PROFILE);
  await page.getByRole('tab', { name: 'Audio' }).waitFor();
  await takeScreenshots(page, 'profile/own');

  await takeScreenshotsFromText(page, /^Subscribers$/, 'profile/own-scrolled');
});

test('own profile of a new account', async ({ openApp }) => {
  const page = await openApp(
    await fixtures.createUser({ displayName: 'Ada Lovelace' }),
    OWN_PROFILE,
  );
  await page.getByText('No free posts yet').waitFor();
  await takeScreenshots(page, 'profile/own-empty');

  await page.context().setOffline(true);
  await takeScreenshots(page, 'profile/own-offline');
});

test("a creator's profile", async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await takeStateScreenshots(page, 'profile/creator', {
    route: 'Profile',
    params: { userId: 'theo_paints' },
    callable: 'getProfile',
  });
  await takeScreenshotsWithText(page, 'Subscribe ·', 'profile/creator');

  await page.getByRole('tab', { name: 'Exclusive' }).click();
  await takeScreenshots(page, 'profile/creator-exclusive');
});

test('a profile with extreme data', async ({ openApp }) => {
  const [creator, viewer] = [await createExtremeCreator(), await fixtures.createUser()];
  const page = await openApp(viewer, { route: 'Profile', params: { userId: creator.id } });
  await takeScreenshotsWithText(page, 'Subscribe ·', 'profile/extreme');
  await takeScreenshotsFromText(page, '98.7K', 'profile/extreme-scrolled');

  await fixtures.buySubscription(viewer, creator.id);
  await takeScreenshotsWithText(page, 'Subscribed', 'profile/extreme-subscribed');
});

test('a profile that does not exist', async ({ openApp }) => {
  const page = await openApp(
    { id: 'sam' },
    { route: 'Profile', params: { handle: 'no_such_handle' } },
  );
  await takeScreenshotsWithText(page, 'This account isn’t available', 'profile/missing');
});

test('follow lists', async ({ openApp }) => {
  const user = await fixtures.createUser();
  const followers = [
    await createExtremeCreator(),
    await fixtures.createUser({ displayName: LONG_NAME }),
  ];
  followers.push(await fixtures.createUser({ displayName: 'Hana Kim', avatarPhoto: 'cat' }));
  for (const follower of followers) await fixtures.followUser(follower, user.id);
  const page = await openApp(user);
  const params = { userId: user.id, handle: user.handle, relation: 'following' };
  await takeStateScreenshots(page, 'profile/follows', {
    route: 'Follows',
    params,
    callable: 'listFollows',
  });
  await takeScreenshotsWithText(page, 'Not following anyone', 'profile/follows-empty');

  await navigate(page, 'Follows', { ...params, relation: 'followers' });
  await page.getByText(LONG_NAME).waitFor();
  await getButton(page, 'Follow').first().click();
  await takeScreenshots(page, 'profile/follows');
});

test('edit profile', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' }, { route: 'EditProfile' });
  await takeScreenshotsWithText(page, 'Change photo', 'profile/edit');

  await page.getByLabel('Name', { exact: true }).clear();
  await page.getByLabel('Bio').fill('Far too long. '.repeat(22));
  await takeScreenshotsWithText(page, 'Use at most', 'profile/edit-invalid');
});
