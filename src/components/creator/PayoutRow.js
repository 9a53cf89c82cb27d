import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatDestination } from '../../utils/earningsFormat';
import { formatCents, formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Notice } from '../Notice';

const STATE_BADGES = {
  requested: { label: 'In review', tone: 'credit' },
  paid: { label: 'Paid', tone: 'earnings' },
  rejected: { label: 'Not paid', tone: 'danger' },
};

export function PayoutRow({ payout }) {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="heading">{formatCents(payout.amountCents)}</AppText>
        <Badge {...STATE_BADGES[payout.state]} />
      </View>
      <View>
        <AppText variant="caption">{formatDestination(payout.destination)}</AppText>
        <AppText variant="caption" color="textMuted">
          Requested {formatDate(payout.createdAt)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {describeProgress(payout)}
        </AppText>
      </View>
      {Boolean(payout.rejectionReason) && <Notice message={payout.rejectionReason} />}
    </Card>
  );
}

function describeProgress({ state, reviewEndsAt, reviewedAt }) {
  if (state === 'requested') return `Review ends ${formatDate(reviewEndsAt)}`;
  return `${state === 'paid' ? 'Paid' : 'Closed'} ${formatDate(reviewedAt)}`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
