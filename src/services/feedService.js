import { callFunction } from './callFunction';

/** @param {'following' | 'subscriptions' | 'forYou'} feed */
export function getFeed(feed, cursor) {
  return callFunction('getFeed', { feed, cursor });
}

export function recordViews(views) {
  return callFunction('recordViews', { views });
}

export function getReachReport(postId) {
  return callFunction('getReachReport', { postId });
}
