import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  listOpenPayouts,
  listPayouts,
  requestPayout,
  reviewPayout,
} from '../../services/payoutService';
import { queryClient } from '../../stores/queryClient';
import { usePagedQuery } from '../usePagedQuery';
import { EARNINGS_QUERY_KEY } from './useEarnings';

function invalidateEarnings() {
  queryClient.invalidateQueries({ queryKey: [EARNINGS_QUERY_KEY] });
}

export function usePayouts() {
  return usePagedQuery({
    queryKey: [EARNINGS_QUERY_KEY, 'payouts'],
    fetchPage: listPayouts,
    staleTime: 0,
  });
}

/** Keeps one request id while mounted, so a retry after a lost response creates no second payout. */
export function useRequestPayout() {
  const [requestId] = useState(randomUUID);
  return useMutation({
    mutationFn: (request) => requestPayout({ ...request, requestId }),
    onSettled: invalidateEarnings,
  });
}

export function useOpenPayouts() {
  return usePagedQuery({
    queryKey: [EARNINGS_QUERY_KEY, 'openPayouts'],
    fetchPage: listOpenPayouts,
    staleTime: 0,
  });
}

export function useReviewPayout() {
  return useMutation({ mutationFn: reviewPayout, onSettled: invalidateEarnings });
}
