import Heart from 'lucide-react-native/icons/heart';
import Percent from 'lucide-react-native/icons/percent';
import { ScrollView, StyleSheet } from 'react-native';
import { validatePayoutRequest } from '../../../functions/common/payout';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AmountRow } from '../../components/creator/AmountRow';
import { BalanceCard } from '../../components/creator/BalanceCard';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EarningsChart } from '../../components/creator/EarningsChart';
import { TopPostRow } from '../../components/creator/TopPostRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { useDashboard } from '../../hooks/creator/useEarnings';
import { refreshQuery } from '../../hooks/refreshQuery';
import { spacing } from '../../theme';
import { formatBasisPoints } from '../../utils/earningsFormat';
import { DashboardLinks } from './DashboardLinks';

export function DashboardScreen({ navigation }) {
  const dashboardQuery = useDashboard();

  return (
    <ScreenLayout title="Creator Dashboard">
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<PullToRefresh onRefresh={() => refreshQuery(dashboardQuery)} />}
      >
        <QueryView query={dashboardQuery} skeleton={<CardsSkeleton heights={[150, 350, 64]} />}>
          {({
            balanceCents,
            reservedCents,
            paidCents,
            lifetime,
            days,
            topPosts,
            rates,
            payoutReviewDays,
          }) => (
            <>
              <BalanceCard balanceCents={balanceCents} reservedCents={reservedCents}>
                {!validatePayoutRequest({ balanceCents, reservedCents }) && (
                  <Button
                    label="Request payout"
                    variant="secondary"
                    onPress={() =>
                      navigation.navigate('PayoutRequest', {
                        amountCents: balanceCents,
                        payoutReviewDays,
                      })
                    }
                  />
                )}
              </BalanceCard>
              <EarningsChart days={days} />
              <DashboardLinks />
              <Section title="All time">
                <Card>
                  <AmountRow label="From loves" cents={lifetime.loveCents} />
                  <AmountRow label="From subscriptions" cents={lifetime.subscriptionCents} />
                  <AmountRow label="Lifetime earnings" cents={lifetime.totalCents} isTotal />
                  <AmountRow label="Paid out so far" cents={paidCents} />
                </Card>
              </Section>
              <Section title="Top-earning posts">
                {topPosts.map((post) => (
                  <TopPostRow
                    key={post.id}
                    post={post}
                    onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
                  />
                ))}
                {topPosts.length === 0 && (
                  <Notice message="Share a post. It shows up here with its first love." />
                )}
              </Section>
              <Section title="Your share">
                <ListRow icon={Heart} title="1¢ for every love" subtitle="No fees are taken out." />
                <ListRow
                  icon={Percent}
                  tone="credit"
                  title={`${formatBasisPoints(rates.creatorShareBasisPoints)} of subscriptions`}
                  subtitle={`After the app store’s ${formatBasisPoints(rates.storeFeeBasisPoints)} fee.`}
                />
              </Section>
            </>
          )}
        </QueryView>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
});
