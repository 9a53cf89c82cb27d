import { z } from 'zod';
import { NOTIFICATION_TYPES_BY_FILTER } from '../../common/notifications.js';
import { cursorSchema } from '../core/pagination.js';
import {
  deliverNotice,
  notifyOfComment,
  notifyOfFollow,
  notifyOfSubscriber,
} from './eventNotifications.js';
import { listNotifications } from './listNotifications.js';
import { notifyFollowersOfSession } from './liveFanOut.js';
import { groupPostLoves, scheduleLoveGrouping } from './loveGroups.js';
import {
  deleteAccountNotifications,
  deleteCommentNotification,
  deletePostNotifications,
  hideBlockedNotifications,
} from './notificationCleanup.js';
import { registerPushDevice, unregisterPushDevice } from './pushDevices.js';

const tokenSchema = z.string().min(1).max(4096);

export const callables = {
  listNotifications: {
    input: z.strictObject({
      filter: z.enum(Object.keys(NOTIFICATION_TYPES_BY_FILTER)).nullish(),
      cursor: cursorSchema,
    }),
    handler: listNotifications,
  },
  registerPushDevice: {
    input: z.strictObject({
      token: tokenSchema,
      platform: z.enum(['ios', 'android']),
      channelId: z.string().min(1).max(100).nullish(),
    }),
    rateLimit: { limit: 120, windowSeconds: 3600 },
    handler: registerPushDevice,
  },
  unregisterPushDevice: {
    allowsSuspended: true,
    input: z.strictObject({ token: tokenSchema }),
    handler: unregisterPushDevice,
  },
};

export const eventHandlers = {
  userFollowed: notifyOfFollow,
  subscriptionStarted: notifyOfSubscriber,
  commentCreated: notifyOfComment,
  noticeRequested: deliverNotice,
  postLoved: scheduleLoveGrouping,
  sessionStarted: ({ tasks }, { sessionId }) =>
    tasks.enqueue('notifyFollowersOfSession', { sessionId }),
  commentDeleted: deleteCommentNotification,
  postUnpublished: deletePostNotifications,
  userBlocked: hideBlockedNotifications,
  accountDeleted: deleteAccountNotifications,
};

export const tasks = {
  groupPostLoves: { handler: groupPostLoves },
  notifyFollowersOfSession: { handler: notifyFollowersOfSession },
};
