import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { parseProductId } from '../../../functions/common/storeProducts';
import { buyLovePack, buySubscription } from '../../services/purchaseService';
import { schedulePurchaseRecovery } from '../../stores/purchaseRecovery';
import { queryClient } from '../../stores/queryClient';
import { formatInteger } from '../../utils/format';
import { showErrorToast, showToast } from '../overlays';
import { useDebouncedValue } from '../useDebouncedValue';
import { useWallet } from '../useWallet';
import { OFFER_QUERY_KEY } from './queryKeys';

const SLOW_PURCHASE_MS = 3000;

/** `mutate(productId)` buys a love pack. */
export function useBuyLovePack() {
  const purchase = usePurchase({
    buy: buyLovePack,
    describeSuccess: (productId) =>
      `${formatInteger(parseProductId(productId).credits)} loves added to your wallet`,
  });

  // A delayed purchase arrives as credits, which ends the notice about the delay.
  const credits = useWallet().data?.credits;
  const clearStatus = useEffectEvent(() => {
    if (purchase.isSuccess) purchase.reset();
  });
  useEffect(() => clearStatus(), [credits]);
  return purchase;
}

/** `mutate()` subscribes at the price that `creator` carries. */
export function useBuySubscription(creator, sourcePostId) {
  return usePurchase({
    buy: () =>
      buySubscription({ creatorId: creator.id, priceCents: creator.subPriceCents, sourcePostId }),
    describeSuccess: () => `You’re subscribed to ${creator.displayName}`,
  });
}

/** A granted purchase closes the sheet. `data` is any other status, and the sheet explains it. */
function usePurchase({ buy, describeSuccess }) {
  const navigation = useNavigation();
  const mutation = useMutation({
    mutationFn: buy,
    meta: { showsErrorInline: true },
    onSuccess(status, variables) {
      if (status === 'unverified') schedulePurchaseRecovery();
      if (status !== 'granted') return;
      showToast(describeSuccess(variables));
      if (navigation.isFocused()) navigation.goBack();
    },
    onError(error) {
      if (!navigation.isFocused()) showErrorToast(error);
      if (error.reason === 'price-changed') {
        queryClient.invalidateQueries({ queryKey: [OFFER_QUERY_KEY] });
      }
    },
  });
  const debouncedStartTime = useDebouncedValue(mutation.submittedAt, SLOW_PURCHASE_MS);
  return { ...mutation, isSlow: mutation.isPending && debouncedStartTime === mutation.submittedAt };
}
