import { createComment, deleteComment } from '../services/commentService';
import { getErrorMessage } from '../utils/errorMessages';
import { enqueueAction, findAction, removeAction, updateAction } from './offlineQueueStore';
import { showToast } from './overlayStore';
import { updateCachedPost } from './postCache';
import { queryClient } from './queryClient';

export function getCommentsQueryKey(postId) {
  return ['comments', postId];
}

export const commentActionHandler = {
  send({ id, postId, text }) {
    updateAction(id, { wasSent: true });
    return createComment({ postId, requestId: id, text });
  },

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

/** Drops a queued comment. If the server may have stored it already, its deletion is queued. */
export function discardQueuedComment({ id, postId }) {
  const action = findAction(id);
  removeAction(id);
  if (!action || (action.wasSent && !action.refusal)) {
    enqueueAction({ id: `delete_${id}`, type: 'commentDeletion', postId, commentId: id });
  }
}

export const commentDeletionHandler = {
  send: ({ postId, commentId }) => deleteComment({ postId, commentId }),

  onSuccess({ id, postId, commentId }) {
    const pages = queryClient.getQueryData(getCommentsQueryKey(postId))?.pages ?? [];
    const isListed = pages.some(({ items }) => items.some((comment) => comment.id === commentId));
    if (isListed) removeCachedComment({ id: commentId, postId });
    removeAction(id);
  },

  onRefusal({ id }, error) {
    removeAction(id);
    showToast(`Your comment wasn’t deleted. ${getErrorMessage(error)}`, { isError: true });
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
