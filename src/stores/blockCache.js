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
      // A mounted query that never fetches is fed by a listener, which would not send its data again.
      if (query.getObserversCount() > 0 && !query.isActive()) return false;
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
