import CircleCheck from 'lucide-react-native/icons/circle-check';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useOpenPayouts } from '../../hooks/creator/usePayouts';
import { OpenPayoutCard } from './OpenPayoutCard';

export function PayoutReviewScreen() {
  const payoutsQuery = useOpenPayouts();

  return (
    <ScreenLayout title="Payout review">
      <PagedList
        query={payoutsQuery}
        renderItem={({ item }) => <OpenPayoutCard payout={item} />}
        skeleton={<CardsSkeleton heights={[300, 300]} />}
        emptyView={
          <EmptyView
            icon={CircleCheck}
            tone="earnings"
            title="No open requests"
            message="New payout requests appear here, oldest first."
          />
        }
      />
    </ScreenLayout>
  );
}
