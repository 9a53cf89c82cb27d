export function useUnreadNotificationCount() {
  return 0;
}
