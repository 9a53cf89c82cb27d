import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatCents } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

/** Shows the month's spending on love packs. `action` is an element beside the amount. */
export function SpendingCard({ spending: { spentCents, monthlyLimitCents }, action }) {
  const hasLimit = monthlyLimitCents !== null;
  const isLimitReached = hasLimit && spentCents >= monthlyLimitCents;

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="caption" color="textMuted">
            Love packs this month
          </AppText>
          <AppText variant="heading">
            {formatCents(spentCents)}
            {hasLimit && <AppText color="textMuted"> of {formatCents(monthlyLimitCents)}</AppText>}
          </AppText>
        </View>
        {action}
      </View>
      {hasLimit && (
        <ProgressBar
          label="Monthly limit used"
          fraction={isLimitReached ? 1 : spentCents / monthlyLimitCents}
          color={isLimitReached ? 'danger' : 'credit'}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
