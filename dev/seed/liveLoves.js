import { randomUUID } from 'node:crypto';
import { sendLoves } from '../../functions/src/loves/sendLoves.js';

/** These viewers buy the largest pack in `seedPayouts`. */
export const SUPPORTER_HANDLES = ['priya', 'jonas', 'amara', 'omar'];

/** Adds the loves of one past stream. One entry per viewer stands for all of their batches. */
export async function seedLiveLoves({ backend, setHoursAgo }, { hostId, daysAgo, loveCounts }) {
  setHoursAgo(daysAgo * 24);
  const target = { liveSessionId: randomUUID() };
  await Promise.all(
    loveCounts.map((count, index) => {
      const love = { id: randomUUID(), toUserId: hostId, count, target };
      return sendLoves(backend.context, { id: SUPPORTER_HANDLES[index] }, love, () => {});
    }),
  );
}
