import { MAX_TOPIC_POST_COUNT } from '../../common/discovery.js';
import { HOUR_MS } from '../../common/time.js';
import { enqueueBatchedTask } from '../core/batchedTask.js';
import { countRecords } from '../core/countRecords.js';
import { toRecord } from '../core/records.js';
import { createSearchPrefixes, createSearchTerm } from './searchText.js';
import { selectHashtagPosts } from './topicQueries.js';
import { addActivity, getHourIndex, getTrendingScore } from './trendingScore.js';

export const FOLD_PAGE_SIZE = 500;
const DECAY_PAGE_SIZE = 200;

/** Adds one page of new activity to its topics, each written once, then enqueues itself for the rest. */
export async function foldTopicActivity(context) {
  const { db, tasks } = context;
  const pendingQuery = db.collection('topicActivity').where('isFolded', '==', false);
  const { docs } = await pendingQuery.select().limit(FOLD_PAGE_SIZE).get();
  if (docs.length === 0) return;

  const foldedCount = await db.runTransaction(async (transaction) => {
    // Reread by reference: that excludes a concurrent fold without blocking new activity.
    const snapshots = await transaction.getAll(...docs.map(({ ref }) => ref));
    const pendingSnapshots = snapshots.filter((snapshot) => snapshot.get('isFolded') === false);
    if (pendingSnapshots.length === 0) return 0;
    await writeTopics(context, transaction, pendingSnapshots.map(toRecord));
    for (const { ref } of pendingSnapshots) transaction.update(ref, { isFolded: true });
    return pendingSnapshots.length;
  });
  if (docs.length < FOLD_PAGE_SIZE) return;

  // A fold that lost its page to a concurrent one joins the next window. Otherwise a backlog would
  // gain one chain of tasks per window, all contending for the same page.
  if (foldedCount < FOLD_PAGE_SIZE) await enqueueBatchedTask(context, 'foldTopicActivity');
  else await tasks.enqueue('foldTopicActivity', {});
}

async function writeTopics({ db, clock }, transaction, activities) {
  const tags = [...new Set(activities.flatMap((activity) => activity.tags))];
  const topics = await transaction.getAll(...tags.map((tag) => getTopicRef(db, tag)));
  const staleTags = new Set(
    activities.filter((activity) => activity.changesPostCount).flatMap(({ tags }) => tags),
  );
  const postCounts = await Promise.all(
    tags.map((tag, index) =>
      topics[index].exists && !staleTags.has(tag)
        ? topics[index].get('postCount')
        : countRecords(selectHashtagPosts(db, [tag]).limit(MAX_TOPIC_POST_COUNT)),
    ),
  );

  tags.forEach((tag, index) => {
    const topic = topics[index];
    if (postCounts[index] === 0) {
      transaction.delete(topic.ref);
      return;
    }
    const timestamps = activities
      .filter((activity) => activity.isScored && activity.tags.includes(tag))
      .map((activity) => activity.createdAt);
    transaction.set(topic.ref, {
      tag,
      postCount: postCounts[index],
      searchTerm: createSearchTerm(tag),
      searchPrefixes: createSearchPrefixes([tag]),
      ...createScoreFields(topic.get('hourlyCounts'), timestamps, clock.now()),
    });
  });
}

/** Applies the past hour's decay to one page of active topics, then enqueues itself for the rest. */
export async function decayTopics({ db, clock, tasks }) {
  const now = clock.now();
  const dueQuery = db
    .collection('topics')
    .where('decayAt', '<=', new Date(now))
    .limit(DECAY_PAGE_SIZE);
  const topicCount = await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(dueQuery);
    for (const topic of docs) {
      transaction.update(topic.ref, createScoreFields(topic.get('hourlyCounts'), [], now));
    }
    return docs.length;
  });
  if (topicCount === DECAY_PAGE_SIZE) await tasks.enqueue('decayTopics', {});
}

function createScoreFields(previousCounts, timestamps, now) {
  const hourlyCounts = addActivity(previousCounts, timestamps, now);
  const score = getTrendingScore(hourlyCounts, now);
  return {
    hourlyCounts,
    score,
    decayAt: score > 0 ? new Date((getHourIndex(now) + 1) * HOUR_MS) : null,
    updatedAt: new Date(now),
  };
}

/** Firestore reserves ids such as `__a__`. No tag holds `#`, so the prefix cannot collide. */
function getTopicRef(db, tag) {
  return db.collection('topics').doc(tag.startsWith('__') ? `#${tag}` : tag);
}
