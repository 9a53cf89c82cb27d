import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { getStoreListingName } from '../../../functions/common/storeProducts';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { UserRow } from '../UserRow';
import { describeSubscription } from './describeSubscription';

const UNAVAILABLE_CREATOR = { displayName: 'Unavailable account' };

export function SubscriptionCard({
  subscription,
  status,
  price,
  onOpenCreator,
  onManage,
  onRenew,
}) {
  const { creator, storeProductId } = subscription;
  const { label, tone, message, actionLabel, isUrgent } = describeSubscription(
    subscription,
    status,
  );
  // The store lists every subscription under its slot, so this tells the user which one to pick.
  const storeName = `In the store it’s “${getStoreListingName(storeProductId)}”.`;
  const isStoreNameShown = status !== 'ended' && status !== 'revoked';

  return (
    <Card>
      <UserRow
        user={creator ?? UNAVAILABLE_CREATOR}
        subtitle={creator ? undefined : getStoreListingName(storeProductId)}
        onPress={creator && onOpenCreator}
      />
      <View style={styles.details}>
        <View style={styles.status}>
          <AppText weight="bold">{price} a month</AppText>
          <Badge label={label} tone={tone} />
        </View>
        <AppText variant="caption" color="textMuted">
          {isStoreNameShown ? `${message}\n${storeName}` : message}
        </AppText>
      </View>
      {Boolean(actionLabel) && (
        <Button
          label={actionLabel}
          icon={ExternalLink}
          variant={isUrgent ? 'primary' : 'secondary'}
          isCompact
          onPress={onManage}
        />
      )}
      {status === 'ended' && Boolean(creator?.subPriceCents) && (
        <Button label="Subscribe again" variant="secondary" isCompact onPress={onRenew} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
