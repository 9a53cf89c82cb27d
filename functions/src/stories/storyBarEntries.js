// `storyBarEntries/{viewerId}_{authorId}` holds what a follower's story bar shows of the author's
// newest story, so that the bar reads no post.
import { isDeepStrictEqual } from 'node:util';
import { FieldPath } from 'firebase-admin/firestore';
import { deleteMatches } from '../core/drainQuery.js';
import { getRecord, queryRecords } from '../core/records.js';
import { getFollowRef } from '../follows/followQueries.js';
import { getLatestStory } from './storyQueries.js';

export const FAN_OUT_PAGE_SIZE = 400;

function getEntryRef(db, viewerId, authorId) {
  return db.doc(`storyBarEntries/${viewerId}_${authorId}`);
}

function createEntry(viewerId, { id, authorId, author, publishedAt, expiresAt }) {
  return {
    viewerId,
    authorId,
    author,
    postId: id,
    publishedAt: new Date(publishedAt),
    expiresAt: new Date(expiresAt),
  };
}

export async function handleStoryPublished(context, { postId, authorId }) {
  const post = await getRecord(context.db.doc(`posts/${postId}`));
  if (post?.kind === 'story') await fanOutLatestStory(context, { authorId });
}

/** Points the entries of a story that is gone at the author's previous one, or deletes them. */
export async function handleStoryUnpublished(context, { postId, authorId }) {
  const query = context.db.collection('storyBarEntries').where('postId', '==', postId);
  if (!(await query.limit(1).get()).empty) await fanOutLatestStory(context, { authorId });
}

/** Writes the entries of one page of followers, and queues the next page. */
export async function fanOutLatestStory(context, { authorId, afterFollowId }) {
  const { db, tasks } = context;
  const story = await getLatestStory(context, authorId);
  if (!story) {
    await deleteEntries(db, 'authorId', authorId);
    return;
  }

  const query = db
    .collection('follows')
    .where('followeeId', '==', authorId)
    .orderBy(FieldPath.documentId())
    .limit(FAN_OUT_PAGE_SIZE);
  const follows = await queryRecords(afterFollowId ? query.startAfter(afterFollowId) : query);
  const batch = db.batch();
  for (const { followerId } of follows) {
    batch.set(getEntryRef(db, followerId, authorId), createEntry(followerId, story));
  }
  await batch.commit();

  // A concurrent run for a newer story or profile may have committed first, and this page overwrote it.
  const latestStory = await getLatestStory(context, authorId);
  if (latestStory?.id !== story.id || !isDeepStrictEqual(latestStory.author, story.author)) {
    await tasks.enqueue('fanOutLatestStory', { authorId, afterFollowId });
  } else if (follows.length === FAN_OUT_PAGE_SIZE) {
    await tasks.enqueue('fanOutLatestStory', { authorId, afterFollowId: follows.at(-1).id });
  }
}

/** Makes one viewer's entry agree with the current follow, whichever event arrived last. */
export async function syncStoryBarEntry(context, { followerId, followeeId }) {
  const { db } = context;
  const story = await getLatestStory(context, followeeId);
  if (!story) return;
  await db.runTransaction(async (transaction) => {
    const follow = await transaction.get(getFollowRef(db, { followerId, followeeId }));
    const entryRef = getEntryRef(db, followerId, followeeId);
    if (follow.exists) transaction.set(entryRef, createEntry(followerId, story));
    else transaction.delete(entryRef);
  });
}

export async function deleteUserStoryBarEntries({ db }, { userId }) {
  await Promise.all(['viewerId', 'authorId'].map((field) => deleteEntries(db, field, userId)));
}

function deleteEntries(db, field, userId) {
  return deleteMatches(db.collection('storyBarEntries').where(field, '==', userId));
}
