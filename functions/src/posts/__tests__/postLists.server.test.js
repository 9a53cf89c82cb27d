import { callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { SECOND_MS } from '../../../common/time.js';

async function listIds(user, name) {
  return (await callAs(user, name, {})).items.map(({ id }) => id);
}

async function createShortVideo() {
  const post = await fixtures.createPublishedPost({ kind: 'short_video' });
  clock.advance(SECOND_MS);
  return post;
}

test('the pager lists only short videos, newest first', async () => {
  const viewer = await fixtures.createUser();
  const olderVideo = await createShortVideo();
  const newerVideo = await createShortVideo();
  await fixtures.createPublishedPost();

  expect(await listIds(viewer, 'listShortVideos')).toEqual([newerVideo.id, olderVideo.id]);
});

test("the pager omits a blocked creator's videos", async () => {
  const [viewer, video] = await Promise.all([fixtures.createUser(), createShortVideo()]);
  await fixtures.blockUser(viewer, video.authorId);

  expect(await listIds(viewer, 'listShortVideos')).toEqual([]);
});

test('saved posts are listed last saved first', async () => {
  const viewer = await fixtures.createUser();
  const olderPost = await fixtures.createPublishedPost();
  const newerPost = await fixtures.createPublishedPost();
  await fixtures.savePost(viewer, newerPost.id);
  clock.advance(SECOND_MS);
  await fixtures.savePost(viewer, olderPost.id);

  expect(await listIds(viewer, 'listSavedPosts')).toEqual([olderPost.id, newerPost.id]);
});

test('saving an exclusive post does not unlock it', async () => {
  const viewer = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ access: 'exclusive' });
  await fixtures.savePost(viewer, post.id);

  const { items } = await callAs(viewer, 'listSavedPosts', {});

  expect(items).toMatchObject([{ isLocked: true, media: [] }]);
});

test('a saved post that was deleted is omitted', async () => {
  const [viewer, post] = await Promise.all([fixtures.createUser(), fixtures.createPublishedPost()]);
  await fixtures.savePost(viewer, post.id);
  await fixtures.call({ id: post.authorId }, 'deletePost', { postId: post.id });

  expect(await listIds(viewer, 'listSavedPosts')).toEqual([]);
});

test('a card is marked as saved only for the user who saved it', async () => {
  const [viewer, post] = await Promise.all([fixtures.createUser(), fixtures.createPublishedPost()]);

  await fixtures.savePost(viewer, post.id);

  expect((await callAs(viewer, 'getPost', { postId: post.id })).isSaved).toBe(true);
  expect((await callAs({ id: post.authorId }, 'getPost', { postId: post.id })).isSaved).toBe(false);
});
