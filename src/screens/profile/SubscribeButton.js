import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { getSubscriptionProductId } from '../../../functions/common/storeProducts';
import { Button } from '../../components/Button';
import { useStorePrices } from '../../hooks/billing/useStorePrices';
import { useSubscription } from '../../hooks/billing/useSubscriptions';

const SUBSCRIBED = { label: 'Subscribed', icon: Check, variant: 'secondary' };
const PAYMENT_DUE = { label: 'Update payment', icon: CircleAlert, variant: 'credit' };
const PROPS_BY_STATUS = {
  active: SUBSCRIBED,
  cancelled: SUBSCRIBED,
  grace: PAYMENT_DUE,
  on_hold: PAYMENT_DUE,
  revoked: { label: 'Manage subscription', variant: 'secondary' },
};

/** Opens the Subscribe Sheet, which also manages a current subscription. */
export function SubscribeButton({ creator, style }) {
  const navigation = useNavigation();
  const { status } = useSubscription(creator.id);
  const productId = creator.subPriceCents && getSubscriptionProductId(1, creator.subPriceCents);
  const { getPrice } = useStorePrices(productId ? [productId] : []);
  const offerProps = productId && {
    label: `Subscribe · ${getPrice(productId)}/mo`,
    variant: 'credit',
  };
  const buttonProps = PROPS_BY_STATUS[status] ?? offerProps;
  if (!buttonProps) return null;

  return (
    <Button
      {...buttonProps}
      isCompact
      onPress={() => navigation.navigate('Subscribe', { creatorId: creator.id })}
      style={style}
    />
  );
}
