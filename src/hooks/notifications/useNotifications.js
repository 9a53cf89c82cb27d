import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { reportError } from '../../adapters/crashReporting';
import { listNotifications, markNotificationsRead } from '../../services/notificationService';
import { queryClient } from '../../stores/queryClient';
import { addSectionTitles } from '../../utils/notificationSections';
import { getCurrentTime } from '../time';
import { useAccount, useUserId } from '../useAccount';
import { useConnection } from '../useConnection';
import { usePagedQuery } from '../usePagedQuery';
import { useUnreadNotifications } from './useUnreadNotifications';

const NOTIFICATIONS_QUERY_KEY = 'notifications';

/**
 * Returns the notifications as a paged query, with `isNew` and `sectionTitle` on its items.
 * @param {?string} filter A key of `NOTIFICATION_TYPES_BY_FILTER`, or null for all.
 */
export function useNotifications(filter) {
  const query = usePagedQuery({
    queryKey: [NOTIFICATIONS_QUERY_KEY, filter],
    fetchPage: (cursor) => listNotifications(filter, cursor),
    isPersisted: filter === null,
    enabled: useIsFocused(),
    staleTime: 0,
  });
  const newIds = useReadMarking(filter === null && query.isSuccess);
  const items = query.data;
  const { hiddenUserIds } = useAccount();

  const data = useMemo(() => {
    if (!items) return undefined;
    // A page that was cached before a block still names the blocked user.
    const visibleItems = items
      .filter(({ actors }) => !actors.some(({ id }) => hiddenUserIds.includes(id)))
      .map((item) => ({ ...item, isNew: newIds.includes(item.id) }));
    return addSectionTitles(visibleItems, getCurrentTime());
  }, [items, hiddenUserIds, newIds]);
  return { ...query, data };
}

/**
 * Reloads the list when a notification arrives, and marks the unread ones read while the whole list
 * is on screen. Returns the ids that have been unread during this visit.
 */
function useReadMarking(isWholeListShown) {
  const userId = useUserId();
  const unreadNotifications = useUnreadNotifications();
  const { isOnline, isForeground } = useConnection();
  const [newIds, setNewIds] = useState([]);
  const isMarkingRead = isWholeListShown && isOnline && isForeground;

  useFocusEffect(useCallback(() => () => setNewIds([]), []));
  useFocusEffect(
    useCallback(() => {
      const unreadIds = unreadNotifications?.map(({ id }) => id) ?? [];
      if (unreadIds.length === 0) return;
      setNewIds((ids) => [...new Set([...ids, ...unreadIds])]);
      queryClient.invalidateQueries({ queryKey: [NOTIFICATIONS_QUERY_KEY] });
      // After a failure the listener reports them as unread again, which repeats this effect.
      if (isMarkingRead) markNotificationsRead(userId, unreadIds).catch(reportError);
    }, [unreadNotifications, isMarkingRead, userId]),
  );
  return newIds;
}
