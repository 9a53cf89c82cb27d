import { getRecord, queryRecordsIn } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { canAccessPost } from './canAccessPost.js';

/** Returns a Map from post id to the caller's access level. */
export async function getPostAccessLevels({ db, clock }, caller, posts) {
  const subscriptions = await queryRecordsIn(
    db.collection('subscriptions').where('subscriberId', '==', caller.id),
    'creatorId',
    posts
      .filter((post) => post.access === 'exclusive' && post.authorId !== caller.id)
      .map((post) => post.authorId),
  );
  const now = clock.now();
  return new Map(
    posts.map((post) => {
      const subscription = subscriptions.find(({ creatorId }) => creatorId === post.authorId);
      return [post.id, canAccessPost({ post, caller, subscription, now })];
    }),
  );
}

/** Returns a post that the caller may at least preview. A hidden post is refused like a missing one. */
export async function getVisiblePost(context, caller, postId) {
  const post = await getRecord(context.db.doc(`posts/${postId}`));
  const accessLevel = post && (await getPostAccessLevels(context, caller, [post])).get(postId);
  if (!post || accessLevel === 'none') throw createPostNotFoundRefusal(postId);
  return { post, isLocked: accessLevel === 'preview' };
}

export function createPostNotFoundRefusal(postId) {
  return createRefusal('not-found', 'post-not-found', `post ${postId} is not available`);
}

/** Refuses a change to `post`, a record or null, unless the caller is its author. */
export function assertOwnPost(caller, postId, post) {
  if (!post || post.status === 'removed' || post.authorId !== caller.id) {
    throw createPostNotFoundRefusal(postId);
  }
}
