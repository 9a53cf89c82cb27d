import { callAs, fixtures } from '../../../../test/support/backend.js';

test.each([
  ['getFeed', () => ({ feed: 'following' })],
  ['getFeed', () => ({ feed: 'forYou' })],
  ['getExplore', () => ({})],
  ['searchContent', () => ({ text: 'figs' })],
  ['listHashtagPosts', () => ({ tag: 'figs' })],
  ['listProfilePosts', (post) => ({ userId: post.authorId, tab: 'exclusive' })],
])('%s gives a non-subscriber no media link or comment (case %#)', async (name, createInput) => {
  const author = await fixtures.createUser({ subPriceCents: 499 });
  const post = await fixtures.createPublishedPost({
    author,
    access: 'exclusive',
    caption: '#figs',
  });
  await fixtures.createComment(author, post.id, 'For subscribers');
  const viewer = await fixtures.createUser();
  await fixtures.followUser(viewer, author.id);

  const response = await callAs(viewer, name, createInput(post));

  expect(response.items).toMatchObject([{ id: post.id, isLocked: true, media: [] }]);
  expect(JSON.stringify(response)).not.toMatch(/posts\/|For subscribers/);
});
