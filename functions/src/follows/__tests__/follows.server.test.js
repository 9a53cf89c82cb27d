import { callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { getIds, listAllIds } from '../../../../test/support/feeds.js';

let viewer;
let creator;

beforeEach(async () => {
  viewer = await fixtures.createUser();
  creator = await fixtures.createUser({ subPriceCents: 499 });
});

const getProfile = (user) => callAs(user, 'getProfile', { userId: user.id });
const followUser = (userId) => callAs(viewer, 'followUser', { userId });

test('simultaneous follows count once for each side', async () => {
  await Promise.all([followUser(creator.id), followUser(creator.id)]);

  expect(await getProfile(viewer)).toMatchObject({ followingCount: 1, followerCount: 0 });
  expect(await getProfile(creator)).toMatchObject({ followingCount: 0, followerCount: 1 });
});

test('a repeated unfollow lowers the count once', async () => {
  await followUser(creator.id);

  await callAs(viewer, 'unfollowUser', { userId: creator.id });
  await callAs(viewer, 'unfollowUser', { userId: creator.id });

  expect(await getProfile(creator)).toMatchObject({ followerCount: 0 });
});

test('following oneself is refused', async () => {
  expect(await getRefusalReason(followUser(viewer.id))).toBe('own-profile');
});

test('following an unknown user is refused', async () => {
  expect(await getRefusalReason(followUser('nobody'))).toBe('user-not-found');
});

test('a blocked user cannot follow again', async () => {
  await followUser(creator.id);
  await fixtures.blockUser(creator, viewer.id);

  expect(await getRefusalReason(followUser(creator.id))).toBe('user-not-found');
});

test('a block removes the follows in both directions', async () => {
  await fixtures.followUser(viewer, creator.id);
  await fixtures.followUser(creator, viewer.id);

  await fixtures.blockUser(creator, viewer.id);

  expect(await getProfile(viewer)).toMatchObject({ followingCount: 0, followerCount: 0 });
});

test('subscribing also follows', async () => {
  const payload = { subscriberId: viewer.id, creatorId: creator.id, postId: null };

  await fixtures.publishEvent('subscriptionStarted', payload);

  const profile = await callAs(viewer, 'getProfile', { userId: creator.id });
  expect(profile.isFollowing).toBe(true);
});

test("a deleted account leaves other users' counts", async () => {
  await fixtures.followUser(viewer, creator.id);
  await fixtures.followUser(creator, viewer.id);

  await fixtures.deleteAccount(viewer);

  expect(await getProfile(creator)).toMatchObject({ followingCount: 0, followerCount: 0 });
});

test('a follower list says whom the caller follows', async () => {
  const follower = await fixtures.createUser();
  await fixtures.followUser(follower, creator.id);
  await followUser(follower.id);

  const input = { userId: creator.id, relation: 'followers' };
  const { items } = await callAs(viewer, 'listFollows', input);

  expect(items).toMatchObject([{ id: follower.id, isFollowing: true }]);
});

test('a follower list omits users hidden by a block', async () => {
  const follower = await fixtures.createUser();
  await fixtures.followUser(follower, creator.id);
  await fixtures.blockUser(follower, viewer.id);

  const input = { userId: creator.id, relation: 'followers' };

  expect(await listAllIds(viewer, 'listFollows', input)).toEqual([]);
});

test('a following list names the followed users', async () => {
  await followUser(creator.id);

  const input = { userId: viewer.id, relation: 'following' };
  const { items } = await callAs(creator, 'listFollows', input);

  expect(getIds(items)).toEqual([creator.id]);
});
