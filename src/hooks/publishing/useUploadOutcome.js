import { useState } from 'react';
import { useUploadProgressStore } from '../../stores/uploadJobs';
import { useLocalPendingPosts } from './usePendingPosts';

/** Follows one upload. Once `pendingPost` is gone, `finalStatus` is its status, or undefined if cancelled. */
export function useUploadOutcome(postId) {
  const pendingPost = useLocalPendingPosts().find(({ id }) => id === postId);
  const currentAttemptId = pendingPost?.draft.upload?.attemptId;
  const [attemptId, setAttemptId] = useState(currentAttemptId);
  if (currentAttemptId && currentAttemptId !== attemptId) setAttemptId(currentAttemptId);

  const finalStatus = useUploadProgressStore((state) => state[attemptId]?.finalStatus);
  return { pendingPost, finalStatus };
}
