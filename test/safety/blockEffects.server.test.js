import { callAs, fixtures, getRefusalReason } from '../support/backend.js';

let blocker;
let follower;

beforeEach(async () => {
  [blocker, follower] = await Promise.all([
    fixtures.createUser({ subPriceCents: 499 }),
    fixtures.createUser(),
  ]);
  await fixtures.followUser(follower, blocker.id);
});

async function listNotifications(user) {
  return (await callAs(user, 'listNotifications')).items;
}

test('a block removes follows in both directions', async () => {
  await fixtures.followUser(blocker, follower.id);

  await fixtures.blockUser(blocker, follower.id);

  const counts = { followerCount: 0, followingCount: 0 };
  expect(await fixtures.getDocument(`users/${blocker.id}`)).toMatchObject(counts);
  expect(await fixtures.getDocument(`users/${follower.id}`)).toMatchObject(counts);
});

test('a blocked user cannot follow again', async () => {
  await fixtures.blockUser(blocker, follower.id);

  expect(await getRefusalReason(fixtures.followUser(follower, blocker.id))).toBe('user-not-found');
});

test('the earlier notifications of a blocked user are hidden', async () => {
  expect(await listNotifications(blocker)).toHaveLength(1);

  await fixtures.blockUser(blocker, follower.id);

  expect(await listNotifications(blocker)).toEqual([]);
});

test('the comments of a blocked user on a third post are hidden', async () => {
  const post = await fixtures.createPublishedPost();
  await fixtures.createComment(follower, post.id);

  await fixtures.blockUser(blocker, follower.id);

  expect((await callAs(blocker, 'listComments', { postId: post.id })).items).toEqual([]);
});

test('a blocked subscriber is told to cancel in the store', async () => {
  await fixtures.buySubscription(follower, blocker.id);

  await fixtures.blockUser(blocker, follower.id);

  expect(await listNotifications(follower)).toMatchObject([
    { type: 'billing', body: expect.stringMatching(/cancel/i) },
  ]);
});
