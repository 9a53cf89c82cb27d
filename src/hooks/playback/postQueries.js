import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SECOND_MS } from '../../../functions/common/time';
import { getPost, listSavedPosts, listShortVideos } from '../../services/postService';
import { findCachedPost, POSTS_QUERY_KEY, removeCachedPosts } from '../../stores/postCache';
import { usePagedQuery } from '../usePagedQuery';

export const SAVED_POSTS_QUERY_KEY = [POSTS_QUERY_KEY, 'saved'];

const UNPUBLISHED_REFETCH_INTERVAL_MS = 5 * SECOND_MS;

/** Shows a card from any cached list at once, and loads it again. `isGone` reports a refusal. */
export function usePost(postId) {
  const query = useQuery({
    queryKey: [POSTS_QUERY_KEY, 'detail', postId],
    queryFn: () => getPost(postId),
    initialData: () => findCachedPost(postId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      Boolean(state.data) && state.data.status !== 'published' && UNPUBLISHED_REFETCH_INTERVAL_MS,
  });

  // A mistyped link holds an id that the server refuses as invalid.
  const isGone = ['post-not-found', 'invalid-input'].includes(query.error?.reason);
  useEffect(() => {
    if (isGone) removeCachedPosts(({ id }) => id === postId);
  }, [isGone, postId]);

  return { ...query, isGone };
}

export function useShortVideos() {
  return usePagedQuery({ queryKey: [POSTS_QUERY_KEY, 'shortVideos'], fetchPage: listShortVideos });
}

export function useSavedPosts() {
  return usePagedQuery({
    queryKey: SAVED_POSTS_QUERY_KEY,
    fetchPage: listSavedPosts,
    isPersisted: true,
  });
}
