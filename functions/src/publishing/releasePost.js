import { STORY_LIFETIME_MS } from '../../common/postKinds.js';
import { toRecord } from '../core/records.js';
import { toStoredSummary } from '../profiles/userSummary.js';

/**
 * Writes `fields` to a processed post and publishes it, or holds it until its `scheduledAt`.
 * It reads through `transaction`, so it must come before the transaction's other writes.
 */
export async function releasePost(context, transaction, post, fields = {}) {
  const { db, clock, events } = context;
  const postRef = db.doc(`posts/${post.id}`);
  const { authorId, kind, scheduledAt } = { ...post, ...fields };
  const now = clock.now();
  if (scheduledAt > now) {
    transaction.update(postRef, { ...fields, status: 'scheduled' });
    return;
  }

  const snapshots = await transaction.getAll(
    db.doc(`users/${authorId}`),
    db.doc(`privateUserData/${authorId}`),
  );
  const [author, account] = snapshots.map(toRecord);
  // A suspension can be lifted, so the post is held without a time, for its author to publish then.
  if (!account || account.deletedAt || account.suspendedAt) {
    transaction.update(postRef, { ...fields, status: 'scheduled', scheduledAt: null });
    return;
  }
  transaction.update(postRef, {
    ...fields,
    author: toStoredSummary(author),
    status: 'published',
    scheduledAt: null,
    publishedAt: new Date(now),
    expiresAt: kind === 'story' ? new Date(now + STORY_LIFETIME_MS) : null,
  });
  events.add(transaction, 'postPublished', { postId: post.id, authorId });
}
