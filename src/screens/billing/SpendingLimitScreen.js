import { CardsSkeleton } from '../../components/CardsSkeleton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useSpending } from '../../hooks/billing/useWalletActivity';
import { SpendingLimitForm } from './SpendingLimitForm';

const TITLE = 'Monthly limit';

export function SpendingLimitScreen() {
  const query = useSpending();
  if (query.data) return <SpendingLimitForm title={TITLE} spending={query.data} />;

  return (
    <ScreenLayout title={TITLE} isScrollable>
      <QueryPlaceholder query={query} skeleton={<CardsSkeleton heights={[76, 80, 44]} />} />
    </ScreenLayout>
  );
}
