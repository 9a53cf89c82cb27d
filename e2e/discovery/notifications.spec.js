import { expect, fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { postComment } from '../support/conversation.js';
import { createFollowedPost } from '../support/discovery.js';

const getTab = (page, name) => page.getByRole('tab', { name, exact: true });

async function listUserDevices(user) {
  return (await fixtures.listDocuments('pushDevices')).filter(({ userId }) => userId === user.id);
}

function openLatestPush(page) {
  return page.evaluate(async () => {
    const { push } = globalThis.fondlyDev.adapters;
    push.openMessage((await push.listMessages()).at(-1));
  });
}

test("a fan's love and comment reach the creator's open app, and are then read", async ({
  openApp,
}) => {
  const { author, viewer, post } = await createFollowedPost();
  const authorPage = await openApp(author);
  const viewerPage = await openApp(viewer);

  await getButton(viewerPage, 'Love, 0 loves').click();
  await navigate(viewerPage, 'Comments', { postId: post.id });
  await postComment(viewerPage, 'Where is this?');

  await getTab(authorPage, 'Notifications, 3 unread').click();
  await expect(authorPage.getByText(`${viewer.displayName} loved your post`)).toBeVisible();
  await expect(getTab(authorPage, 'Notifications')).toBeVisible();
  await authorPage.getByRole('button', { name: /commented on your post, Where is this/ }).click();
  await expect(authorPage.getByRole('heading', { name: 'Comments' })).toBeVisible();
});

test('a notification that arrives on the open tab is listed without a refresh', async ({
  openApp,
}) => {
  const viewer = await fixtures.createUser();
  const host = await fixtures.createUser({ displayName: 'Kofi' });
  await fixtures.followUser(viewer, host.id);
  const page = await openApp(viewer, { route: 'Tabs', params: { screen: 'Notifications' } });
  await page.getByText('Nothing here yet').waitFor();

  const session = await fixtures.startSession({ host, title: 'Lunch groove' });

  await expect(page.getByRole('button', { name: /Kofi is live now, Lunch groove/ })).toBeVisible();
  await fixtures.call(host, 'endSession', { sessionId: session.id });
});

test('a tapped push opens its target', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost();
  const page = await openApp(author);
  await expect.poll(() => listUserDevices(author)).toHaveLength(1);
  await fixtures.createComment(viewer, post.id, 'Pushed to you');

  await openLatestPush(page);

  await expect(page.getByText('Pushed to you')).toBeVisible();
});

test('a tapped push does not move a typed comment to another post', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost();
  const otherPost = await fixtures.createPublishedPost();
  const page = await openApp(author, { route: 'Comments', params: { postId: otherPost.id } });
  const commentField = page.getByRole('textbox', { name: 'Comment' }).last();
  await commentField.fill('Meant for the other post');
  await expect.poll(() => listUserDevices(author)).toHaveLength(1);
  await fixtures.createComment(viewer, post.id, 'Pushed to you');

  await openLatestPush(page);

  await expect(page.getByText('Pushed to you')).toBeVisible();
  await expect(commentField).toBeEmpty();
});

test('signing out unregisters the device', async ({ openApp }) => {
  const user = await fixtures.createUser();
  const page = await openApp(user, { route: 'Settings' });
  await expect.poll(() => listUserDevices(user)).toHaveLength(1);

  await getButton(page, 'Sign out').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /sign out/i })
    .click();

  await expect.poll(() => listUserDevices(user)).toEqual([]);
});
