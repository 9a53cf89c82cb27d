import { getEntitlementEnd } from '../../common/entitlement.js';
import { PAGE_SIZE } from '../../common/limits.js';
import { getRecordsById, queryRecords, splitIntoChunks } from '../core/records.js';
import { queryNewestPage, selectListedPosts } from './listedPosts.js';
import { getTimeline } from './timelineSync.js';

const AUTHORS_PER_QUERY = 30;

export async function loadTimelinePosts({ db }, caller, cursor) {
  const { records, nextCursor } = await queryNewestPage(getTimeline(db, caller.id), { cursor });
  const postIds = records.map((entry) => entry.postId);
  return { records: await getRecordsById(db.collection('posts'), postIds), nextCursor };
}

/** Reads posts by author, not the timeline: a subscriber may have unfollowed a creator they pay. */
export async function loadSubscribedPosts(context, caller, cursor) {
  const creatorIds = await listSubscribedCreatorIds(context, caller);
  const pages = await Promise.all(
    splitIntoChunks(creatorIds, AUTHORS_PER_QUERY).map((authorIds) =>
      queryNewestPage(selectListedPosts(context.db).where('authorId', 'in', authorIds), { cursor }),
    ),
  );
  const records = pages
    .flatMap((page) => page.records)
    .sort((first, second) => second.publishedAt - first.publishedAt || compareIds(second, first))
    .slice(0, PAGE_SIZE);
  const lastPost = records[PAGE_SIZE - 1];
  return {
    records,
    nextCursor: lastPost ? { timestamp: lastPost.publishedAt, id: lastPost.id } : null,
  };
}

async function listSubscribedCreatorIds({ db, clock }, caller) {
  const subscriptions = await queryRecords(
    db
      .collection('subscriptions')
      .where('subscriberId', '==', caller.id)
      .where('state', 'in', ['active', 'grace', 'cancelled']),
  );
  return subscriptions
    .filter((subscription) => clock.now() < getEntitlementEnd(subscription))
    .map((subscription) => subscription.creatorId);
}

/** Compares by code unit, as Firestore orders ids; `localeCompare` does not. */
function compareIds(first, second) {
  return first.id < second.id ? -1 : 1;
}
