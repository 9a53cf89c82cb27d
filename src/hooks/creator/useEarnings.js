import { useMutation, useQuery } from '@tanstack/react-query';
import {
  getDashboard,
  listStatement,
  listSubscribers,
  setSubscriptionPrice,
  shareStatement,
} from '../../services/earningsService';
import { queryClient } from '../../stores/queryClient';
import { usePagedQuery } from '../usePagedQuery';

/** Every query that shows money has a key that starts with this one, and reloads on each visit. */
export const EARNINGS_QUERY_KEY = 'earnings';

export function useDashboard() {
  return useQuery({
    queryKey: [EARNINGS_QUERY_KEY, 'dashboard'],
    queryFn: getDashboard,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useSubscribers() {
  return usePagedQuery({
    queryKey: [EARNINGS_QUERY_KEY, 'subscribers'],
    fetchPage: listSubscribers,
    staleTime: 0,
  });
}

/** @param {?('love' | 'subscription')} source Null lists both. */
export function useStatement(source) {
  return usePagedQuery({
    queryKey: [EARNINGS_QUERY_KEY, 'statement', source],
    fetchPage: (cursor) => listStatement(source, cursor),
    staleTime: 0,
  });
}

export function useShareStatement() {
  return useMutation({ mutationFn: shareStatement });
}

export function useSetSubscriptionPrice() {
  return useMutation({
    mutationFn: setSubscriptionPrice,
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: ['profile'] });
    },
  });
}
