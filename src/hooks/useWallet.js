import { listenToWallet } from '../services/accountService';
import { subtractReservedCredits, WALLET_QUERY_KEY } from '../stores/loveActions';
import { useOfflineQueueStore } from '../stores/offlineQueueStore';
import { useUserId } from './useAccount';
import { useLiveQuery } from './useLiveQuery';

export function useWallet() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: WALLET_QUERY_KEY,
    subscribe: (observer) => listenToWallet(userId, observer),
    isPersisted: true,
  });
}

/** Returns the credits that no queued love reserves, or undefined until the wallet has loaded. */
export function useAvailableCredits() {
  const credits = useWallet().data?.credits;
  return useOfflineQueueStore(({ actions }) => subtractReservedCredits(credits, actions));
}
