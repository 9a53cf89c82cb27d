import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { getFeed } from '../../services/feedService';
import { POSTS_QUERY_KEY } from '../../stores/postCache';
import { queryClient } from '../../stores/queryClient';
import { useOwnProfile } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';

const FEEDS_QUERY_KEY = [POSTS_QUERY_KEY, 'feed'];

const getFeedKey = (feed) => [...FEEDS_QUERY_KEY, feed];

/** @param {'following' | 'subscriptions' | 'forYou'} feed */
export function useFeed(feed) {
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey: getFeedKey(feed), predicate: (query) => query.state.isInvalidated },
        { cancelRefetch: false },
      );
    }, [feed]),
  );

  return usePagedQuery({
    queryKey: getFeedKey(feed),
    fetchPage: (cursor) => getFeed(feed, cursor),
    isPersisted: true,
    // Reloading several pages would reorder the cards on screen.
    refetchOnReconnect: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
  });
}

/** Returns a feed's first response if it is cached, without loading it. */
export function getCachedFirstPage(feed) {
  return queryClient.getQueryData(getFeedKey(feed))?.pages[0];
}

/** Resolves when every feed request that is in flight has succeeded or failed. */
export function waitForFeedRequests() {
  const filters = { queryKey: FEEDS_QUERY_KEY, fetchStatus: 'fetching' };
  const queries = queryClient.getQueryCache().findAll(filters);
  return Promise.allSettled(queries.map((query) => query.promise));
}

/** Reloads a feed when it is next focused, so that its cards do not move during a visit. */
export function markFeedStale(feed) {
  queryClient.invalidateQueries({ queryKey: getFeedKey(feed), refetchType: 'none' });
}

/** Marks Following stale after a follow by a subscription or from another device. */
export function useFollowingFeedInvalidation() {
  const { followingCount } = useOwnProfile();
  const previousCountRef = useRef(followingCount);
  useEffect(() => {
    if (previousCountRef.current !== followingCount) markFeedStale('following');
    previousCountRef.current = followingCount;
  }, [followingCount]);
}
