import { POSTS_QUERY_KEY } from './postCache';
import { queryClient } from './queryClient';

/** Reloads the lists that embed session cards. A feed reloads when it is next focused. */
export function invalidateSessionLists() {
  queryClient.invalidateQueries({ queryKey: ['profile'] });
  queryClient.invalidateQueries({ queryKey: [POSTS_QUERY_KEY, 'explore'] });
  queryClient.invalidateQueries({ queryKey: [POSTS_QUERY_KEY, 'feed'], refetchType: 'none' });
}

/** Takes an ended session out of Home, Explore and profiles without reloading their posts. */
export function removeListedSession(sessionId) {
  const removeFromPage = (page) => ({
    ...page,
    liveSessions: page.liveSessions?.filter(({ id }) => id !== sessionId),
  });
  const isListed = ({ state }) =>
    Boolean(state.data?.pages?.[0]?.liveSessions?.some(({ id }) => id === sessionId));
  queryClient.setQueriesData({ queryKey: [POSTS_QUERY_KEY], predicate: isListed }, (data) => ({
    ...data,
    pages: data.pages.map(removeFromPage),
  }));
  queryClient.invalidateQueries({ queryKey: ['profile'] });
}
