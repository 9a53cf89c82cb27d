import { randomUUID } from 'node:crypto';
import { sendLoves } from '../../functions/src/loves/sendLoves.js';
import { startSession } from '../fixtures/live.js';

/** These viewers buy the largest pack in `seedPayouts`. */
export const SUPPORTER_HANDLES = ['priya', 'jonas', 'amara', 'omar'];

/**
 * Adds one ended session with its loves. One entry per viewer stands for all of their batches.
 * No background work runs before the session ends, so followers get no notification of it.
 */
export async function seedLiveLoves({ backend, setHoursAgo }, { hostId, daysAgo, loveCounts }) {
  const host = { id: hostId };
  setHoursAgo(daysAgo * 24);
  const { id: sessionId } = await startSession(backend, { host });
  const target = { liveSessionId: sessionId };
  await Promise.all(
    loveCounts.map((count, index) => {
      const love = { id: randomUUID(), toUserId: hostId, count, target };
      return sendLoves(backend.context, { id: SUPPORTER_HANDLES[index] }, love, () => {});
    }),
  );
  setHoursAgo(daysAgo * 24 - 1);
  await backend.callAs(host, 'endSession', { sessionId });
}
