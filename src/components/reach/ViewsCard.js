import { StyleSheet, View } from 'react-native';
import { VIEW_SOURCES } from '../../../functions/common/discovery';
import { spacing } from '../../theme';
import { formatInteger, formatQuantity } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

const SOURCE_LABELS = {
  following: 'Following',
  forYou: 'For You',
  explore: 'Explore',
  profile: 'Your profile',
};

export function ViewsCard({ viewCounts }) {
  const totalCount = Object.values(viewCounts).reduce((total, count) => total + count, 0);
  return (
    <Card>
      <AppText variant="overline" color="textMuted" role="heading">
        Seen by
      </AppText>
      <AppText variant="title">{formatQuantity(totalCount, 'person', 'people')}</AppText>
      {VIEW_SOURCES.map((source) => (
        <View
          key={source}
          accessible
          aria-label={`${SOURCE_LABELS[source]}: ${formatQuantity(viewCounts[source], 'view')}`}
          style={styles.source}
        >
          <View style={styles.labels}>
            <AppText variant="label">{SOURCE_LABELS[source]}</AppText>
            <AppText variant="label">{formatInteger(viewCounts[source])}</AppText>
          </View>
          <ProgressBar
            label="Share of views"
            fraction={viewCounts[source] / Math.max(1, totalCount)}
          />
        </View>
      ))}
      <AppText variant="caption" color="textMuted">
        Each person counts once, where they first saw it.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
