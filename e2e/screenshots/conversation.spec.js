import { fixtures, navigate, test } from '../support/app.js';
import { getButton, postComment } from '../support/conversation.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

const NOTIFICATIONS_TAB = { route: 'Tabs', params: { screen: 'Notifications' } };

async function findSeededPost(captionStart) {
  const posts = await fixtures.listDocuments('posts');
  return posts.find(({ caption }) => caption.startsWith(captionStart));
}

test('comments', async ({ openApp }) => {
  const post = await findSeededPost('First light on the high pass');
  const displayName = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
  const subscriber = await fixtures.createUser({ displayName });
  await fixtures.subscribe(subscriber, 'maya');
  await fixtures.createComment(subscriber, post.id, 'يا له من منظر رائع! أين التُقطت هذه الصورة؟');
  const page = await openApp({ id: 'sam' });
  const screen = { route: 'Comments', params: { postId: post.id } };

  await takeStateScreenshots(page, 'conversation/comments', {
    ...screen,
    callable: 'listComments',
  });
  await page.getByText('This is my new lock screen.').waitFor();
  await takeScreenshots(page, 'conversation/comments');

  await page.context().setOffline(true);
  await postComment(page, 'Saving this for the weekend.');
  await page.getByRole('textbox').fill('Far too long. '.repeat(37));
  await takeScreenshots(page, 'conversation/comments-pending');
  await page.getByRole('textbox').clear();
  await navigate(page, 'PostDetail', { postId: post.id });
  await page.context().setOffline(false);
  await getButton(page, 'Add a comment').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'conversation/comments-preview');
});

test('comments that are empty or locked', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await navigate(page, 'Comments', { postId: (await findSeededPost('Summit night')).id });
  await page.getByRole('heading', { name: 'For subscribers' }).waitFor();
  await takeScreenshots(page, 'conversation/comments-locked');

  await navigate(page, 'Comments', { postId: (await findSeededPost('Lunch spot')).id });
  await page.getByText('No comments yet').waitFor();
  await takeScreenshots(page, 'conversation/comments-empty');
});

test('a pending love', async ({ openApp }) => {
  const viewer = await fixtures.createUser({ credits: 12 });
  const { id: postId } = await findSeededPost('Almost every dot');
  const page = await openApp(viewer, { route: 'PostDetail', params: { postId } });
  const loveButton = page.getByRole('button', { name: /^Love, / });
  await loveButton.waitFor();
  await page.context().setOffline(true);
  await loveButton.click();
  await takeScreenshots(page, 'conversation/love-pending');
});

test('notifications', async ({ openApp }) => {
  await fixtures.followUser(await fixtures.createUser({ displayName: 'Ada Lovelace' }), 'maya');
  const page = await openApp({ id: 'maya' }, NOTIFICATIONS_TAB);
  await page.getByText('Today').waitFor();
  await takeScreenshots(page, 'conversation/notifications');

  for (const [label, name] of [
    ['Loves', 'loves'],
    ['From Fondly', 'notices'],
  ]) {
    await getButton(page, label).click();
    await takeScreenshots(page, `conversation/notifications-${name}`);
  }

  await getButton(page, 'Notification preferences').click();
  await page.getByRole('switch', { name: 'New followers' }).click();
  await takeScreenshots(page, 'conversation/notification-preferences');
});

test('notifications of a new account', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await takeStateScreenshots(page, 'conversation/notifications', {
    ...NOTIFICATIONS_TAB,
    callable: 'listNotifications',
  });
  await page.getByText('Nothing here yet').waitFor();
  await takeScreenshots(page, 'conversation/notifications-empty');
});

test('find friends', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' }, { route: 'FindFriends' });
  await takeScreenshots(page, 'conversation/find-friends');
  await getButton(page, 'Check my contacts').click();
  await page.getByText('contacts on Fondly').waitFor();
  await takeScreenshots(page, 'conversation/find-friends-results');

  await getButton(page, 'Back').click();
  await navigate(page, 'FindFriends');
  await page.evaluate(() => globalThis.fondlyDev.adapters.contacts.setAddresses(null));
  await getButton(page, 'Check my contacts').click();
  await takeScreenshots(page, 'conversation/find-friends-denied');
});
