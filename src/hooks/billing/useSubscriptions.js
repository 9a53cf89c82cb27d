import { getSubscriptionStatus } from '../../../functions/common/subscriptionStatus';
import { MINUTE_MS } from '../../../functions/common/time';
import { listenToSubscriptions } from '../../services/billingService';
import { useCurrentTime } from '../time';
import { useUserId } from '../useAccount';
import { useLiveQuery } from '../useLiveQuery';

/** Listens to the user's subscription documents, ended ones included. */
export function useSubscriptions() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: ['subscriptions'],
    subscribe: (observer) => listenToSubscriptions(userId, observer),
    isPersisted: true,
  });
}

/** Returns the user's `subscription` to a creator, if any, and its `getSubscriptionStatus`. */
export function useSubscription(creatorId) {
  const now = useCurrentTime(MINUTE_MS);
  const subscription = useSubscriptions().data?.find((item) => item.creatorId === creatorId);
  return { subscription, status: getSubscriptionStatus(subscription, now) };
}
