import { getRetryDelayMs } from '../utils/backoff';
import { useConnectionStore } from './connectionStore';

/**
 * Keeps a Firestore listener alive: after an error it shows the connection banner and subscribes
 * again with exponential backoff. Returns the stop function.
 * @param {(observer: { onData: Function, onError: Function }) => Function} subscribe
 */
export function startRetryingListener(subscribe, { onData, onError }) {
  let failureCount = 0;
  let retryTimer;

  function setFailureCount(count) {
    const change = Number(count > 0) - Number(failureCount > 0);
    failureCount = count;
    if (change === 0) return;
    useConnectionStore.setState((state) => ({
      failedListenerCount: state.failedListenerCount + change,
    }));
  }

  const observer = {
    onData(data) {
      setFailureCount(0);
      onData(data);
    },
    onError(error) {
      const delayMs = getRetryDelayMs(failureCount);
      setFailureCount(failureCount + 1);
      onError?.(error);
      retryTimer = setTimeout(() => {
        unsubscribe = subscribe(observer);
      }, delayMs);
    },
  };
  let unsubscribe = subscribe(observer);

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
    setFailureCount(0);
  };
}
