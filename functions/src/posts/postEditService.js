import { toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { assertOwnPost } from './postAccessService.js';
import { assertAccessAllowed, parseCaptionHashtags } from './postRules.js';

/** Changes the given fields of the caller's post, and returns the stored values of those fields. */
export function updatePost({ db, events }, caller, { postId, ...input }) {
  const changes = createChanges(input);
  return db.runTransaction(async (transaction) => {
    const postRef = db.doc(`posts/${postId}`);
    const authorRef = db.doc(`users/${caller.id}`);
    const [post, author] = (await transaction.getAll(postRef, authorRef)).map(toRecord);
    assertOwnPost(caller, postId, post);
    assertAccessAllowed(changes.access, author);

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
  return { ...changes, hashtags: parseCaptionHashtags(changes.caption) };
}
