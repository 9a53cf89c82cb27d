import { createEmulatorClient } from '../../dev/stack/emulatorClient.js';
import { expect, fixtures, test } from '../support/app.js';

test('20 simultaneous loves with 5 credits spend exactly 5', async () => {
  const viewer = await fixtures.createUser({ credits: 5 });
  const post = await fixtures.createPublishedPost();
  const postIds = await fixtures.copyPost(post.id, Array(20).fill({}));
  const call = await createEmulatorClient(await fixtures.createSignInToken(viewer.id));

  const results = await Promise.allSettled(postIds.map((postId) => call('lovePost', { postId })));

  const refusals = results.filter(({ reason }) => reason?.message.includes('insufficient-credits'));
  expect(refusals).toHaveLength(15);
  expect(await fixtures.getCredits(viewer.id)).toBe(0);
  expect(await fixtures.getBalance(post.authorId)).toBe(5);
});
