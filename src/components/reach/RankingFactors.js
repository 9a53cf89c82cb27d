import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatDate, formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

/** Lists the three factors of a For You score. The caller words the interest factor for its reader. */
export function RankingFactors({ ranking, interestTitle, interestSubtitle }) {
  const { engagedAccountCount } = ranking;
  const people = formatQuantity(engagedAccountCount, 'person', 'people');

  return (
    <View style={styles.factors}>
      <ListRow
        icon={Clock}
        title={`Posted ${formatDate(ranking.publishedAt)}`}
        subtitle="Newer posts come first. This halves every day."
        trailing={renderFactor(ranking.recencyFactor)}
      />
      <ListRow
        icon={Sparkles}
        title={interestTitle}
        subtitle={interestSubtitle}
        trailing={renderFactor(ranking.interestFactor)}
      />
      <ListRow
        icon={Users}
        title={
          engagedAccountCount > 0 ? `${people} loved or commented` : 'No loves or comments yet'
        }
        subtitle="Each person counts once."
        trailing={renderFactor(ranking.engagementFactor)}
      />
    </View>
  );
}

function renderFactor(factor) {
  return (
    <AppText variant="barLabel" color={factor > 1 ? 'earnings' : 'textMuted'}>
      ×{factor.toFixed(2)}
    </AppText>
  );
}

const styles = StyleSheet.create({ factors: { gap: spacing.sm } });
