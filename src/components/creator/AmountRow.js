import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { formatCents } from '../../utils/format';
import { AppText } from '../AppText';

/** A labelled amount. `markerColor` adds the legend dot of a chart series. */
export function AmountRow({ label, cents, markerColor, isTotal = false }) {
  const amountText = formatCents(cents);
  return (
    <View accessible aria-label={`${label} ${amountText}`} style={styles.row}>
      {markerColor && <View style={[styles.marker, { backgroundColor: colors[markerColor] }]} />}
      <AppText color={isTotal ? 'text' : 'textMuted'} weight={isTotal && 'bold'}>
        {label}
      </AppText>
      <AppText weight="bold" color={isTotal ? 'earnings' : 'text'} style={styles.amount}>
        {amountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  marker: { width: 10, height: 10, borderRadius: radii.full },
  amount: { marginLeft: 'auto' },
});
