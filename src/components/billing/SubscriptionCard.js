import ExternalLink from 'lucide-react-native/icons/external-link';
import { getStoreListingName } from '../../../functions/common/storeProducts';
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
        subtitle={`${price} a month`}
        trailing={<Badge label={label} tone={tone} />}
        onPress={creator && onOpenCreator}
      />
      <AppText variant="caption" color="textMuted">
        {message} {isStoreNameShown && storeName}
      </AppText>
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
