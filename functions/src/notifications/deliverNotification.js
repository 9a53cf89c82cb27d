import { GrpcStatus } from 'firebase-admin/firestore';
import { getRecord } from '../core/records.js';
import { createNotificationData, getNotificationsRef } from './notificationRecords.js';
import { sendPush } from './sendPush.js';

/** Returns a user in the shape of a caller, or null when they are deleted or have muted `type`. */
export async function getRecipient({ db }, userId, type) {
  const [account, preferences] = await Promise.all([
    getRecord(db.doc(`privateUserData/${userId}`)),
    getRecord(db.doc(`users/${userId}/preferences/notifications`)),
  ]);
  if (!account || account.deletedAt || preferences?.mutedTypes.includes(type)) return null;
  return { id: userId, hiddenUserIds: account.hiddenUserIds };
}

/** Stores a notification and pushes it. A second delivery of the same `id` does neither. */
export async function deliverNotification(context, recipientId, { id, ...fields }) {
  const recipient = await getRecipient(context, recipientId, fields.type);
  const data = createNotificationData(fields);
  if (!recipient || data.actorIds.some((actorId) => recipient.hiddenUserIds.includes(actorId))) {
    return;
  }

  try {
    await getNotificationsRef(context.db, recipientId).doc(id).create(data);
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return;
    throw error;
  }
  await sendPush(context, recipient, { id, ...data });
}
