import { DAY_MS } from '../../common/time.js';

const NOTIFICATION_TTL_MS = 90 * DAY_MS;

export function getNotificationsRef(db, userId) {
  return db.collection(`users/${userId}/notifications`);
}

/**
 * Returns the stored form of an unread notification. It holds ids only, so a renamed user or a
 * deleted comment needs no update here.
 * @param {number} fields.createdAt Epoch milliseconds.
 */
export function createNotificationData({ createdAt, ...fields }) {
  return {
    actorIds: [],
    ...fields,
    isRead: false,
    createdAt: new Date(createdAt),
    expiresAt: new Date(createdAt + NOTIFICATION_TTL_MS),
  };
}
