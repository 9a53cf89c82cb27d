import { useOfflineQueueStore } from '../../stores/offlineQueueStore';

/** Returns how many loves and comments the server has not accepted yet. */
export function useQueuedActionCount() {
  return useOfflineQueueStore(({ actions }) => actions.length);
}
