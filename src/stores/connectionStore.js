import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { getAdapters } from '../adapters/registry';

export const useConnectionStore = create(() => ({
  isOnline: true,
  isWifi: false,
  isForeground: true,
  failedListenerCount: 0,
}));

/** Mirrors the network and app state into this store and React Query. Returns the stop function. */
export function startConnectionTracking() {
  const unsubscribeFromNetwork = getAdapters().network.subscribe(({ isOnline, isWifi }) => {
    onlineManager.setOnline(isOnline);
    useConnectionStore.setState({ isOnline, isWifi });
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background';
    focusManager.setFocused(isForeground);
    useConnectionStore.setState({ isForeground });
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
