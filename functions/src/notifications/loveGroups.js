import { enqueueBatchedTask } from '../core/batchedTask.js';
import { queryPage } from '../core/pagination.js';
import { getRecord, toRecord } from '../core/records.js';
import { getPostEarnings } from '../earnings/postEarnings.js';
import { getRecipient } from './deliverNotification.js';
import { createNotificationData, getNotificationsRef } from './notificationRecords.js';
import { sendPush } from './sendPush.js';

const GROUPING_WINDOW_SECONDS = 2;
const MAX_STORED_ACTOR_COUNT = 5;

/** One task per post and window, so a burst of loves writes the notification once per window. */
export function scheduleLoveGrouping(context, { postId }) {
  return enqueueBatchedTask(context, 'groupPostLoves', { postId }, GROUPING_WINDOW_SECONDS);
}

/** Rebuilds a post's one love notification from its latest loves. */
export async function groupPostLoves(context, { postId }) {
  const { db } = context;
  const post = await getRecord(db.doc(`posts/${postId}`));
  const recipient = post && (await getRecipient(context, post.authorId, 'love'));
  if (!recipient) return;

  const { records } = await queryPage(db.collection('loves').where('postId', '==', postId), {
    pageSize: MAX_STORED_ACTOR_COUNT,
  });
  const { loveCount } = await getPostEarnings(context, post);
  const loves = records.filter(
    ({ fromUserId }) => fromUserId && !recipient.hiddenUserIds.includes(fromUserId),
  );
  if (loves.length === 0) return;

  const notificationRef = getNotificationsRef(db, recipient.id).doc(`love_${postId}`);
  const data = createNotificationData({
    type: 'love',
    postId,
    actorIds: loves.map(({ fromUserId }) => fromUserId),
    otherActorCount: Math.max(0, loveCount - records.length),
    createdAt: loves[0].createdAt,
  });
  if (await storeLoveGroup(notificationRef, data)) {
    await sendPush(context, recipient, { id: notificationRef.id, ...data });
  }
}

/** Resolves with whether the group became unread. A group that was already unread is not pushed again. */
function storeLoveGroup(notificationRef, data) {
  return notificationRef.firestore.runTransaction(async (transaction) => {
    const storedGroup = toRecord(await transaction.get(notificationRef));
    if (storedGroup && !hasNewLoves(data, storedGroup)) return false;
    transaction.set(notificationRef, data);
    return !storedGroup || storedGroup.isRead;
  });
}

function hasNewLoves(group, storedGroup) {
  return (
    group.otherActorCount > storedGroup.otherActorCount ||
    group.actorIds.some((actorId) => !storedGroup.actorIds.includes(actorId))
  );
}
