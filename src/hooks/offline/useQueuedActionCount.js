export function useQueuedActionCount() {
  return 0;
}
