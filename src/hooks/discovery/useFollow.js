import { useIsMutating, useMutation, useMutationState } from '@tanstack/react-query';
import { listenToFollow, listFollows, setFollowing } from '../../services/followService';
import { queryClient } from '../../stores/queryClient';
import { useUserId } from '../useAccount';
import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery } from '../usePagedQuery';
import { markFeedStale } from './useFeed';

const FOLLOW_MUTATION_KEY = ['setFollowing'];

const getFollowKey = (userId) => ['isFollowing', userId];

/**
 * Returns whether the user follows `userId`: their latest unanswered tap, else the server's state.
 * @param {boolean} [initialValue] Returned until the listener has reported.
 */
export function useIsFollowing(userId, initialValue = false) {
  const followerId = useUserId();
  const { data } = useLiveQuery({
    queryKey: getFollowKey(userId),
    subscribe: (observer) => listenToFollow({ followerId, followeeId: userId }, observer),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: FOLLOW_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const pendingChange = pendingChanges.filter((change) => change.userId === userId).at(-1);
  return pendingChange?.isFollowing ?? data ?? initialValue;
}

export function useIsFollowPending() {
  return useIsMutating({ mutationKey: FOLLOW_MUTATION_KEY }) > 0;
}

export function useSetFollowing() {
  return useMutation({
    mutationKey: FOLLOW_MUTATION_KEY,
    // Requests are sent in order, so the last tap wins.
    scope: { id: 'follows' },
    mutationFn: ({ userId, isFollowing }) => setFollowing(userId, isFollowing),
    onSuccess(_result, { userId, isFollowing }) {
      queryClient.setQueryData(getFollowKey(userId), isFollowing);
      markFeedStale('following');
    },
  });
}

export function useFollowList(userId, relation) {
  return usePagedQuery({
    queryKey: ['profile', 'follows', userId, relation],
    fetchPage: (cursor) => listFollows(userId, relation, cursor),
    staleTime: 0,
  });
}
