import { useQuery } from '@tanstack/react-query';
import { getSubscriptionOffer } from '../../services/billingService';
import { OFFER_QUERY_KEY } from './queryKeys';

export function useSubscriptionOffer(creatorId) {
  return useQuery({
    queryKey: [OFFER_QUERY_KEY, creatorId],
    queryFn: () => getSubscriptionOffer(creatorId),
    staleTime: 0,
  });
}
