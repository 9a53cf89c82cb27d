import { extractHashtags } from '../../common/hashtags.js';
import { MAX_HASHTAG_COUNT } from '../../common/limits.js';
import { toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { assertOwnPost } from './postAccessService.js';

/** Changes the given fields of the caller's post, and returns the stored values of those fields. */
export function updatePost({ db, events }, caller, { postId, ...input }) {
  const changes = createChanges(input);
  return db.runTransaction(async (transaction) => {
    const postRef = db.doc(`posts/${postId}`);
    const authorRef = db.doc(`users/${caller.id}`);
    const [post, author] = (await transaction.getAll(postRef, authorRef)).map(toRecord);
    assertOwnPost(caller, postId, post);
    if (changes.access === 'exclusive' && !author.subPriceCents) {
      const message = `access exclusive requires subPriceCents on user ${caller.id}`;
      throw createRefusal('failed-precondition', 'price-required', message);
    }

    transaction.update(postRef, changes);
    if (post.status === 'published') {
      const payload = { postId, authorId: caller.id, previousHashtags: post.hashtags };
      events.add(transaction, 'postUpdated', payload);
    }
    return changes;
  });
}

function createChanges(input) {
  const changes = Object.fromEntries(
    Object.entries(input).filter(([, value]) => value !== null && value !== undefined),
  );
  if (Object.keys(changes).length === 0) {
    const message = 'one of caption, access and areCommentsEnabled is required';
    throw createRefusal('invalid-argument', 'invalid-input', message);
  }
  if (changes.caption === undefined) return changes;

  const hashtags = extractHashtags(changes.caption);
  if (hashtags.length > MAX_HASHTAG_COUNT) {
    const message = `caption may hold ${MAX_HASHTAG_COUNT} hashtags, received ${hashtags.length}`;
    throw createRefusal('invalid-argument', 'too-many-hashtags', message);
  }
  return { ...changes, hashtags };
}
