import Banknote from 'lucide-react-native/icons/banknote';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import { formatCents, formatInteger } from '../../utils/format';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export function ResultsSection({ earnings, subscriptionCount }) {
  const renderValue = (text) => <AppText variant="heading">{text}</AppText>;
  return (
    <Section title="What it brought you">
      <ListRow
        icon={Heart}
        title="Loves"
        trailing={renderValue(formatInteger(earnings.loveCount))}
      />
      <ListRow
        icon={Star}
        tone="credit"
        title="Subscriptions started"
        trailing={renderValue(formatInteger(subscriptionCount))}
      />
      <ListRow
        icon={Banknote}
        tone="earnings"
        title="Earned"
        subtitle={`${formatCents(earnings.loveCents)} from loves, ${formatCents(earnings.subscriptionCents)} from subscriptions`}
        trailing={renderValue(formatCents(earnings.totalCents))}
      />
    </Section>
  );
}
