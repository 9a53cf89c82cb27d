import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { getStoreListingName } from '../../../functions/common/storeProducts';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useAccount } from '../../hooks/useAccount';
import { formatUnspentLoves } from '../../utils/earningsFormat';
import { formatCents, formatQuantity } from '../../utils/format';

/** Shows the amounts and subscriptions that a deletion affects. A suspended account cannot open the linked screens. */
export function DeletionMoneySections({ summary }) {
  const { balanceCents, reservedCents, credits, subscriberCount, subscriptions } = summary;
  const navigation = useNavigation();
  const isSuspended = Boolean(useAccount().suspendedAt);
  const hasLosses = [balanceCents, reservedCents, credits, subscriberCount].some(
    (value) => value > 0,
  );

  return (
    <>
      {hasLosses && (
        <Section title="Before you go">
          {balanceCents > 0 && (
            <ListRow
              icon={Banknote}
              tone="earnings"
              title={`${formatCents(balanceCents)} not paid out`}
              subtitle={
                isSuspended
                  ? 'Contact support about it first, or you lose it.'
                  : 'Request it first, or you lose it. There’s no minimum.'
              }
            />
          )}
          {balanceCents > 0 && !isSuspended && (
            <Button
              label="Request final payout"
              variant="secondary"
              onPress={() => navigation.navigate('Payouts', { isFinal: true })}
            />
          )}
          {reservedCents > 0 && (
            <ListRow
              icon={Clock}
              tone="earnings"
              title={`${formatCents(reservedCents)} payout in review`}
              subtitle="We still process it after you leave."
            />
          )}
          {credits > 0 && (
            <ListRow
              icon={Heart}
              tone="credit"
              title={formatUnspentLoves(credits)}
              subtitle="Loves aren’t refunded or moved to a new account."
            />
          )}
          {subscriberCount > 0 && (
            <ListRow
              icon={Users}
              title={formatQuantity(subscriberCount, 'subscriber')}
              subtitle="Their access ends, and we tell them to cancel."
            />
          )}
        </Section>
      )}
      {subscriptions.length > 0 && (
        <Section title="Subscriptions to cancel">
          <Notice
            icon={TriangleAlert}
            tone="credit"
            message="Deleting doesn’t cancel these. Cancel them in your app store, or it keeps charging you."
          />
          {subscriptions.map(({ creatorName, storeProductId, priceCents }, index) => (
            <ListRow
              key={index}
              icon={Star}
              tone="credit"
              title={creatorName ?? 'Unavailable account'}
              subtitle={`${formatCents(priceCents)} a month. In the store it’s “${getStoreListingName(storeProductId)}”.`}
              onPress={isSuspended ? undefined : () => navigation.navigate('Subscriptions')}
            />
          ))}
        </Section>
      )}
    </>
  );
}
