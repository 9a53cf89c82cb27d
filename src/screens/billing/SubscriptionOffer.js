import { getSubscriptionProductId } from '../../../functions/common/storeProducts';
import { OfferBenefits } from '../../components/billing/OfferBenefits';
import { OfferHeader } from '../../components/billing/OfferHeader';
import { useBuySubscription } from '../../hooks/billing/usePurchase';
import { useStorePrices } from '../../hooks/billing/useStorePrices';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseTerms } from './PurchaseTerms';
import { RestoreButton } from './RestoreButton';

export function SubscriptionOffer({ offer: { creator, exclusivePostCounts }, sourcePostId }) {
  // A tier costs the same in every slot.
  const productId = getSubscriptionProductId(1, creator.subPriceCents);
  const { pricesQuery, getPrice } = useStorePrices([productId]);
  const purchase = useBuySubscription(creator, sourcePostId);
  const price = getPrice(productId);

  return (
    <>
      <OfferHeader creator={creator} price={price} />
      <OfferBenefits counts={exclusivePostCounts} />
      <PurchaseButton
        label={`Subscribe for ${price} a month`}
        purchase={purchase}
        pricesQuery={pricesQuery}
        onPress={() => purchase.mutate()}
      />
      <PurchaseTerms
        text={`Renews every month at ${price} until you cancel in your store settings. Your price stays the same for as long as you subscribe.`}
      >
        <RestoreButton label="Restore" />
      </PurchaseTerms>
    </>
  );
}
