import { listenToAccount, listenToOwnProfile } from '../services/accountService';
import { useAuthStore } from '../stores/authStore';
import { useLiveQuery } from './useLiveQuery';

export function useUserId() {
  return useAuthStore((state) => state.userId);
}

function useOwnDocumentQuery(name, listenToOwnDocument) {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: [name, userId],
    subscribe: (observer) => listenToOwnDocument(userId, observer),
    isEnabled: userId !== null,
    isPersisted: true,
  });
}

export function useOwnProfileQuery() {
  return useOwnDocumentQuery('ownProfile', listenToOwnProfile);
}

export function useAccountQuery() {
  return useOwnDocumentQuery('account', listenToAccount);
}

/** Returns `users/{uid}`. It is loaded before any screen of a signed-in account mounts. */
export function useOwnProfile() {
  return useOwnProfileQuery().data;
}

/** Returns `privateUserData/{uid}`. It is loaded before any screen of a signed-in account mounts. */
export function useAccount() {
  return useAccountQuery().data;
}
