import { addToLoveWindow, MAX_LOVES_PER_SECOND } from '../../common/liveSessions.js';
import { LOVE_VALUE_CENTS } from '../../common/revenueShare.js';
import { createRefusal } from '../core/refusal.js';
import { sendLoves } from '../loves/sendLoves.js';
import { getMembership } from './sessionAccess.js';
import { scheduleRecount } from './sessionCounts.js';
import { getSessionRefs } from './sessionRefs.js';

/** Charges one batch of taps. A repeated `requestId` charges nothing. */
export async function sendLiveLoves(context, caller, { sessionId, requestId, count }) {
  const { db, clock } = context;
  const { session, member } = await getMembership(context, caller, sessionId);
  const love = {
    id: requestId,
    toUserId: session.hostId,
    count,
    target: { liveSessionId: sessionId },
  };

  const result = await sendLoves(context, caller, love, (batch, wallet) => {
    // The window is part of the wallet, whose precondition serializes a viewer's concurrent batches.
    const liveLoveWindow = addToLoveWindow(wallet.liveLoveWindow ?? [], count, clock.now());
    if (!liveLoveWindow) {
      const message = `count ${count} would exceed ${MAX_LOVES_PER_SECOND} loves per second`;
      throw createRefusal('resource-exhausted', 'rate-limited', message, { retryAfterSeconds: 1 });
    }
    batch.update(db.doc(`loveWallets/${caller.id}`), { liveLoveWindow });
    batch.create(getSessionRefs(db, sessionId).loveBatches.doc(requestId), {
      userId: caller.id,
      displayName: member.displayName,
      count,
      earningCents: wallet.isSandbox ? 0 : count * LOVE_VALUE_CENTS,
      sentAt: new Date(clock.now()),
    });
  });
  await scheduleRecount(context, sessionId);
  return result;
}
