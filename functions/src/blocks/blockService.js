import { FieldValue } from 'firebase-admin/firestore';
import { getSubscriptionStatus } from '../../common/subscriptionStatus.js';
import { getSubscriptionRef } from '../billing/subscriptionWriter.js';
import { drainQuery } from '../core/drainQuery.js';
import { queryPage } from '../core/pagination.js';
import { getRecord, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getUserSummaries } from '../profiles/userSummary.js';

/** Returns the subscriptions between the caller and `userId` that grant access or can renew. */
export async function getBlockImpact({ db, clock }, caller, { userId }) {
  const isSubscribed = async (subscriberId, creatorId) => {
    const subscription = await getRecord(getSubscriptionRef(db, subscriberId, creatorId));
    return getSubscriptionStatus(subscription, clock.now()) !== 'ended';
  };
  const [isCallerSubscribed, isUserSubscribed] = await Promise.all([
    isSubscribed(caller.id, userId),
    isSubscribed(userId, caller.id),
  ]);
  return { isCallerSubscribed, isUserSubscribed };
}

/** Hides both users from each other. A repeated request changes nothing. */
export async function blockUser({ db, clock, events }, caller, { userId }) {
  if (userId === caller.id) {
    throw createRefusal('invalid-argument', 'self-block', `userId ${userId} is the caller`);
  }
  const block = { blockerId: caller.id, blockedId: userId };
  const blockRef = getBlockRef(db, caller.id, userId);

  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(blockRef, getAccountRef(db, userId));
    const [existingBlock, account] = snapshots.map(toRecord);
    if (existingBlock) return;
    if (!account || account.deletedAt) {
      throw createRefusal('not-found', 'user-not-found', `user ${userId} does not exist`);
    }
    transaction.create(blockRef, { ...block, createdAt: new Date(clock.now()) });
    updateHiddenUserIds(db, transaction, block, FieldValue.arrayUnion);
    events.add(transaction, 'userBlocked', block);
  });
}

/** Removes the caller's block. The users stay hidden while the other one also blocks the caller. */
export async function unblockUser({ db }, caller, { userId }) {
  await db.runTransaction(async (transaction) => {
    const [block, reverseBlock] = await transaction.getAll(
      getBlockRef(db, caller.id, userId),
      getBlockRef(db, userId, caller.id),
    );
    if (!block.exists) return;
    transaction.delete(block.ref);
    if (reverseBlock.exists) return;
    updateHiddenUserIds(db, transaction, block.data(), FieldValue.arrayRemove);
  });
}

export async function listBlockedUsers(context, caller, { cursor }) {
  const blocks = context.db.collection('userBlocks').where('blockerId', '==', caller.id);
  const { records, nextCursor } = await queryPage(blocks, { cursor });
  const blockedIds = records.map((block) => block.blockedId);
  // This list is the one surface that shows hidden users.
  const items = await getUserSummaries(context, { ...caller, hiddenUserIds: [] }, blockedIds);
  return { items, nextCursor };
}

export async function deleteBlocksOfUser({ db }, { userId }) {
  for (const field of ['blockerId', 'blockedId']) {
    await drainQuery(db.collection('userBlocks').where(field, '==', userId), (batch, block) => {
      batch.delete(block.ref);
      updateHiddenUserIds(db, batch, block.data(), FieldValue.arrayRemove);
    });
  }
}

function updateHiddenUserIds(db, writer, { blockerId, blockedId }, createTransform) {
  writer.update(getAccountRef(db, blockerId), { hiddenUserIds: createTransform(blockedId) });
  writer.update(getAccountRef(db, blockedId), { hiddenUserIds: createTransform(blockerId) });
}

function getBlockRef(db, blockerId, blockedId) {
  return db.doc(`userBlocks/${blockerId}_${blockedId}`);
}

function getAccountRef(db, userId) {
  return db.doc(`privateUserData/${userId}`);
}
