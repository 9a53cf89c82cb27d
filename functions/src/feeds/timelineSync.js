import { FieldPath } from 'firebase-admin/firestore';
import { getRecord } from '../core/records.js';
import { getFollowRef } from '../follows/followQueries.js';
import { isListedPost, queryNewestPage, selectListedPosts } from './listedPosts.js';

const SYNC_PAGE_SIZE = 400;

export function getTimeline(db, userId) {
  return db.collection(`users/${userId}/timeline`);
}

export function selectDeliveries(db, postId) {
  return db.collectionGroup('timeline').where('postId', '==', postId);
}

function setTimelineEntry(db, transaction, followerId, post) {
  transaction.set(getTimeline(db, followerId).doc(post.id), {
    postId: post.id,
    authorId: post.authorId,
    publishedAt: new Date(post.publishedAt),
  });
}

/**
 * Delivers a post to one page of its author's followers, then enqueues itself for the next page.
 * The follows are read in the transaction, so a delivery cannot commit after an unfollow's cleanup.
 */
export async function fanOutPost({ db, tasks }, { postId, lastFollowId }) {
  const post = await getRecord(db.doc(`posts/${postId}`));
  if (!isListedPost(post)) return;

  const followsQuery = db
    .collection('follows')
    .where('followeeId', '==', post.authorId)
    .orderBy(FieldPath.documentId())
    .limit(SYNC_PAGE_SIZE);
  const pageQuery = lastFollowId ? followsQuery.startAfter(lastFollowId) : followsQuery;
  const follows = await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(pageQuery);
    for (const follow of docs) setTimelineEntry(db, transaction, follow.get('followerId'), post);
    return docs;
  });

  if (follows.length === SYNC_PAGE_SIZE) {
    await tasks.enqueue('fanOutPost', { postId, lastFollowId: follows.at(-1).id });
  }
}

/** Removes one page of an unpublished post's deliveries, then enqueues itself for the rest. */
export async function retractPost({ db, tasks }, { postId }) {
  const { docs } = await selectDeliveries(db, postId).limit(SYNC_PAGE_SIZE).get();
  const isRetracted = await db.runTransaction(async (transaction) => {
    // A moderator may have restored the post since the event was written.
    if (isListedPost((await transaction.get(db.doc(`posts/${postId}`))).data())) return false;
    for (const entry of docs) transaction.delete(entry.ref);
    return true;
  });
  if (isRetracted && docs.length === SYNC_PAGE_SIZE) await tasks.enqueue('retractPost', { postId });
}

/** Makes a timeline agree with the current state of one follow: a backfill or a cleanup, in pages. */
export async function syncTimeline(context, { followerId, followeeId, cursor }) {
  const pair = { followerId, followeeId };
  const nextCursor = await syncTimelinePage(context, { ...pair, cursor, pageSize: SYNC_PAGE_SIZE });
  if (nextCursor) await context.tasks.enqueue('syncTimeline', { ...pair, cursor: nextCursor });
}

/** Syncs one page, newest first, and returns the cursor of the next. */
export function syncTimelinePage({ db }, { followerId, followeeId, cursor, pageSize }) {
  const timeline = getTimeline(db, followerId);

  return db.runTransaction(async (transaction) => {
    const follow = await transaction.get(getFollowRef(db, { followerId, followeeId }));
    const source = follow.exists ? selectListedPosts(db) : timeline;
    const query = source.where('authorId', '==', followeeId);
    const { records, nextCursor } = await queryNewestPage(query, { cursor, pageSize });
    for (const record of records) {
      if (follow.exists) setTimelineEntry(db, transaction, followerId, record);
      else transaction.delete(timeline.doc(record.id));
    }
    return nextCursor;
  });
}
