import { usePendingPosts } from '../../hooks/publishing/usePendingPosts';
import { PendingPostCard } from './PendingPostCard';

/** The progress, failure or time of one of the user's unpublished posts. */
export function PublishingStatus({ postId }) {
  const pendingPost = usePendingPosts().pendingPosts.find(({ id }) => id === postId);
  return pendingPost ? <PendingPostCard pendingPost={pendingPost} /> : null;
}
