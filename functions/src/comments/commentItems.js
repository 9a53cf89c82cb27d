import { hasEntitlement } from '../../common/entitlement.js';
import { queryRecordsIn } from '../core/records.js';
import { getUserSummaries } from '../profiles/userSummary.js';

/** Turns comment records into responses. `author` is null for a deleted account. */
export async function assembleCommentItems(context, caller, post, comments) {
  const authorIds = comments.map(({ authorId }) => authorId).filter(Boolean);
  const [authors, subscriberIds] = await Promise.all([
    getUserSummaries(context, caller, authorIds),
    getSubscriberIds(context, post.authorId, authorIds),
  ]);

  return comments.map(({ id, authorId, text, createdAt }) => ({
    id,
    postId: post.id,
    text,
    createdAt,
    author: authors.find((author) => author.id === authorId) ?? null,
    isByCreator: authorId === post.authorId,
    isBySubscriber: subscriberIds.includes(authorId),
  }));
}

async function getSubscriberIds({ db, clock }, creatorId, userIds) {
  const subscriptions = await queryRecordsIn(
    db.collection('subscriptions').where('creatorId', '==', creatorId),
    'subscriberId',
    userIds,
  );
  const now = clock.now();
  return subscriptions
    .filter((subscription) =>
      hasEntitlement({ viewerId: subscription.subscriberId, creatorId, subscription, now }),
    )
    .map(({ subscriberId }) => subscriberId);
}
