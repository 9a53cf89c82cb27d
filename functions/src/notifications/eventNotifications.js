import { getEntitlementEnd } from '../../common/entitlement.js';
import { createHiddenWordFilter } from '../comments/commentAccess.js';
import { getRecord } from '../core/records.js';
import { getFollowRef } from '../follows/followQueries.js';
import { deliverNotification } from './deliverNotification.js';

/** The id names the follower, so following again notifies no second time. */
export async function notifyOfFollow(context, { followerId, followeeId }, { createdAt }) {
  const [follow, subscription] = await Promise.all([
    getRecord(getFollowRef(context.db, { followerId, followeeId })),
    getRecord(context.db.doc(`subscriptions/${followerId}_${followeeId}`)),
  ]);
  // Subscribing also follows, and has a notification of its own.
  if (!follow || createdAt < getEntitlementEnd(subscription)) return;

  await deliverNotification(context, followeeId, {
    id: `follow_${followerId}`,
    type: 'follow',
    actorIds: [followerId],
    createdAt,
  });
}

export function notifyOfSubscriber(context, { subscriberId, creatorId }, { eventId, createdAt }) {
  return deliverNotification(context, creatorId, {
    id: `subscriber_${eventId}`,
    type: 'subscriber',
    actorIds: [subscriberId],
    createdAt,
  });
}

export async function notifyOfComment(context, { postId, commentId, authorId, postAuthorId }) {
  if (authorId === postAuthorId) return;
  const [comment, hasHiddenWord] = await Promise.all([
    getRecord(context.db.doc(`posts/${postId}/comments/${commentId}`)),
    createHiddenWordFilter(context, postAuthorId),
  ]);
  if (!comment?.authorId || hasHiddenWord(comment)) return;

  await deliverNotification(context, postAuthorId, {
    id: `comment_${commentId}`,
    type: 'comment',
    actorIds: [authorId],
    postId,
    commentId,
    createdAt: comment.createdAt,
  });
}

export function deliverNotice(context, notice, { eventId, createdAt }) {
  const { recipientId, type, title, body, target = null } = notice;
  return deliverNotification(context, recipientId, {
    id: `notice_${eventId}`,
    type,
    title,
    body,
    target,
    createdAt,
  });
}
