import { listenToUnreadNotifications } from '../../services/notificationService';
import { useUserId } from '../useAccount';
import { useLiveQuery } from '../useLiveQuery';

/** Returns the newest unread notification documents, or undefined until they have loaded. */
export function useUnreadNotifications() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: ['unreadNotifications'],
    subscribe: (observer) => listenToUnreadNotifications(userId, observer),
    isPersisted: true,
  }).data;
}
