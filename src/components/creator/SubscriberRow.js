import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatCents, formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { UserRow } from '../UserRow';
import { WrappingRow } from '../WrappingRow';

const STATE_BADGES = {
  grace: { label: 'Payment due', tone: 'credit' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function SubscriberRow({ subscriber, onPress }) {
  const { user, priceCents, state, periodEnd, createdAt } = subscriber;
  const subtitle =
    state === 'cancelled' ? `Until ${formatDate(periodEnd)}` : `Since ${formatDate(createdAt)}`;

  return (
    <Card style={styles.card}>
      <WrappingRow
        trailing={
          <View style={styles.trailing}>
            <AppText variant="label">{formatCents(priceCents)}/mo</AppText>
            {STATE_BADGES[state] && <Badge {...STATE_BADGES[state]} />}
          </View>
        }
      >
        <UserRow user={user} subtitle={subtitle} onPress={onPress} />
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
