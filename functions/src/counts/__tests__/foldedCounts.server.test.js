import { randomUUID } from 'node:crypto';
import { backend, callAs, fixtures } from '../../../../test/support/backend.js';
import { foldCounts } from '../foldedCounts.js';

let creator;
let viewers;

beforeEach(async () => {
  [creator, ...viewers] = await Promise.all([
    fixtures.createUser({ subPriceCents: 499 }),
    fixtures.createUser(),
    fixtures.createUser(),
  ]);
});

const getStoredCreator = async () => (await backend.db.doc(`users/${creator.id}`).get()).data();
const getProfile = () => callAs(viewers[0], 'getProfile', { userId: creator.id });
const followCreator = (viewer) => callAs(viewer, 'followUser', { userId: creator.id });
const createComment = (viewer, postId) =>
  callAs(viewer, 'createComment', { postId, requestId: randomUUID(), text: 'Lovely' });

test('follows reach the user document only through the fold', async () => {
  await Promise.all(viewers.map(followCreator));
  expect(await getStoredCreator()).toMatchObject({ followerCount: 0 });

  await backend.runBackgroundWork();

  expect(await getStoredCreator()).toMatchObject({ followerCount: 2 });
});

test('a profile counts a follow before the fold', async () => {
  await fixtures.followUser(viewers[1], creator.id);

  await followCreator(viewers[0]);

  expect(await getProfile()).toMatchObject({ followerCount: 2 });
});

test('a profile counts a subscription before the fold', async () => {
  const transaction = await fixtures.payForSubscription(viewers[0], creator.id);

  await callAs(viewers[0], 'verifyPurchase', transaction);

  expect(await getProfile()).toMatchObject({ subscriberCount: 1 });
});

test('the response to a comment counts every comment before the fold', async () => {
  const post = await fixtures.createPublishedPost({ author: creator });
  await createComment(viewers[1], post.id);

  expect(await createComment(viewers[0], post.id)).toMatchObject({ commentCount: 2 });
});

test('a repeated fold adds nothing', async () => {
  await followCreator(viewers[0]);
  await foldCounts(backend.context, { path: `users/${creator.id}` });

  await backend.runBackgroundWork();

  expect(await getStoredCreator()).toMatchObject({ followerCount: 1 });
});

test('the fold of a deleted post leaves no shard', async () => {
  const post = await fixtures.createPublishedPost({ author: creator });
  await createComment(viewers[0], post.id);

  await fixtures.call(creator, 'deletePost', { postId: post.id });

  expect(await fixtures.listDocuments(`posts/${post.id}/pendingCounts`)).toEqual([]);
});
