import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { describeSubscription } from '../../components/billing/describeSubscription';
import { OfferBenefits } from '../../components/billing/OfferBenefits';
import { OfferHeader } from '../../components/billing/OfferHeader';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { openStoreManagement } from '../../hooks/billing/storeLinks';
import { useStorePrices } from '../../hooks/billing/useStorePrices';
import { RestoreButton } from './RestoreButton';

/** Replaces the offer while the store holds a subscription, so that a second one is never sold. */
export function CurrentSubscription({ offer, subscription, status }) {
  const { getPrice } = useStorePrices([subscription.storeProductId]);
  const { label, tone, message, actionLabel, isUrgent } = describeSubscription(
    subscription,
    status,
  );
  const Icon = isUrgent ? CircleAlert : CircleCheck;

  return (
    <>
      <OfferHeader creator={offer.creator} price={getPrice(subscription.storeProductId)} />
      <OfferBenefits counts={offer.exclusivePostCounts} />
      <Notice icon={Icon} tone={tone} title={label} message={message} />
      <Button
        label={actionLabel}
        icon={ExternalLink}
        variant={isUrgent ? 'primary' : 'secondary'}
        onPress={() => openStoreManagement(subscription)}
      />
      {isUrgent && <RestoreButton />}
    </>
  );
}
