import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { queryClient } from '../stores/queryClient';
import { startRetryingListener } from '../stores/retryingListener';
import { useIsOnline } from './useConnection';

/**
 * Feeds a Firestore listener into the query cache, and returns what `QueryView` needs.
 * The listener restarts when `queryKey` changes, so the key must hold whatever `subscribe` depends on.
 * @param {(observer: { onData: Function, onError: Function }) => Function} options.subscribe
 */
export function useLiveQuery({ queryKey, subscribe, isEnabled = true, isPersisted = false }) {
  const { data } = useQuery({
    queryKey,
    enabled: false,
    queryFn: () => null,
    meta: { isPersisted },
  });
  const isOnline = useIsOnline();
  const [error, setError] = useState(null);
  const [restartCount, setRestartCount] = useState(0);

  const startListener = useEffectEvent(() =>
    startRetryingListener(subscribe, {
      onData(nextData) {
        setError(null);
        queryClient.setQueryData(queryKey, nextData);
      },
      onError: setError,
    }),
  );
  const keyHash = hashKey(queryKey);
  useEffect(() => (isEnabled ? startListener() : undefined), [keyHash, isEnabled, restartCount]);

  function refetch() {
    setError(null);
    setRestartCount((count) => count + 1);
  }

  return { data, error, isError: error !== null, isPaused: !isOnline, refetch };
}
