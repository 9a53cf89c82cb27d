import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Percent from 'lucide-react-native/icons/percent';
import { validatePayoutRequest } from '../../../functions/common/payout';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AmountRow } from '../../components/creator/AmountRow';
import { BalanceCard } from '../../components/creator/BalanceCard';
import { EarningsChart } from '../../components/creator/EarningsChart';
import { TopPostRow } from '../../components/creator/TopPostRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { formatBasisPoints } from '../../utils/earningsFormat';
import { DashboardLinks } from './DashboardLinks';

export function DashboardSections({ dashboard }) {
  const { balanceCents, reservedCents, paidCents, lifetime, days, topPosts, rates } = dashboard;
  const navigation = useNavigation();
  const payoutRequest = { amountCents: balanceCents, payoutReviewDays: dashboard.payoutReviewDays };

  return (
    <>
      <BalanceCard balanceCents={balanceCents} reservedCents={reservedCents}>
        {!validatePayoutRequest({ balanceCents, reservedCents }) && (
          <Button
            label="Request payout"
            variant="secondary"
            onPress={() => navigation.navigate('PayoutRequest', payoutRequest)}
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
  );
}
