import { useUnreadNotifications } from './useUnreadNotifications';

export function useUnreadNotificationCount() {
  return useUnreadNotifications()?.length ?? 0;
}
