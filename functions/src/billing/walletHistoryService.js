import { queryPage } from '../core/pagination.js';
import { getUserSummaries } from '../profiles/userSummary.js';

export async function listPurchases(context, caller, { cursor }) {
  const query = context.db.collection('purchases').where('userId', '==', caller.id);
  const { records, nextCursor } = await queryPage(query, { cursor });
  const findCreator = await loadUsers(context, caller, records, 'creatorId');
  const items = records.map(
    ({ id, kind, credits, amountCents, creatorId, refundedCents, refundedAt, createdAt }) => ({
      id,
      kind,
      credits,
      amountCents,
      creator: findCreator(creatorId),
      refundedCents,
      refundedAt,
      createdAt,
    }),
  );
  return { items, nextCursor };
}

export async function listSentLoves(context, caller, { cursor }) {
  const query = context.db.collection('loves').where('fromUserId', '==', caller.id);
  const { records, nextCursor } = await queryPage(query, { cursor });
  const findCreator = await loadUsers(context, caller, records, 'toUserId');
  const items = records.map(({ id, postId, count, toUserId, createdAt }) => ({
    id,
    postId,
    count,
    creator: findCreator(toUserId),
    createdAt,
  }));
  return { items, nextCursor };
}

/** Returns a lookup of the users that `field` names. A blocked or deleted user is null. */
async function loadUsers(context, caller, records, field) {
  const userIds = records.map((record) => record[field]).filter(Boolean);
  const users = await getUserSummaries(context, caller, userIds);
  return (userId) => users.find(({ id }) => id === userId) ?? null;
}
