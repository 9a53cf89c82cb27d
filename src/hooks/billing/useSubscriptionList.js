import { listSubscriptions } from '../../services/billingService';
import { usePagedQuery } from '../usePagedQuery';
import { SUBSCRIPTION_LIST_QUERY_KEY } from './queryKeys';

/** Loads the user's subscriptions with their creators. */
export function useSubscriptionList() {
  return usePagedQuery({
    queryKey: [SUBSCRIPTION_LIST_QUERY_KEY],
    fetchPage: listSubscriptions,
    isPersisted: true,
  });
}
