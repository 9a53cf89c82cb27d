import Star from 'lucide-react-native/icons/star';
import { getSubscriptionStatus } from '../../../functions/common/subscriptionStatus';
import { SubscriptionCard } from '../../components/billing/SubscriptionCard';
import { SubscriptionsSkeleton } from '../../components/billing/SubscriptionsSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { openStoreManagement } from '../../hooks/billing/storeLinks';
import { useStorePrices } from '../../hooks/billing/useStorePrices';
import { useSubscriptionList } from '../../hooks/billing/useSubscriptionList';
import { getCurrentTime } from '../../hooks/time';
import { RestoreButton } from './RestoreButton';

export function SubscriptionsScreen({ navigation }) {
  const query = useSubscriptionList();
  const { getPrice } = useStorePrices(query.data?.map((item) => item.storeProductId) ?? []);

  return (
    <ScreenLayout title="Subscriptions" footer={<RestoreButton />}>
      <PagedList
        query={query}
        skeleton={<SubscriptionsSkeleton />}
        renderItem={({ item }) => (
          <SubscriptionCard
            subscription={item}
            status={getSubscriptionStatus(item, getCurrentTime())}
            price={getPrice(item.storeProductId)}
            onOpenCreator={() => navigation.push('Profile', { userId: item.creatorId })}
            onManage={() => openStoreManagement(item)}
            onRenew={() => navigation.navigate('Subscribe', { creatorId: item.creatorId })}
          />
        )}
        emptyView={
          <EmptyView
            icon={Star}
            title="No subscriptions yet"
            message="Subscribe to a creator to unlock their exclusive posts."
            actionLabel="Find creators"
            onAction={() => navigation.popTo('Tabs', { screen: 'Explore' })}
          />
        }
      />
    </ScreenLayout>
  );
}
