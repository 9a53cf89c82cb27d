import { useMutation, useQuery } from '@tanstack/react-query';
import { getSpending, listPurchases, listSentLoves } from '../../services/billingService';
import { savePreferences } from '../../services/preferenceService';
import { queryClient } from '../../stores/queryClient';
import { useUserId } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';
import { WALLET_ACTIVITY_QUERY_KEY } from './queryKeys';

const PAGE_FETCHERS = { purchases: listPurchases, loves: listSentLoves };
const SPENDING_QUERY_KEY = [WALLET_ACTIVITY_QUERY_KEY, 'spending'];

/** @param {'purchases' | 'loves'} historyType */
export function useWalletHistory(historyType) {
  return usePagedQuery({
    queryKey: [WALLET_ACTIVITY_QUERY_KEY, historyType],
    fetchPage: PAGE_FETCHERS[historyType],
    isPersisted: true,
  });
}

/** Loads `{ spentCents, monthlyLimitCents }` for the current month. */
export function useSpending() {
  return useQuery({
    queryKey: SPENDING_QUERY_KEY,
    queryFn: getSpending,
    meta: { isPersisted: true },
  });
}

/** `mutate(monthlyLimitCents)` saves the limit; null removes it. */
export function useSaveSpendingLimit() {
  const userId = useUserId();
  return useMutation({
    mutationFn: (monthlyLimitCents) => savePreferences(userId, 'spending', { monthlyLimitCents }),
    onSuccess: (_result, monthlyLimitCents) =>
      queryClient.setQueryData(
        SPENDING_QUERY_KEY,
        (data) => data && { ...data, monthlyLimitCents },
      ),
  });
}
