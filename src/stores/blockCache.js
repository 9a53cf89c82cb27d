import { POSTS_QUERY_KEY, removeCachedPosts } from './postCache';
import { queryClient } from './queryClient';

const FILTERED_QUERY_KEYS = [POSTS_QUERY_KEY, 'profile', 'comments'];

/**
 * Drops what is cached about newly hidden users. Post cards are removed in place, which keeps a feed's
 * scroll position. Any other response that names one of them is discarded and loaded again.
 */
export function purgeHiddenUsers(userIds) {
  removeCachedPosts((post) => userIds.includes(post.author.id));
  queryClient.resetQueries({
    predicate(query) {
      if (isListenerFed(query)) return false;
      const json = JSON.stringify(query.state.data ?? null);
      return userIds.some((userId) => json.includes(`"${userId}"`));
    },
  });
}

/** Reloads the lists that a lifted block had filtered. */
export function invalidateFilteredQueries() {
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => FILTERED_QUERY_KEYS.includes(queryKey[0]),
  });
}

/** A listener would not send its data again. Its query is mounted and disabled, and is never paged. */
function isListenerFed(query) {
  return query.getObserversCount() > 0 && !query.isActive() && !query.state.data?.pages;
}
