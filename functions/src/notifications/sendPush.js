import * as logger from 'firebase-functions/logger';
import { formatNotificationHeadline } from '../../common/notifications.js';
import { truncateText } from '../../common/text.js';
import { queryRecords } from '../core/records.js';
import { assembleNotificationItems } from './notificationItems.js';
import { getDeviceRef, queryUserDevices } from './pushDevices.js';

const MAX_BODY_LENGTH = 180;
const STATUS_TOKEN_GONE = 410;

/** Sends a stored notification to each of the recipient's devices. */
export async function sendPush(context, recipient, notification) {
  if (!context.pushSender) return;
  const devices = await queryRecords(queryUserDevices(context.db, recipient.id));
  if (devices.length === 0) return;
  const [item] = await assembleNotificationItems(context, recipient, [notification]);
  if (!item) return;

  const message = {
    title: formatNotificationHeadline(item),
    body: truncateText(item.body ?? '', MAX_BODY_LENGTH),
    data: { recipientId: recipient.id, notificationId: item.id, target: item.target },
  };
  await Promise.all(devices.map((device) => sendToDevice(context, device, message)));
}

/** A failure is logged and not retried, because the Notifications tab already has the notification. */
async function sendToDevice({ db, pushSender }, { token, platform, channelId }, message) {
  try {
    await pushSender.send({ token, platform, channelId, ...message });
  } catch (error) {
    if (error.status === STATUS_TOKEN_GONE) await getDeviceRef(db, token).delete();
    else logger.error(`push to an ${platform} device failed: ${error.message}`);
  }
}
