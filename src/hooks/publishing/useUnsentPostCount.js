export function useUnsentPostCount() {
  return 0;
}
