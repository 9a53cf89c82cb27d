import { useMutation } from '@tanstack/react-query';
import { deletePost, setPostSaved, updatePost } from '../../services/postService';
import { sharePostFile, sharePostLink } from '../../services/shareService';
import { stopAudio, useAudioPlayerStore } from '../../stores/audioPlayerStore';
import { showErrorToast, showToast } from '../../stores/overlayStore';
import {
  invalidatePosts,
  reloadQueries,
  removeCachedPosts,
  updateCachedPost,
} from '../../stores/postCache';
import { useUserId } from '../useAccount';
import { SAVED_POSTS_QUERY_KEY } from './postQueries';

/** Variables are `{ postId, caption?, access?, areCommentsEnabled? }`. The caller shows `price-required`. */
export function useUpdatePost() {
  return useMutation({
    mutationFn: ({ postId, ...changes }) => updatePost(postId, changes),
    meta: { showsErrorInline: true },
    onError(error) {
      if (error.reason !== 'price-required') showErrorToast(error);
    },
    onSuccess(changes, { postId }) {
      updateCachedPost(postId, (post) => ({ ...post, ...changes }));
      // The profile's Free and Exclusive tabs, and hashtag pages, list posts by these fields.
      if (changes.access || changes.hashtags) invalidatePosts();
    },
  });
}

export function useDeletePost() {
  return useMutation({
    mutationFn: deletePost,
    onSuccess(_result, postId) {
      if (useAudioPlayerStore.getState().post?.id === postId) stopAudio();
      showToast('Post deleted.');
      removeCachedPosts(({ id }) => id === postId);
      invalidatePosts();
    },
  });
}

/** Variables are `{ postId, isSaved }`. The card changes at once, and changes back on failure. */
export function useSavePost() {
  const userId = useUserId();
  const setCardSaved = (postId, isSaved) =>
    updateCachedPost(postId, (post) => ({ ...post, isSaved }));
  return useMutation({
    mutationFn: ({ postId, isSaved }) => setPostSaved(userId, postId, isSaved),
    onMutate: ({ postId, isSaved }) => setCardSaved(postId, isSaved),
    onError: (_error, { postId, isSaved }) => setCardSaved(postId, !isSaved),
    onSuccess: () => reloadQueries(SAVED_POSTS_QUERY_KEY),
  });
}

/** Variables are `{ post, mediaItem? }`. Without a media item, the post's link is shared. */
export function useSharePost() {
  return useMutation({
    mutationFn: ({ post, mediaItem }) =>
      mediaItem ? sharePostFile(post, mediaItem) : sharePostLink(post),
  });
}
