import { backend, callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

async function createOwnPost(options) {
  const author = await fixtures.createUser({ subPriceCents: 499 });
  return { author, post: await fixtures.createPublishedPost({ author, ...options }) };
}

test('an edited caption replaces the hashtags', async () => {
  const { author, post } = await createOwnPost({ caption: '#old' });

  await fixtures.call(author, 'updatePost', { postId: post.id, caption: ' <b>New</b> #CAFÉ ' });

  expect(await callAs(author, 'getPost', { postId: post.id })).toMatchObject({
    caption: '<b>New</b> #CAFÉ',
    hashtags: ['café'],
  });
});

test('an edit reports the previous hashtags', async () => {
  const { author, post } = await createOwnPost({ caption: '#old' });

  await callAs(author, 'updatePost', { postId: post.id, caption: '' });

  const { docs } = await backend.context.events.collection.where('name', '==', 'postUpdated').get();
  expect(docs.map((event) => event.get('payload.previousHashtags'))).toEqual([['old']]);
});

test('a field sent as null keeps its value', async () => {
  const { author, post } = await createOwnPost({ caption: 'Kept' });

  await callAs(author, 'updatePost', { postId: post.id, caption: null, areCommentsEnabled: false });

  expect(await fixtures.getDocument(`posts/${post.id}`)).toMatchObject({
    caption: 'Kept',
    areCommentsEnabled: false,
  });
});

test.each([
  ['2,201 characters', { caption: 'a'.repeat(2201) }, 'invalid-input'],
  [
    '31 hashtags',
    { caption: Array.from({ length: 31 }, (_, index) => `#tag${index}`).join(' ') },
    'too-many-hashtags',
  ],
  ['a server-written field', { loveCount: 9 }, 'invalid-input'],
  ['no field', {}, 'invalid-input'],
])('an edit with %s is refused', async (_name, changes, expectedReason) => {
  const { author, post } = await createOwnPost();

  const request = callAs(author, 'updatePost', { postId: post.id, ...changes });

  expect(await getRefusalReason(request)).toBe(expectedReason);
});

test("another user's post cannot be edited", async () => {
  const [{ post }, viewer] = await Promise.all([createOwnPost(), fixtures.createUser()]);

  const request = callAs(viewer, 'updatePost', { postId: post.id, caption: 'Mine' });

  expect(await getRefusalReason(request)).toBe('post-not-found');
});

test('a post that a moderator removed cannot be edited', async () => {
  const { author, post } = await createOwnPost();
  await fixtures.updateDocument(`posts/${post.id}`, { status: 'removed' });

  const request = callAs(author, 'updatePost', { postId: post.id, caption: 'Back' });

  expect(await getRefusalReason(request)).toBe('post-not-found');
});

test('switching to exclusive stops signing at once', async () => {
  const [{ author, post }, viewer] = await Promise.all([createOwnPost(), fixtures.createUser()]);

  await callAs(author, 'updatePost', { postId: post.id, access: 'exclusive' });

  expect(await callAs(viewer, 'signMediaKeys', { keys: post.mediaKeys })).toEqual({ links: [] });
});

test('switching to exclusive requires a subscription price', async () => {
  const author = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author });

  const request = callAs(author, 'updatePost', { postId: post.id, access: 'exclusive' });

  expect(await getRefusalReason(request)).toBe('price-required');
});

test('switching to free unlocks the post for a non-subscriber', async () => {
  const { author, post } = await createOwnPost({ access: 'exclusive' });
  const viewer = await fixtures.createUser();

  await callAs(author, 'updatePost', { postId: post.id, access: 'free' });

  expect((await callAs(viewer, 'getPost', { postId: post.id })).isLocked).toBe(false);
});
