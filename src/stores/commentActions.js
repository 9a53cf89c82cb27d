import { createComment } from '../services/commentService';
import { getErrorMessage } from '../utils/errorMessages';
import { removeAction, updateAction } from './offlineQueueStore';
import { showToast } from './overlayStore';
import { updateCachedPost } from './postCache';
import { queryClient } from './queryClient';

export function getCommentsQueryKey(postId) {
  return ['comments', postId];
}

export const commentActionHandler = {
  send: ({ id, postId, text }) => createComment({ postId, requestId: id, text }),

  onSuccess({ id, postId }, { comment, commentCount }) {
    if (comment) {
      updateCachedComments(postId, (comments, pageIndex) =>
        pageIndex === 0 ? [comment, ...omitComment(comments, id)] : comments,
      );
    }
    updateCachedPost(postId, (post) => ({ ...post, commentCount }));
    removeAction(id);
  },

  /** Keeps the text under its post for a retry, unless the post is gone. */
  onRefusal({ id }, { reason, details }) {
    const refusal = { reason, details };
    if (reason === 'post-not-found') removeAction(id);
    else updateAction(id, { refusal });
    showToast(`Your comment wasn’t posted. ${getErrorMessage(refusal)}`, { isError: true });
  },
};

export function removeCachedComment({ id, postId }) {
  updateCachedComments(postId, (comments) => omitComment(comments, id));
  updateCachedPost(postId, (post) => ({
    ...post,
    commentCount: Math.max(0, post.commentCount - 1),
  }));
}

function updateCachedComments(postId, updateComments) {
  const queryKey = getCommentsQueryKey(postId);
  queryClient.setQueryData(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateComments(page.items, index),
        })),
      },
  );
  // A fetch that started before this change would overwrite it.
  if (queryClient.isFetching({ queryKey })) {
    queryClient.cancelQueries({ queryKey }).then(() => queryClient.refetchQueries({ queryKey }));
  }
}

function omitComment(comments, commentId) {
  return comments.filter(({ id }) => id !== commentId);
}
