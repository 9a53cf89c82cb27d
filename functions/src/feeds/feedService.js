import { listLiveSessions } from '../live/sessionListing.js';
import { getStoryBar } from '../stories/storyBar.js';
import { loadSubscribedPosts, loadTimelinePosts } from './followingPosts.js';
import { loadCardPage } from './listedPosts.js';
import { getViewerInterests, loadRankedPosts } from './rankedPosts.js';
import { listSuggestedCreators } from './suggestedCreators.js';

const POST_LOADERS = {
  following: loadTimelinePosts,
  subscriptions: loadSubscribedPosts,
  forYou: async (context, caller, cursor) =>
    loadRankedPosts(context, {
      cursor,
      interests: cursor ? undefined : await getViewerInterests(context, caller),
    }),
};

/** Returns a page of a feed. The first page also holds everything else that Home shows. */
export async function getFeed(context, caller, { feed, cursor }) {
  const pagePromise = loadCardPage(context, caller, cursor, (pageCursor) =>
    POST_LOADERS[feed](context, caller, pageCursor),
  );
  if (cursor) return pagePromise;

  const [page, stories, liveSessions] = await Promise.all([
    pagePromise,
    getStoryBar(context, caller),
    listLiveSessions(context, caller, {}),
  ]);
  const needsSuggestions = feed === 'following' && page.items.length === 0;
  const suggestedCreators = needsSuggestions ? await listSuggestedCreators(context, caller) : [];
  return { ...page, stories, liveSessions, suggestedCreators };
}
