import { callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

test('a non-subscriber receives no key or link of an exclusive post', async () => {
  const viewer = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ access: 'exclusive' });

  const card = await callAs(viewer, 'getPost', { postId: post.id });

  expect(card.isLocked).toBe(true);
  expect(JSON.stringify(card)).not.toContain(`posts/${post.id}`);
});

test('a non-subscriber cannot have the keys of an exclusive post signed', async () => {
  const viewer = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ access: 'exclusive' });

  expect(await callAs(viewer, 'signMediaKeys', { keys: post.mediaKeys })).toEqual({ links: [] });
});

test('a subscriber receives a link that downloads', async () => {
  const viewer = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ access: 'exclusive' });
  await fixtures.buySubscription(viewer, post.authorId);

  const card = await callAs(viewer, 'getPost', { postId: post.id });

  expect((await fetch(card.media[0].full.url)).status).toBe(200);
});

test('a post is hidden from a user whom its author blocked', async () => {
  const [viewer, author] = await Promise.all([fixtures.createUser(), fixtures.createUser()]);
  const post = await fixtures.createPublishedPost({ author });
  await fixtures.blockUser(author, viewer.id);

  const request = callAs(viewer, 'getPost', { postId: post.id });

  expect(await getRefusalReason(request)).toBe('post-not-found');
});

test('a suspended user is refused', async () => {
  const viewer = await fixtures.createUser();
  const post = await fixtures.createPublishedPost();
  await fixtures.suspendUser(viewer.id);

  const request = callAs(viewer, 'getPost', { postId: post.id });

  expect(await getRefusalReason(request)).toBe('account-suspended');
});
