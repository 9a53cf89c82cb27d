import Lock from 'lucide-react-native/icons/lock';
import { OfferSkeleton } from '../../components/billing/OfferSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { QueryView } from '../../components/QueryView';
import { SheetLayout } from '../../components/SheetLayout';
import { useSubscriptionOffer } from '../../hooks/billing/useSubscriptionOffer';
import { useSubscription } from '../../hooks/billing/useSubscriptions';
import { getErrorMessage } from '../../utils/errorMessages';
import { CurrentSubscription } from './CurrentSubscription';
import { SubscriptionOffer } from './SubscriptionOffer';

const FINAL_REFUSAL_REASONS = ['subscription-unavailable', 'own-subscription'];

export function SubscribeSheet({ route }) {
  const { creatorId, postId } = route.params;
  const offerQuery = useSubscriptionOffer(creatorId);
  const { subscription, status } = useSubscription(creatorId);

  if (FINAL_REFUSAL_REASONS.includes(offerQuery.error?.reason)) {
    const message = getErrorMessage(offerQuery.error);
    return (
      <SheetLayout title="Subscribe">
        <EmptyView icon={Lock} tone="neutral" title="No subscription here" message={message} />
      </SheetLayout>
    );
  }

  return (
    <SheetLayout title={status === 'ended' ? 'Subscribe' : 'Your subscription'}>
      <QueryView query={offerQuery} skeleton={<OfferSkeleton />}>
        {(offer) =>
          status === 'ended' ? (
            <SubscriptionOffer offer={offer} sourcePostId={postId} />
          ) : (
            <CurrentSubscription offer={offer} subscription={subscription} status={status} />
          )
        }
      </QueryView>
    </SheetLayout>
  );
}
