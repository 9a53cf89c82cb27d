import { callFunction } from './callFunction';

export function lovePost(postId) {
  return callFunction('lovePost', { postId });
}
