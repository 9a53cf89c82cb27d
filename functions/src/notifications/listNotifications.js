import { NOTIFICATION_TYPES_BY_FILTER } from '../../common/notifications.js';
import { queryPage } from '../core/pagination.js';
import { assembleNotificationItems } from './notificationItems.js';
import { getNotificationsRef } from './notificationRecords.js';

export async function listNotifications(context, caller, { filter, cursor }) {
  const notificationsRef = getNotificationsRef(context.db, caller.id);
  const query = filter
    ? notificationsRef.where('type', 'in', NOTIFICATION_TYPES_BY_FILTER[filter])
    : notificationsRef;
  const { records, nextCursor } = await queryPage(query, { cursor });
  return { items: await assembleNotificationItems(context, caller, records), nextCursor };
}
