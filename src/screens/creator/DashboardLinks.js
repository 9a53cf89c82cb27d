import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOwnProfile } from '../../hooks/useAccount';
import { formatCents, formatQuantity } from '../../utils/format';

export function DashboardLinks() {
  const navigation = useNavigation();
  const { subPriceCents, subscriberCount } = useOwnProfile();
  return (
    <Section title="Manage">
      <ListRow
        icon={Tag}
        tone="credit"
        title="Subscription price"
        subtitle={
          subPriceCents
            ? `${formatCents(subPriceCents)} a month`
            : 'Set one to share exclusive posts'
        }
        onPress={() => navigation.navigate('PriceEditor')}
      />
      <ListRow
        icon={Users}
        title="Subscribers"
        subtitle={formatQuantity(subscriberCount, 'subscriber')}
        onPress={() => navigation.navigate('Subscribers')}
      />
      <ListRow
        icon={Banknote}
        tone="earnings"
        title="Payouts"
        subtitle="Request one or see past ones"
        onPress={() => navigation.navigate('Payouts')}
      />
      <ListRow
        icon={ReceiptText}
        tone="neutral"
        title="Statement"
        subtitle="Every earning, with its fees"
        onPress={() => navigation.navigate('Statement')}
      />
    </Section>
  );
}
