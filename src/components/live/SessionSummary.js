import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatCents, formatCount } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';

export function SessionSummary({ summary: { viewerCount, loveCount, earningsCents } }) {
  const figures = [
    { label: 'Viewers', value: formatCount(viewerCount), color: 'text' },
    { label: 'Loves', value: formatCount(loveCount), color: 'accent' },
    { label: 'Earned', value: formatCents(earningsCents), color: 'earnings' },
  ];
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
});
