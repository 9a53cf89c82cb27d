import { StyleSheet, View } from 'react-native';
import { splitSubscriptionPrice } from '../../../functions/common/revenueShare';
import { colors, radii, spacing } from '../../theme';
import { formatCents } from '../../utils/format';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';

/** Offers each of `tiersCents` with what the creator nets from it at `rates`. */
export function PriceTierGrid({ tiersCents, selectedCents, rates, onSelect }) {
  return (
    <View role="radiogroup" style={styles.grid}>
      {tiersCents.map((priceCents) => {
        const netText = formatCents(splitSubscriptionPrice(priceCents, rates).amountCents);
        return (
          <PressableScale
            key={priceCents}
            role="radio"
            aria-label={`${formatCents(priceCents)}, you get ${netText}`}
            aria-checked={priceCents === selectedCents}
            onPress={() => onSelect(priceCents)}
            style={[styles.tier, priceCents === selectedCents && styles.selected]}
          >
            <AppText variant="heading">{formatCents(priceCents)}</AppText>
            <AppText variant="caption" color="earnings" align="center" style={styles.net}>
              You get {netText}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tier: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // Gives the tiles equal widths, unless large text needs more.
  net: { minWidth: 92 },
  selected: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
});
