import { listenToUnpublishedPosts } from '../../services/publishingService';
import { isDraftEmpty, useDraftStore } from '../../stores/draftStore';
import { useUploadProgressStore } from '../../stores/uploadJobs';
import { describeDraft, describeServerPost } from '../../utils/publishing/pendingPosts';
import { useUserId } from '../useAccount';
import { useLiveQuery } from '../useLiveQuery';
import { useUploadPauseState } from './useUploadPauseState';

/** Returns this device's drafts and uploads as pending posts, newest first. */
export function useLocalPendingPosts() {
  const drafts = useDraftStore((state) => state.drafts);
  const progressByAttemptId = useUploadProgressStore();
  const pauseState = useUploadPauseState();
  return drafts
    .filter((draft) => !isDraftEmpty(draft))
    .map((draft) => describeDraft(draft, progressByAttemptId[draft.upload?.attemptId], pauseState))
    .reverse();
}

/** Adds the server's unpublished posts, which `serverQuery` loads, to those of this device. */
export function usePendingPosts() {
  const userId = useUserId();
  const localPosts = useLocalPendingPosts();
  const cancelledPostIds = useDraftStore((state) => state.cancelledPostIds);
  const serverQuery = useLiveQuery({
    queryKey: ['unpublishedPosts'],
    subscribe: (observer) => listenToUnpublishedPosts(userId, observer),
  });

  const knownIds = [...localPosts.map(({ id }) => id), ...cancelledPostIds];
  const serverPosts = (serverQuery.data ?? [])
    .filter(({ id }) => !knownIds.includes(id))
    .sort((first, second) => first.scheduledAt - second.scheduledAt)
    .map(describeServerPost);
  return { pendingPosts: [...localPosts, ...serverPosts], serverQuery };
}
