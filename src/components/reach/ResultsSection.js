import Banknote from 'lucide-react-native/icons/banknote';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatCents, formatInteger } from '../../utils/format';
import { Section } from '../Section';
import { ResultCard } from './ResultCard';

export function ResultsSection({ earnings, subscriptionCount }) {
  const { totalCents, loveCents, subscriptionCents, loveCount } = earnings;
  return (
    <Section title="What it brought you">
      <ResultCard
        icon={Banknote}
        tone="earnings"
        value={formatCents(totalCents)}
        label={`${formatCents(loveCents)} from loves, ${formatCents(subscriptionCents)} from subscriptions`}
      />
      <View style={styles.counts}>
        <ResultCard
          icon={Heart}
          value={formatInteger(loveCount)}
          label="Loves"
          style={styles.count}
        />
        <ResultCard
          icon={Star}
          tone="credit"
          value={formatInteger(subscriptionCount)}
          label="Subscriptions started"
          style={styles.count}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
