import { getRetryDelayMs } from '../utils/backoff';
import { useConnectionStore } from './connectionStore';
import { markActionsDelayed, useOfflineQueueStore } from './offlineQueueStore';

// An ID token that expired offline can still be unrefreshed when the first request leaves.
const TRANSIENT_REASONS = ['unreachable', 'signed-out'];

/**
 * Sends queued actions one at a time, in order, while the device is online. A request without an
 * answer is repeated with backoff; the server applies it once. Returns the stop function.
 * @param {Object<string, { send: Function, onSuccess: Function, onRefusal: Function }>} handlersByType
 *   `onSuccess(action, response)` and `onRefusal(action, error)` remove the action or set its `refusal`.
 */
export function startQueueReplay(handlersByType) {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer = null;

  async function sendNextAction() {
    if (retryTimer || !useConnectionStore.getState().isOnline) {
      markActionsDelayed();
      return;
    }
    const action = useOfflineQueueStore.getState().actions.find(({ refusal }) => !refusal);
    if (!action || isSending) return;

    isSending = true;
    const handler = handlersByType[action.type];
    const [{ value: response, reason: error }] = await Promise.allSettled([handler.send(action)]);
    // After sign-out the stores belong to the next account.
    if (isStopped) return;

    if (TRANSIENT_REASONS.includes(error?.reason)) {
      retryTimer = setTimeout(retryNow, getRetryDelayMs(failureCount));
      failureCount += 1;
    } else {
      failureCount = 0;
      if (error) handler.onRefusal(action, error);
      else handler.onSuccess(action, response);
    }
    isSending = false;
    sendNextAction();
  }

  function retryNow() {
    clearTimeout(retryTimer);
    retryTimer = null;
    sendNextAction();
  }

  const unsubscribeFromQueue = useOfflineQueueStore.subscribe(sendNextAction);
  const unsubscribeFromConnection = useConnectionStore.subscribe(retryNow);
  sendNextAction();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromConnection();
  };
}
