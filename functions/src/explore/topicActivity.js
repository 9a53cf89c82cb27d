import { GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS } from '../../common/time.js';
import { getRecord } from '../core/records.js';
import { enqueueBatchedTask } from '../core/batchedTask.js';
import { isListedPost } from '../feeds/listedPosts.js';

// A folded activity outlives the retries of its event, so a redelivery is not counted again.
const ACTIVITY_TTL_MS = 7 * DAY_MS;

/** Records a publication, love or comment for each hashtag of the post. */
export async function recordPostActivity(context, { postId, isRestored }, event) {
  const post = await getRecord(context.db.doc(`posts/${postId}`));
  if (!isListedPost(post)) return;
  await appendActivity(context, event, { tags: post.hashtags, isScored: !isRestored });
}

/** Has the post counts of the previous and the current hashtags updated, without adding to a score. */
export async function recordHashtagEdit(context, { postId, previousHashtags }, event) {
  const post = await getRecord(context.db.doc(`posts/${postId}`));
  const tags = [...new Set([...previousHashtags, ...(post?.hashtags ?? [])])];
  await appendActivity(context, event, { tags, isScored: false });
}

export function recordPostRemoval(context, { hashtags }, event) {
  return appendActivity(context, event, { tags: hashtags, isScored: false });
}

/** Each event gets its own document, so a burst of loves never contends on a topic. */
async function appendActivity(context, { eventId, createdAt }, { tags, isScored }) {
  if (tags.length === 0) return;
  try {
    await context.db.doc(`topicActivity/${eventId}`).create({
      tags,
      isScored,
      isFolded: false,
      createdAt: new Date(createdAt),
      expiresAt: new Date(createdAt + ACTIVITY_TTL_MS),
    });
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
  await enqueueBatchedTask(context, 'foldTopicActivity');
}
