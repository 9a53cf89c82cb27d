import { queryRecords, toRecord } from '../core/records.js';
import { deletePostMedia } from '../publishing/mediaCleanup.js';
import { assertOwnPost } from './postAccessService.js';

export const DELETION_PAGE_SIZE = 25;

/** Deletes the caller's post. A post that is already gone is a success, so a retry is safe. */
export async function deletePost(context, caller, { postId }) {
  await deletePostDocument(context, postId, 'deleted', (post) =>
    assertOwnPost(caller, postId, post),
  );
}

export async function deleteUserPosts(context, { userId }) {
  const query = context.db.collection('posts').where('authorId', '==', userId);
  const isPageFull = await deletePostPage(context, query, 'deleted');
  if (isPageFull) await context.tasks.enqueue('deleteUserPosts', { userId });
}

/** Frees storage only: `canAccessPost` already hides a story from its `expiresAt` on. */
export async function deleteExpiredStories(context) {
  const query = context.db
    .collection('posts')
    .where('kind', '==', 'story')
    .where('expiresAt', '<=', new Date(context.clock.now()));
  const isPageFull = await deletePostPage(context, query, 'expired');
  if (isPageFull) await context.tasks.enqueue('deleteExpiredStories', {});
}

/** Runs as an event handler, so a storage failure is retried. A removed post keeps its files. */
export async function deleteOrphanedMedia(context, { postId }) {
  const post = await context.db.doc(`posts/${postId}`).get();
  if (!post.exists) await deletePostMedia(context, { id: postId });
}

async function deletePostPage(context, query, cause) {
  const posts = await queryRecords(query.select().limit(DELETION_PAGE_SIZE));
  await Promise.all(posts.map(({ id }) => deletePostDocument(context, id, cause)));
  return posts.length === DELETION_PAGE_SIZE;
}

function deletePostDocument({ db, events }, postId, cause, checkPost) {
  return db.runTransaction(async (transaction) => {
    const postRef = db.doc(`posts/${postId}`);
    const post = toRecord(await transaction.get(postRef));
    if (!post) return;
    checkPost?.(post);

    const { authorId, hashtags } = post;
    transaction.delete(postRef);
    events.add(transaction, 'postUnpublished', { postId, authorId, hashtags, cause });
  });
}
