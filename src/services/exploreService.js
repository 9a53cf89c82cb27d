import { callFunction } from './callFunction';

export function getExplore(cursor) {
  return callFunction('getExplore', { cursor });
}

export function searchContent(text, cursor) {
  return callFunction('searchContent', { text, cursor });
}

export function listHashtagPosts(tag, cursor) {
  return callFunction('listHashtagPosts', { tag, cursor });
}
