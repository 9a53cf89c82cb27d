import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { SECOND_MS } from '../../../functions/common/time';
import { endSession, getSession, setSessionReminder } from '../../services/sessionService';
import { queryClient } from '../../stores/queryClient';
import { removeListedSession } from '../../stores/sessionCache';

const SCHEDULED_POLL_INTERVAL_MS = 10 * SECOND_MS;

const getQueryKey = (sessionId) => ['session', sessionId];

/** Loads a session's card. It polls until a scheduled session starts, and reloads after a purchase sheet. */
export function useSession(sessionId) {
  const query = useQuery({
    queryKey: getQueryKey(sessionId),
    queryFn: () => getSession({ sessionId }),
    gcTime: 0,
    refetchInterval: ({ state }) => state.data?.state === 'scheduled' && SCHEDULED_POLL_INTERVAL_MS,
  });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  const hasEnded = query.data?.state === 'ended';
  useEffect(() => {
    if (hasEnded) removeListedSession(sessionId);
  }, [hasEnded, sessionId]);
  return query;
}

/** Applies `fields` to the card at once, and reloads the rest of it. */
export function updateCachedSession(sessionId, fields) {
  queryClient.setQueryData(getQueryKey(sessionId), (card) => card && { ...card, ...fields });
  queryClient.invalidateQueries({ queryKey: getQueryKey(sessionId) });
}

export function useEndSession(sessionId) {
  return useMutation({
    mutationFn: () => endSession({ sessionId }),
    onSuccess: () => updateCachedSession(sessionId, { state: 'ended' }),
  });
}

export function useSetSessionReminder(sessionId) {
  return useMutation({
    mutationFn: (isEnabled) => setSessionReminder({ sessionId, isEnabled }),
    onSuccess: (_result, hasReminder) => updateCachedSession(sessionId, { hasReminder }),
  });
}
