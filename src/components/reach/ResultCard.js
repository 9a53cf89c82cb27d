import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

export function ResultCard({ icon, tone, value, label, style }) {
  return (
    <Card accessible style={[styles.card, style]}>
      <View style={styles.figure}>
        <IconTile icon={icon} tone={tone} size={32} />
        <AppText variant="heading">{value}</AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
