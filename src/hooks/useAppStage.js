import { useAuthStore } from '../stores/authStore';
import { useAccountQuery, useOwnProfileQuery } from './useAccount';

/**
 * Returns which set of screens applies: `loading`, `signedOut`, `profileSetup`, `restricted`
 * (suspended or deleted) or `main`. `pendingQuery` is what `loading` waits for.
 */
export function useAppStage() {
  const { isLoading, userId } = useAuthStore();
  const accountQuery = useAccountQuery();
  const profileQuery = useOwnProfileQuery();
  const account = accountQuery.data;

  if (isLoading) return { stage: 'loading' };
  if (!userId) return { stage: 'signedOut' };
  if (account === undefined) return { stage: 'loading', pendingQuery: accountQuery };
  if (account?.suspendedAt || account?.deletedAt) return { stage: 'restricted' };
  if (profileQuery.data === undefined) return { stage: 'loading', pendingQuery: profileQuery };
  return { stage: account && profileQuery.data ? 'main' : 'profileSetup' };
}
