import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatCents, formatDate } from '../../utils/format';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { UserRow } from '../UserRow';

const STATE_BADGES = {
  grace: { label: 'Payment due', tone: 'credit' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function SubscriberRow({ subscriber, onPress }) {
  const { user, priceCents, state, periodEnd, createdAt } = subscriber;
  return (
    <UserRow
      user={user}
      subtitle={
        state === 'cancelled' ? `Until ${formatDate(periodEnd)}` : `Since ${formatDate(createdAt)}`
      }
      trailing={
        <View style={styles.trailing}>
          <AppText variant="label">{formatCents(priceCents)}/mo</AppText>
          {STATE_BADGES[state] && <Badge {...STATE_BADGES[state]} />}
        </View>
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
