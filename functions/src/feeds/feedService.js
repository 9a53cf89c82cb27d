import { listLiveSessions } from '../live/sessionListing.js';
import { getStoryBar } from '../stories/storyBar.js';
import { loadSubscribedPosts, loadTimelinePosts } from './followingPosts.js';
import { createCardPage } from './listedPosts.js';
import { getViewerInterests, loadRankedPosts } from './rankedPosts.js';
import { listSuggestedCreators } from './suggestedCreators.js';

/** Explore lists the remaining rooms. Each costs two reads. */
const MAX_HOME_SESSION_COUNT = 8;

/**
 * Returns a page of a feed. The first page also holds everything else that Home shows, except for
 * `subscriptions`, a filter that the app shows under the story bar of `following`.
 */
export async function getFeed(context, caller, { feed, cursor }) {
  const pagePromise = loadFeedPage(context, caller, { feed, cursor });
  if (cursor || feed === 'subscriptions') return pagePromise;

  const [page, stories, liveSessions] = await Promise.all([
    pagePromise,
    getStoryBar(context, caller),
    listLiveSessions(context, caller, { maxCount: MAX_HOME_SESSION_COUNT }),
  ]);
  const needsSuggestions = feed === 'following' && page.items.length === 0;
  const suggestedCreators = needsSuggestions ? await listSuggestedCreators(context, caller) : [];
  return { ...page, stories, liveSessions, suggestedCreators };
}

async function loadFeedPage(context, caller, { feed, cursor }) {
  if (feed === 'forYou') return loadForYouPage(context, caller, cursor);
  const loadPosts = feed === 'following' ? loadTimelinePosts : loadSubscribedPosts;
  return createCardPage(context, caller, await loadPosts(context, caller, cursor));
}

/** Each card carries the `ranking` that ordered it. A post older than the candidates has no score. */
async function loadForYouPage(context, caller, cursor) {
  const interests = cursor ? undefined : await getViewerInterests(context, caller);
  const posts = await loadRankedPosts(context, { cursor, interests });
  const rankings = new Map(posts.records.map(({ id, ranking }) => [id, ranking]));
  const { items, nextCursor } = await createCardPage(context, caller, posts);
  return {
    items: items.map((card) => ({ ...card, ranking: rankings.get(card.id) ?? { score: null } })),
    nextCursor,
  };
}
