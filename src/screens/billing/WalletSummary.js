import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { CreditBalanceCard } from '../../components/billing/CreditBalanceCard';
import { SpendingCard } from '../../components/billing/SpendingCard';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { useSpending } from '../../hooks/billing/useWalletActivity';
import { useAvailableCredits } from '../../hooks/useWallet';

export function WalletSummary() {
  const navigation = useNavigation();
  const credits = useAvailableCredits();
  const { data: spending, isLoading } = useSpending();
  const openLimit = () => navigation.navigate('SpendingLimit');
  const limitLabel = spending?.monthlyLimitCents === null ? 'Set a limit' : 'Edit limit';

  return (
    <>
      <CreditBalanceCard credits={credits} />
      <Button label="Get loves" onPress={() => navigation.navigate('LoveStore')} />
      {spending && (
        <SpendingCard
          spending={spending}
          action={<Button label={limitLabel} variant="secondary" isCompact onPress={openLimit} />}
        />
      )}
      {isLoading && <Skeleton width="100%" height={78} radius="card" />}
      {!spending && !isLoading && (
        <ListRow
          icon={Gauge}
          title="Monthly limit"
          subtitle="This month’s spending didn’t load."
          onPress={openLimit}
        />
      )}
    </>
  );
}
