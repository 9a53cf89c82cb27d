import { queryRecords } from '../core/records.js';
import { selectListedPosts } from '../feeds/listedPosts.js';
import { createSearchTerm } from './searchText.js';
import { getTrendingScore } from './trendingScore.js';

const TRENDING_TOPIC_COUNT = 10;
const MAX_TOPIC_RESULT_COUNT = 10;

export function selectHashtagPosts(db, tags) {
  return selectListedPosts(db).where('hashtags', 'array-contains-any', tags);
}

/** Rescores on read, so that a late decay job cannot show activity from outside the window. */
export async function listTrendingTopics({ db, clock }) {
  const query = db.collection('topics').orderBy('score', 'desc').limit(TRENDING_TOPIC_COUNT);
  return (await queryRecords(query))
    .map((topic) => ({
      ...toTopicSummary(topic),
      score: getTrendingScore(topic.hourlyCounts, clock.now()),
    }))
    .filter((topic) => topic.score > 0)
    .sort((first, second) => second.score - first.score);
}

/** Returns exact matches first, then the most used tags that start with `text`. */
export async function searchTopics({ db }, text) {
  const term = createSearchTerm(text);
  if (!term) return [];
  const topics = db.collection('topics').limit(MAX_TOPIC_RESULT_COUNT);
  const [exactMatches, prefixMatches] = await Promise.all([
    queryRecords(topics.where('searchTerm', '==', term)),
    queryRecords(
      topics.where('searchPrefixes', 'array-contains', term).orderBy('postCount', 'desc'),
    ),
  ]);
  return [...exactMatches, ...prefixMatches.filter((topic) => topic.searchTerm !== term)]
    .slice(0, MAX_TOPIC_RESULT_COUNT)
    .map(toTopicSummary);
}

function toTopicSummary({ tag, postCount }) {
  return { tag, postCount };
}
