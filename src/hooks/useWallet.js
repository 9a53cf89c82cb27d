import { listenToWallet } from '../services/accountService';
import { useUserId } from './useAccount';
import { useLiveQuery } from './useLiveQuery';

export function useWallet() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: ['wallet'],
    subscribe: (observer) => listenToWallet(userId, observer),
    isPersisted: true,
  });
}

/** Returns the credits that the user can spend, or undefined until the wallet has loaded. */
export function useAvailableCredits() {
  return useWallet().data?.credits;
}
