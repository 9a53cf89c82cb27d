import { countRecords } from '../core/countRecords.js';
import { enqueueBatchedTask } from '../core/batchedTask.js';

/** Records that an account loved or commented on a post. The id counts each account once. */
export async function recordEngagement(context, { postId, userId, authorId }) {
  if (userId === authorId) return;
  await context.db.doc(`postEngagements/${postId}_${userId}`).set({ postId, userId, authorId });
  await enqueueBatchedTask(context, 'countEngagement', { postId });
}

/** Copies the number of engaged accounts to the post, where ranking reads it. */
export async function countEngagement({ db }, { postId }) {
  const postRef = db.doc(`posts/${postId}`);
  const [post, engagedAccountCount] = await Promise.all([
    postRef.get(),
    countRecords(db.collection('postEngagements').where('postId', '==', postId)),
  ]);
  if (post.exists) await postRef.update({ engagedAccountCount });
}
