import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Skeleton } from '../../components/Skeleton';
import { useSpending } from '../../hooks/billing/useWalletActivity';
import { SpendingLimitForm } from './SpendingLimitForm';

const TITLE = 'Monthly limit';

export function SpendingLimitScreen() {
  const query = useSpending();
  if (query.data) return <SpendingLimitForm title={TITLE} spending={query.data} />;

  return (
    <ScreenLayout title={TITLE} isScrollable>
      <QueryPlaceholder
        query={query}
        skeleton={<Skeleton width="100%" height={180} radius="card" />}
      />
    </ScreenLayout>
  );
}
