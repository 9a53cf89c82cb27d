import { useConnectionStore } from '../stores/connectionStore';

export function useConnection() {
  return useConnectionStore();
}

export function useIsOnline() {
  return useConnectionStore((state) => state.isOnline);
}
