import { MAX_TOPIC_POST_COUNT } from '../../common/discovery.js';
import { normalizeHashtag } from '../../common/hashtags.js';
import { countRecords } from '../core/countRecords.js';
import { createCardPage, loadNewestCardPage } from '../feeds/listedPosts.js';
import { loadRankedPosts } from '../feeds/rankedPosts.js';
import { listLiveSessions } from '../live/sessionListing.js';
import { searchCreators } from './creatorSearch.js';
import { listTrendingTopics, searchTopics, selectHashtagPosts } from './topicQueries.js';

/** Returns posts ranked without the caller's interests. The first page adds topics and live rooms. */
export async function getExplore(context, caller, { cursor }) {
  const pagePromise = loadRankedPosts(context, { cursor, interests: [] }).then((posts) =>
    createCardPage(context, caller, posts),
  );
  if (cursor) return pagePromise;

  const [page, trendingTopics, liveSessions] = await Promise.all([
    pagePromise,
    listTrendingTopics(context),
    listLiveSessions(context, caller, { includesScheduled: true }),
  ]);
  return { ...page, trendingTopics, liveSessions };
}

/** Returns the posts of the matching hashtags. The first page adds those hashtags and the creators. */
export async function searchContent(context, caller, { text, cursor }) {
  const [topics, creators] = await Promise.all([
    text.startsWith('@') ? [] : searchTopics(context, text),
    text.startsWith('#') || cursor ? [] : searchCreators(context, caller, text),
  ]);
  if (topics.length === 0) return { items: [], nextCursor: null, topics, creators };

  const tags = topics.map((topic) => topic.tag);
  const query = selectHashtagPosts(context.db, tags);
  return { ...(await loadNewestCardPage(context, caller, cursor, query)), topics, creators };
}

/** Returns a hashtag's posts, newest first. The first page adds their count. */
export async function listHashtagPosts(context, caller, { tag, cursor }) {
  const query = selectHashtagPosts(context.db, [normalizeHashtag(tag)]);
  const [page, postCount] = await Promise.all([
    loadNewestCardPage(context, caller, cursor, query),
    cursor ? null : countRecords(query.limit(MAX_TOPIC_POST_COUNT)),
  ]);
  return { ...page, postCount };
}
