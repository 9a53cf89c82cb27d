import { expect, fixtures, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { postComment } from '../support/conversation.js';
import { createFollowedPost } from '../support/discovery.js';

const openComments = (openApp, user, post) =>
  openApp(user, { route: 'Comments', params: { postId: post.id } });

test('markup in a caption and a comment stays text', async ({ openApp }) => {
  const { viewer, post } = await createFollowedPost({ caption: '<b>Bold</b> claim' });
  const page = await openComments(openApp, viewer, post);

  await postComment(page, '<b>Bold</b> reply');

  await expect(page.getByText('<b>Bold</b> reply')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('<b>Bold</b> claim')).toBeVisible();
});

test("a post's author deletes a subscriber's comment", async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost({ access: 'exclusive' });
  await fixtures.buySubscription(viewer, author.id);
  await fixtures.createComment(viewer, post.id);
  const page = await openComments(openApp, author, post);
  await expect(page.getByText('Subscriber', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: /Options for .* comment/ }).click();
  await page.getByRole('menuitem', { name: 'Delete comment' }).click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No comments yet')).toBeVisible();
  expect((await fixtures.call(author, 'getPost', { postId: post.id })).commentCount).toBe(0);
});

test('the comments of a locked post open after subscribing', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost({ access: 'exclusive' });
  await fixtures.createComment(author, post.id, 'Only for you');
  const page = await openComments(openApp, viewer, post);
  await expect(page.getByRole('heading', { name: 'For subscribers' })).toBeVisible();

  await fixtures.buySubscription(viewer, author.id);

  await expect(page.getByText('Only for you')).toBeVisible();
});

test('a refused comment keeps its text and can be sent again', async ({ openApp }) => {
  const { viewer, post } = await createFollowedPost();
  const page = await openComments(openApp, viewer, post);
  await page.getByText('No comments yet').waitFor();
  await fixtures.updateDocument(`posts/${post.id}`, { areCommentsEnabled: false });
  await postComment(page, 'Worth keeping');
  await page.getByText('Not posted. Comments are turned off').waitFor();
  await fixtures.updateDocument(`posts/${post.id}`, { areCommentsEnabled: true });

  await page.getByRole('button', { name: /Options for .* comment/ }).click();
  await page.getByRole('menuitem', { name: 'Try again' }).click();

  await expect
    .poll(() => fixtures.listDocuments(`posts/${post.id}/comments`))
    .toMatchObject([{ text: 'Worth keeping' }]);
});

test('a viewer reports a comment', async ({ openApp }) => {
  const { author, viewer, post } = await createFollowedPost();
  await fixtures.createComment(author, post.id, 'Buy followers here');
  const [comment] = await fixtures.listDocuments(`posts/${post.id}/comments`);
  const page = await openComments(openApp, viewer, post);

  await page.getByRole('button', { name: /Options for .* comment/ }).click();
  await page.getByRole('menuitem', { name: 'Report comment' }).click();
  await getButton(page, 'Spam or scams').click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Report sent.')).toBeVisible();
  expect(await fixtures.listDocuments('reports')).toContainEqual(
    expect.objectContaining({ targetType: 'comment', targetId: comment.id, reporterId: viewer.id }),
  );
});
