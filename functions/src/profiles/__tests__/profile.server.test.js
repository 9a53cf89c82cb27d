import { callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { listAllIds } from '../../../../test/support/feeds.js';

let viewer;
let author;

beforeEach(async () => {
  viewer = await fixtures.createUser();
  author = await fixtures.createUser({ handle: 'maya', bio: 'Guide', subPriceCents: 499 });
});

test('a profile is found by its handle as typed', async () => {
  expect(await callAs(viewer, 'getProfile', { handle: '@Maya' })).toMatchObject({
    id: author.id,
    bio: 'Guide',
    subPriceCents: 499,
    subscriberCount: 0,
    isOwn: false,
  });
});

test.each(['nobody', 'a/b', ''])('the handle "%s" is not found', async (handle) => {
  expect(await getRefusalReason(callAs(viewer, 'getProfile', { handle }))).toBe('user-not-found');
});

test.each([
  ['getProfile', {}],
  ['listProfilePosts', { tab: 'free' }],
  ['listFollows', { relation: 'followers' }],
])('%s is refused to a blocked user', async (name, input) => {
  await fixtures.blockUser(author, viewer.id);

  const request = callAs(viewer, name, { userId: author.id, ...input });

  expect(await getRefusalReason(request)).toBe('user-not-found');
});

test('each tab lists its posts and no stories', async () => {
  const freePost = await fixtures.createPublishedPost({ author });
  const [audioId] = await fixtures.copyPost(freePost.id, [{ kind: 'audio', access: 'exclusive' }]);
  await fixtures.createPublishedPost({ author, kind: 'story' });

  const listTab = (tab) => listAllIds(viewer, 'listProfilePosts', { userId: author.id, tab });

  expect(await Promise.all(['free', 'exclusive', 'audio'].map(listTab))).toEqual([
    [freePost.id],
    [audioId],
    [audioId],
  ]);
});

test.each([{ displayName: 'Maya O.' }, { avatarKey: 'avatars/new.webp' }, { subPriceCents: 999 }])(
  'the change %j reaches the author of a post',
  async (fields) => {
    const post = await fixtures.createPublishedPost({ author });

    await fixtures.editProfile(author, fields);

    expect((await fixtures.getDocument(`posts/${post.id}`)).author).toMatchObject(fields);
  },
);

test('a new name reaches all of 251 posts', async () => {
  const post = await fixtures.createPublishedPost({ author });
  await fixtures.copyPost(post.id, Array(250).fill({}));

  await fixtures.editProfile(author, { displayName: 'Maya O.' });

  const names = (await fixtures.listDocuments('posts')).map((item) => item.author.displayName);
  expect(names).toEqual(Array(251).fill('Maya O.'));
});
