import { fixtures, getCallableUrl, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { suspendCallable } from '../support/discovery.js';
import { takeListenerStateScreenshots } from '../support/listenerScreenshots.js';
import {
  takeScreenshots,
  takeScreenshotsFromText,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { LONG_NAME, RIGHT_TO_LEFT_NAME } from './sampleData.js';

const NOTIFICATIONS_TAB = { route: 'Tabs', params: { screen: 'Notifications' } };

const setAddresses = (page, addresses) =>
  page.evaluate((value) => globalThis.fondlyDev.adapters.contacts.setAddresses(value), addresses);

test('notifications of every type', async ({ openApp }) => {
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  const post = await fixtures.createPublishedPost({ author: creator });
  const [follower, subscriber, host] = await Promise.all(
    ['Ada Lovelace', LONG_NAME, RIGHT_TO_LEFT_NAME].map((displayName) =>
      fixtures.createUser({ displayName, credits: 1 }),
    ),
  );
  const notice = {
    type: 'payout',
    title: 'Your payout is on its way',
    body: 'We sent you $1,221.40.',
  };
  await fixtures.publishEvent('noticeRequested', {
    ...notice,
    recipientId: creator.id,
    target: null,
  });
  await fixtures.followUser(creator, host.id);
  const session = await fixtures.startSession({ host, title: 'Questions about the road' });
  await fixtures.buySubscription(subscriber, creator.id);
  await fixtures.createComment(host, post.id, 'يا له من منظر رائع! أين التُقطت هذه الصورة؟');
  for (const sender of [host, subscriber, follower]) {
    await fixtures.call(sender, 'lovePost', { postId: post.id });
  }
  await fixtures.followUser(follower, creator.id);

  const page = await openApp(creator, NOTIFICATIONS_TAB);
  await takeScreenshotsWithText(page, /^Today$/, 'notifications/new');
  await takeScreenshotsFromText(page, 'subscribed to you', 'notifications/new-end');
  await fixtures.call(host, 'endSession', { sessionId: session.id });
  await fixtures.call(creator, 'deletePost', { postId: post.id });
});

test('notifications of an established creator', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' }, NOTIFICATIONS_TAB);
  await page.getByText('loved your').first().waitFor();
  await takeScreenshots(page, 'notifications/list');
});

test('notifications of a new account', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await takeStateScreenshots(page, 'notifications/list', {
    ...NOTIFICATIONS_TAB,
    callable: 'listNotifications',
  });
  await takeScreenshotsWithText(page, 'Nothing here yet', 'notifications/list-empty');
});

test('notification preferences', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await page.evaluate(() => {
    globalThis.fondlyDev.adapters.push.isDenied = async () => true;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await navigate(page, 'NotificationPreferences');
  await page.getByRole('switch', { name: 'New followers' }).click();
  await takeScreenshots(page, 'notifications/preferences');
});

test('notification preferences that do not load', async ({ openApp }) => {
  await takeListenerStateScreenshots(await openApp(), 'notifications/preferences', {
    user: await fixtures.createUser(),
    route: 'NotificationPreferences',
    collectionName: 'preferences',
  });
});

test('find friends', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'FindFriends' });
  await takeScreenshotsWithText(page, 'I sign in with', 'notifications/friends');

  const resumeRequests = await suspendCallable(page, 'matchContacts');
  await getButton(page, 'Check my contacts').click();
  await takeScreenshots(page, 'notifications/friends-loading');

  resumeRequests();
  await takeScreenshotsWithText(page, 'contacts on Fondly', 'notifications/friends-results');
});

test('find friends without a result', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'FindFriends' });
  await setAddresses(page, null);
  await getButton(page, 'Check my contacts').click();
  await takeScreenshotsWithText(page, 'Contacts access is off', 'notifications/friends-denied');

  await setAddresses(page, { emails: ['nobody@example.com'], phoneNumbers: [] });
  await page.route(getCallableUrl('matchContacts'), (request) => request.abort(), { times: 1 });
  await getButton(page, 'Check my contacts').click();
  await takeScreenshotsWithText(page, 'Retry', 'notifications/friends-error');

  await getButton(page, 'Retry').click();
  await takeScreenshotsWithText(page, 'No friends found yet', 'notifications/friends-empty');
});

test('find friends offline', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await page.getByText('Suggested creators').waitFor();
  await page.context().setOffline(true);
  await navigate(page, 'FindFriends');
  await takeScreenshotsWithText(page, 'back online', 'notifications/friends-offline');
});
