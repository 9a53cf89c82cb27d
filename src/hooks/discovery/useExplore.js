import { keepPreviousData } from '@tanstack/react-query';
import { getExplore, listHashtagPosts, searchContent } from '../../services/exploreService';
import { POSTS_QUERY_KEY } from '../../stores/postCache';
import { useRecentSearchStore } from '../../stores/recentSearchStore';
import { useIsOnline } from '../useConnection';
import { usePagedQuery } from '../usePagedQuery';

export { clearRecentSearches, removeRecentSearch } from '../../stores/recentSearchStore';

export function useRecentSearches() {
  return useRecentSearchStore((state) => state.texts);
}

/** Loads the popular posts with the trending topics, or the posts of `tag` when it is given. */
export function useExplorePosts(tag) {
  return usePagedQuery({
    queryKey: [POSTS_QUERY_KEY, 'explore', tag],
    fetchPage: (cursor) => (tag ? listHashtagPosts(tag, cursor) : getExplore(cursor)),
    isPersisted: true,
  });
}

/** Keeps the previous results while the next load. Only recent searches are stored for offline use. */
export function useSearchResults(text) {
  const isOnline = useIsOnline();
  const isRecent = useRecentSearches().includes(text);
  return usePagedQuery({
    queryKey: [POSTS_QUERY_KEY, 'search', text],
    fetchPage: (cursor) => searchContent(text, cursor),
    placeholderData: isOnline ? keepPreviousData : undefined,
    isPersisted: isRecent,
  });
}
