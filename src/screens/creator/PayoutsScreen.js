import Banknote from 'lucide-react-native/icons/banknote';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { validatePayoutRequest } from '../../../functions/common/payout';
import { Button } from '../../components/Button';
import { BalanceCard } from '../../components/creator/BalanceCard';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { PayoutRow } from '../../components/creator/PayoutRow';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { useDashboard } from '../../hooks/creator/useEarnings';
import { usePayouts } from '../../hooks/creator/usePayouts';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';

/** `route.params.isFinal` offers the payout that precedes account deletion. */
export function PayoutsScreen({ navigation, route }) {
  const isFinal = Boolean(route.params?.isFinal);
  const dashboardQuery = useDashboard();
  const payoutsQuery = usePayouts();
  const refreshQueries = () => Promise.all([dashboardQuery.refetch(), payoutsQuery.refresh()]);

  function renderHeader({ balanceCents, reservedCents, payoutReviewDays }) {
    const request = { amountCents: balanceCents + reservedCents, payoutReviewDays, isFinal };
    const reason = validatePayoutRequest({ balanceCents, reservedCents, isFinal });
    return (
      <View style={styles.header}>
        <BalanceCard balanceCents={balanceCents} reservedCents={reservedCents} isFinal={isFinal} />
        {reason === 'payout-already-open' && (
          <Notice icon={Info} message={getErrorMessage({ reason })} />
        )}
        <Button
          label={isFinal ? 'Request final payout' : 'Request payout'}
          isDisabled={reason !== null}
          onPress={() => navigation.navigate('PayoutRequest', request)}
        />
        <Section title="History" />
      </View>
    );
  }

  return (
    <ScreenLayout title="Payouts" isScrollable={!dashboardQuery.data}>
      <QueryView query={dashboardQuery} skeleton={<CardsSkeleton heights={[150, 52, 100]} />}>
        {(dashboard) => (
          <PagedList
            query={{ ...payoutsQuery, refresh: refreshQueries }}
            ListHeaderComponent={renderHeader(dashboard)}
            renderItem={({ item }) => <PayoutRow payout={item} />}
            skeleton={<CardsSkeleton heights={[100, 100]} />}
            emptyView={
              <EmptyView
                icon={Banknote}
                tone="earnings"
                title="No payouts yet"
                message="You can follow each request here, from review to paid."
              />
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingBottom: spacing.sm } });
