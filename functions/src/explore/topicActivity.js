import { GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS } from '../../common/time.js';
import { getRecord } from '../core/records.js';
import { enqueueBatchedTask } from '../core/batchedTask.js';
import { isListedPost } from '../feeds/listedPosts.js';

// A folded activity outlives the retries of its event, so a redelivery is not counted again.
const ACTIVITY_TTL_MS = 7 * DAY_MS;

export function recordPublication(context, { postId, isRestored }, event) {
  return appendPostActivity(context, event, postId, { isScored: !isRestored });
}

/** Records a love or a comment. Neither changes a post count, so the fold skips that query. */
export function recordReaction(context, { postId }, event) {
  return appendPostActivity(context, event, postId, { isScored: true, changesPostCount: false });
}

/** Requests new post counts for the previous and the current hashtags, without adding to a score. */
export async function recordHashtagEdit(context, { postId, previousHashtags }, event) {
  const post = await getRecord(context.db.doc(`posts/${postId}`));
  const tags = [...new Set([...previousHashtags, ...(post?.hashtags ?? [])])];
  await appendActivity(context, event, { tags, isScored: false });
}

export function recordPostRemoval(context, { hashtags }, event) {
  return appendActivity(context, event, { tags: hashtags, isScored: false });
}

async function appendPostActivity(context, event, postId, activity) {
  const post = await getRecord(context.db.doc(`posts/${postId}`));
  if (!isListedPost(post)) return;
  await appendActivity(context, event, { ...activity, tags: post.hashtags });
}

/** Each event gets its own document, so a burst of loves never contends on a topic. */
async function appendActivity(context, { eventId, createdAt }, activity) {
  const { tags, isScored, changesPostCount = true } = activity;
  if (tags.length === 0) return;
  try {
    await context.db.doc(`topicActivity/${eventId}`).create({
      tags,
      isScored,
      changesPostCount,
      isFolded: false,
      createdAt: new Date(createdAt),
      expiresAt: new Date(createdAt + ACTIVITY_TTL_MS),
    });
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
  await enqueueBatchedTask(context, 'foldTopicActivity');
}
