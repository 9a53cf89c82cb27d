import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SECOND_MS } from '../../../functions/common/time';
import { listStories } from '../../services/postService';
import { POSTS_QUERY_KEY } from '../../stores/postCache';
import { queryClient } from '../../stores/queryClient';
import { useSeenStoryStore } from '../../stores/seenStoryStore';
import { useCurrentTime } from '../time';

export { markStorySeen } from '../../stores/seenStoryStore';

const EXPIRY_CHECK_INTERVAL_MS = 5 * SECOND_MS;

function getStoriesOptions(userId) {
  return {
    queryKey: [POSTS_QUERY_KEY, 'stories', userId],
    queryFn: () => listStories(userId),
    // A list from an earlier visit would start the viewer before the newest stories have arrived.
    gcTime: 10 * SECOND_MS,
    staleTime: 0,
  };
}

/** Loads a user's stories, and those of `nextUserId` ahead of their turn. */
export function useStories(userId, nextUserId) {
  useEffect(() => {
    if (nextUserId) queryClient.prefetchQuery(getStoriesOptions(nextUserId));
  }, [nextUserId]);
  return useQuery(getStoriesOptions(userId));
}

/** Drops the items whose `expiresAt` has passed, also from a cached or open list. */
export function useUnexpiredItems(items) {
  const now = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  return items.filter(({ expiresAt }) => expiresAt > now);
}

/** Returns `isSeen(item)` for a story card or a story bar item. */
export function useIsStorySeen() {
  const seenUntil = useSeenStoryStore((state) => state.seenUntil);
  return ({ author, publishedAt }) => seenUntil[author.id] >= publishedAt;
}
