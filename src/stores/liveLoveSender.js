import { randomUUID } from 'expo-crypto';
import { addToLoveWindow, MAX_LOVES_PER_SECOND } from '../../functions/common/liveSessions';
import { SECOND_MS } from '../../functions/common/time';
import { sendLiveLoves } from '../services/sessionService';

const MAX_UNSENT_COUNT = 2 * MAX_LOVES_PER_SECOND;

/**
 * Collects taps and sends them as one batch at a time. Waiting a second after each response keeps the
 * batches within the server's limit whatever the latency.
 * @param {() => void} options.onIdle Called when every tap has been charged or refused.
 */
export function createLiveLoveSender({ sessionId, onIdle, onError }) {
  let tapWindow = [];
  let unsentCount = 0;
  let isSending = false;

  async function sendUnsentLoves() {
    isSending = true;
    try {
      while (unsentCount > 0) {
        const count = Math.min(unsentCount, MAX_LOVES_PER_SECOND);
        unsentCount -= count;
        await sendBatch({ sessionId, requestId: randomUUID(), count });
        await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
      }
    } catch (error) {
      unsentCount = 0;
      onError(error);
    }
    isSending = false;
    onIdle();
  }

  return {
    /** Returns false for a tap beyond the rate limit, which is neither shown nor charged. */
    addLove(now) {
      const nextWindow = addToLoveWindow(tapWindow, 1, now);
      if (!nextWindow || unsentCount >= MAX_UNSENT_COUNT) return false;
      tapWindow = nextWindow;
      unsentCount += 1;
      if (!isSending) sendUnsentLoves();
      return true;
    },
    discardUnsentLoves() {
      unsentCount = 0;
    },
  };
}

/** A batch whose response was lost is repeated once with the same `requestId`. */
async function sendBatch(batch) {
  try {
    await sendLiveLoves(batch);
  } catch (error) {
    if (error.reason !== 'unreachable') throw error;
    await sendLiveLoves(batch);
  }
}
