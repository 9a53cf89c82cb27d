import { backend, callAs, fixtures } from '../../../../test/support/backend.js';
import { foldPostTotals, getPostEarnings } from '../postEarnings.js';

const getStoredPost = (post) => fixtures.getDocument(`posts/${post.id}`);

async function loveAsNewViewer(post, walletFields = {}) {
  const viewer = await fixtures.createUser();
  await fixtures.updateDocument(`loveWallets/${viewer.id}`, { credits: 1, ...walletFields });
  await fixtures.call(viewer, 'lovePost', { postId: post.id });
}

test('simultaneous loves from 12 viewers are each counted once', async () => {
  const post = await fixtures.createPublishedPost();
  const viewers = [];
  while (viewers.length < 12) viewers.push(await fixtures.createUser({ credits: 1 }));

  await Promise.all(viewers.map((viewer) => callAs(viewer, 'lovePost', { postId: post.id })));
  await backend.runBackgroundWork();

  expect(await getStoredPost(post)).toMatchObject({ loveCount: 12, earnedCents: 12 });
  expect(await fixtures.getBalance(post.authorId)).toBe(12);
});

test('a repeated fold leaves the count unchanged', async () => {
  const post = await fixtures.createPublishedPost();
  await loveAsNewViewer(post);

  await foldPostTotals(backend.context, { postId: post.id });

  expect(await getStoredPost(post)).toMatchObject({ loveCount: 1 });
});

test('a fold does not recreate a deleted post', async () => {
  await foldPostTotals(backend.context, { postId: 'deleted' });

  expect(await getStoredPost({ id: 'deleted' })).toBeNull();
});

test('a love bought with sandbox credits is counted but not payable', async () => {
  const post = await fixtures.createPublishedPost();

  await loveAsNewViewer(post, { isSandbox: true });

  expect(await getStoredPost(post)).toMatchObject({ loveCount: 1, earnedCents: 0 });
  expect(await fixtures.getBalance(post.authorId)).toBe(0);
});

test('a subscription that started from a post counts in its earnings', async () => {
  const post = await fixtures.createPublishedPost();
  await loveAsNewViewer(post);

  await fixtures.createEarning(post.authorId, { postId: post.id, priceCents: 499 });

  expect(await getPostEarnings(backend.context, post)).toEqual({
    loveCount: 1,
    loveCents: 1,
    subscriptionCents: 296,
    totalCents: 297,
  });
  expect(await getStoredPost(post)).toMatchObject({ earnedCents: 297 });
});

test('deleting a post removes its totals and keeps the balance', async () => {
  const post = await fixtures.createPublishedPost();
  await loveAsNewViewer(post);

  await fixtures.call({ id: post.authorId }, 'deletePost', { postId: post.id });

  expect(await fixtures.listDocuments(`postTotals/${post.id}/shards`)).toEqual([]);
  expect(await fixtures.getBalance(post.authorId)).toBe(1);
});

test('a renewal from a deleted post leaves no totals', async () => {
  const post = await fixtures.createPublishedPost();
  await fixtures.call({ id: post.authorId }, 'deletePost', { postId: post.id });

  await fixtures.createEarning(post.authorId, { postId: post.id });

  expect(await fixtures.listDocuments(`postTotals/${post.id}/shards`)).toEqual([]);
});
