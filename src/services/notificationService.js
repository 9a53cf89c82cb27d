import { limit, orderBy, where, writeBatch } from 'firebase/firestore';
import { getAdapters } from '../adapters/registry';
import { callFunction } from './callFunction';
import { getDocumentRef, listenToCollection } from './firestore';

const MAX_LISTENED_UNREAD_COUNT = 50;

export function listNotifications(filter, cursor) {
  return callFunction('listNotifications', { filter, cursor });
}

export function listenToUnreadNotifications(userId, observer) {
  return listenToCollection(
    `users/${userId}/notifications`,
    [where('isRead', '==', false), orderBy('createdAt', 'desc'), limit(MAX_LISTENED_UNREAD_COUNT)],
    observer,
  );
}

export function markNotificationsRead(userId, notificationIds) {
  const batch = writeBatch(getAdapters().firebase.firestore);
  for (const id of notificationIds) {
    batch.update(getDocumentRef(`users/${userId}/notifications/${id}`), { isRead: true });
  }
  return batch.commit();
}
