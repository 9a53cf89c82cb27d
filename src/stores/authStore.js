import { create } from 'zustand';
import { reportError } from '../adapters/crashReporting';
import { listenToAuthState } from '../services/authService';
import { closeAccountStorage, openAccountStorage } from './accountStorage';
import { loadAccountStores, resetAccountStores } from './createAccountStore';
import { queryClient } from './queryClient';
import { startQueryPersistence } from './queryPersistence';

/** `userId` is set once that account's stored data has been loaded. */
export const useAuthStore = create(() => ({ isLoading: true, userId: null }));

let stopQueryPersistence;

/** Follows sign-in and sign-out. Returns the stop function. */
export function startAuthTracking() {
  let lastSwitch = Promise.resolve();
  const unsubscribe = listenToAuthState((userId) => {
    lastSwitch = lastSwitch.then(() => switchAccount(userId));
  });
  return () => {
    unsubscribe();
    useAuthStore.setState(useAuthStore.getInitialState());
  };
}

async function switchAccount(userId) {
  useAuthStore.setState({ isLoading: true, userId: null });
  stopQueryPersistence?.();
  closeAccountStorage();
  resetAccountStores();
  try {
    await openAccountStorage(userId).finally(() => queryClient.clear());
    if (userId) {
      await loadAccountStores();
      stopQueryPersistence = await startQueryPersistence(userId);
    }
  } catch (error) {
    // An unreadable cache must not lock the user out; the app starts from the network.
    reportError(error);
  }
  useAuthStore.setState({ isLoading: false, userId });
}
