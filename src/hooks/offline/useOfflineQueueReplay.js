export function useOfflineQueueReplay() {}
