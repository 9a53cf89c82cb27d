import { useMemo } from 'react';
import { listComments } from '../../services/commentService';
import { getCommentsQueryKey } from '../../stores/commentActions';
import { useOfflineQueueStore } from '../../stores/offlineQueueStore';
import { useOwnProfile } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';

const COMMENTS_STALE_TIME_MS = 5000;

/**
 * Returns a post's comments as a paged query, newest first. The user's queued comments lead the
 * list, each with a `delivery` of `{ isDelayed, refusal }`.
 */
export function useComments(postId, { isEnabled = true } = {}) {
  const query = usePagedQuery({
    queryKey: getCommentsQueryKey(postId),
    fetchPage: (cursor) => listComments(postId, cursor),
    enabled: isEnabled,
    staleTime: COMMENTS_STALE_TIME_MS,
  });
  const actions = useOfflineQueueStore((state) => state.actions);
  const author = useOwnProfile();
  const postedComments = query.data;

  const comments = useMemo(() => {
    const queuedComments = actions
      .filter((action) => action.type === 'comment' && action.postId === postId)
      .filter((action) => !postedComments?.some(({ id }) => id === action.id))
      .map((action) => toQueuedComment(action, author))
      .reverse();
    return [...queuedComments, ...(postedComments ?? [])];
  }, [postedComments, actions, postId, author]);

  return { ...query, data: postedComments || comments.length > 0 ? comments : undefined };
}

function toQueuedComment({ id, postId, text, isDelayed, refusal }, author) {
  return { id, postId, text, author, delivery: { isDelayed, refusal } };
}
