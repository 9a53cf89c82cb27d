import { where } from 'firebase/firestore';
import { callFunction } from './callFunction';
import { listenToCollection } from './firestore';

export function setFollowing(userId, isFollowing) {
  return callFunction(isFollowing ? 'followUser' : 'unfollowUser', { userId });
}

/** Reports whether the follow exists. It is a query, because the rules deny a missing document. */
export function listenToFollow({ followerId, followeeId }, { onData, onError }) {
  return listenToCollection(
    'follows',
    [where('followerId', '==', followerId), where('followeeId', '==', followeeId)],
    { onData: (follows) => onData(follows.length > 0), onError },
  );
}

/** @param {'followers' | 'following'} relation */
export function listFollows(userId, relation, cursor) {
  return callFunction('listFollows', { userId, relation, cursor });
}
