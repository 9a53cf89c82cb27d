import { useEffect, useEffectEvent, useRef } from 'react';
import { getEntitlementEnd } from '../../../functions/common/entitlement';
import { MINUTE_MS } from '../../../functions/common/time';
import { getAdapters } from '../../adapters/registry';
import { POSTS_QUERY_KEY } from '../../stores/postCache';
import { cancelPurchaseRecovery, recoverPurchases } from '../../stores/purchaseRecovery';
import { queryClient } from '../../stores/queryClient';
import { useCurrentTime } from '../time';
import { useIsOnline } from '../useConnection';
import { useWallet } from '../useWallet';
import { SUBSCRIPTION_LIST_QUERY_KEY, WALLET_ACTIVITY_QUERY_KEY } from './queryKeys';
import { useSubscriptions } from './useSubscriptions';

const ENTITLEMENT_QUERY_KEYS = [POSTS_QUERY_KEY, 'profile', 'comments'];

/** Completes interrupted purchases, and reloads what a purchase, refund or expiry has made stale. */
export function useBillingEffects() {
  const subscriptions = useSubscriptions().data;
  const credits = useWallet().data?.credits;
  const now = useCurrentTime(MINUTE_MS);
  const entitledCreatorIds = subscriptions
    ?.filter((subscription) => now < getEntitlementEnd(subscription))
    .map(({ creatorId }) => creatorId);

  useInvalidateOnChange(entitledCreatorIds?.join(), ENTITLEMENT_QUERY_KEYS);
  useInvalidateOnChange(subscriptions, [SUBSCRIPTION_LIST_QUERY_KEY, WALLET_ACTIVITY_QUERY_KEY]);
  useInvalidateOnChange(credits, [WALLET_ACTIVITY_QUERY_KEY]);

  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return undefined;
    recoverPurchases();
    const unsubscribe = getAdapters().billing.onRenewalEvent(recoverPurchases);
    return () => {
      unsubscribe();
      cancelPurchaseRecovery();
    };
  }, [isOnline]);
}

/** The first loaded `value` is the baseline, not a change. */
function useInvalidateOnChange(value, rootKeys) {
  const previousValue = useRef(value);
  const invalidateQueries = useEffectEvent(() => {
    for (const rootKey of rootKeys) queryClient.invalidateQueries({ queryKey: [rootKey] });
  });
  useEffect(() => {
    if (previousValue.current !== undefined && previousValue.current !== value) invalidateQueries();
    previousValue.current = value;
  }, [value]);
}
