import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from '../../components/Button';
import { useSubscription } from '../../hooks/billing/useSubscriptions';
import { formatCents } from '../../utils/format';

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
  const offerProps = creator.subPriceCents && {
    label: `Subscribe · ${formatCents(creator.subPriceCents)}/mo`,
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
