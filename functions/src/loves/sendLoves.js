import { setTimeout as delay } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { FULL_SHARE_BASIS_POINTS, LOVE_VALUE_CENTS } from '../../common/revenueShare.js';
import { createRefusal } from '../core/refusal.js';
import { addEarning } from '../earnings/ledger.js';

const MAX_ATTEMPT_COUNT = 30;
const MAX_RETRY_DELAY_MS = 50;
const CONFLICT_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

/**
 * Moves `count` credits from the caller to a creator in one commit. The wallet's update time is the
 * only precondition and no shared document is read, so loves from different viewers never conflict.
 * @param {string} love.id Makes the request idempotent: an existing love charges nothing.
 * @param {{ postId: string } | { liveSessionId: string }} love.target
 * @param {(batch: WriteBatch, wallet: object) => void | Promise<void>} addWrites Adds the caller's
 *   own writes to each attempt; it may throw a refusal.
 * @returns {Promise<{ credits: number, isDuplicate: boolean }>}
 */
export async function sendLoves(context, caller, love, addWrites) {
  if (love.toUserId === caller.id) {
    throw createRefusal(
      'failed-precondition',
      'own-content',
      `toUserId ${caller.id} is the caller`,
    );
  }
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await commitLoves(context, caller, love, addWrites);
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await delay(Math.random() * MAX_RETRY_DELAY_MS);
    }
  }
}

async function commitLoves(context, caller, { id, toUserId, count, target }, addWrites) {
  const { db, clock } = context;
  const loveRef = db.doc(`loves/${id}`);
  const walletRef = db.doc(`loveWallets/${caller.id}`);
  const [existingLove, wallet] = await db.getAll(loveRef, walletRef);
  const credits = wallet.get('credits');
  if (existingLove.exists) return { credits, isDuplicate: true };
  if (credits < count) {
    const message = `count ${count} exceeds credits ${credits}`;
    throw createRefusal('failed-precondition', 'insufficient-credits', message, { credits });
  }

  const valueCents = count * LOVE_VALUE_CENTS;
  const batch = db.batch();
  batch.update(walletRef, { credits: credits - count }, { lastUpdateTime: wallet.updateTime });
  batch.create(loveRef, {
    postId: null,
    liveSessionId: null,
    ...target,
    fromUserId: caller.id,
    toUserId,
    count,
    valueCents,
    createdAt: new Date(clock.now()),
  });
  addEarning(context, batch, {
    id: `love_${id}`,
    creatorId: toUserId,
    source: 'love',
    sourcePath: loveRef.path,
    fromUserId: caller.id,
    ...target,
    grossCents: valueCents,
    storeFeeCents: 0,
    platformFeeCents: 0,
    amountCents: valueCents,
    shareBasisPoints: FULL_SHARE_BASIS_POINTS,
    isPayable: !wallet.get('isSandbox'),
  });
  await addWrites(batch, wallet.data());
  await batch.commit();
  return { credits: credits - count, isDuplicate: false };
}
