import { backend, callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { DELETION_PAGE_SIZE } from '../postDeletionService.js';

test('a deleted post is no longer served', async () => {
  const author = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author });

  await callAs(author, 'deletePost', { postId: post.id });

  const request = callAs(author, 'getPost', { postId: post.id });
  expect(await getRefusalReason(request)).toBe('post-not-found');
});

test('deleting a post deletes its files', async () => {
  const author = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author });
  const { media } = await callAs(author, 'getPost', { postId: post.id });

  await fixtures.call(author, 'deletePost', { postId: post.id });

  expect((await fetch(media[0].full.url)).status).toBe(404);
});

test('a repeated deletion succeeds', async () => {
  const author = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({ author });
  await fixtures.call(author, 'deletePost', { postId: post.id });

  await expect(callAs(author, 'deletePost', { postId: post.id })).resolves.toBeNull();
});

test("another user's post cannot be deleted", async () => {
  const [post, viewer] = await Promise.all([fixtures.createPublishedPost(), fixtures.createUser()]);

  const request = callAs(viewer, 'deletePost', { postId: post.id });

  expect(await getRefusalReason(request)).toBe('post-not-found');
});

test("deleting an account deletes more than one page of its posts and nobody else's", async () => {
  const [post, otherPost] = await Promise.all([
    fixtures.createPublishedPost(),
    fixtures.createPublishedPost(),
  ]);
  const { db, events } = backend.context;
  const postData = (await db.doc(`posts/${post.id}`).get()).data();
  const batch = db.batch();
  for (let index = 0; index < DELETION_PAGE_SIZE; index += 1) {
    batch.create(db.collection('posts').doc(), { ...postData, media: [], mediaKeys: [] });
  }
  events.add(batch, 'accountDeleted', { userId: post.authorId });
  await batch.commit();

  await backend.runBackgroundWork();

  expect((await fixtures.listDocuments('posts')).map(({ id }) => id)).toEqual([otherPost.id]);
});
