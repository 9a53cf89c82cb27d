import { callFunction } from './callFunction';

export function listComments(postId, cursor) {
  return callFunction('listComments', { postId, cursor });
}

export function createComment({ postId, requestId, text }) {
  return callFunction('createComment', { postId, requestId, text });
}

export function deleteComment({ postId, commentId }) {
  return callFunction('deleteComment', { postId, commentId });
}
