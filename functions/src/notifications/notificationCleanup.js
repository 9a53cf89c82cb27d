import { FieldValue } from 'firebase-admin/firestore';
import { deleteMatches, drainQuery } from '../core/drainQuery.js';
import { getNotificationsRef } from './notificationRecords.js';
import { queryUserDevices } from './pushDevices.js';

export async function deleteCommentNotification({ db }, { commentId, postAuthorId }) {
  await getNotificationsRef(db, postAuthorId).doc(`comment_${commentId}`).delete();
}

export function deletePostNotifications({ db }, { postId, authorId }) {
  return deleteMatches(getNotificationsRef(db, authorId).where('postId', '==', postId));
}

export async function hideBlockedNotifications({ db }, { blockerId, blockedId }) {
  await removeActor(getNotificationsRef(db, blockerId), blockedId);
  await removeActor(getNotificationsRef(db, blockedId), blockerId);
}

export async function deleteAccountNotifications({ db }, { userId }) {
  await deleteMatches(queryUserDevices(db, userId));
  await deleteMatches(getNotificationsRef(db, userId));
  await removeActor(db.collectionGroup('notifications'), userId);
}

function removeActor(notifications, actorId) {
  return drainQuery(
    notifications.where('actorIds', 'array-contains', actorId),
    (batch, notification) =>
      notification.get('actorIds').length === 1
        ? batch.delete(notification.ref)
        : batch.update(notification.ref, { actorIds: FieldValue.arrayRemove(actorId) }),
  );
}
