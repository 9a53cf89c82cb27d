import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { formatInteger } from '../../utils/format';
import { AppText } from '../AppText';
import { Logo } from '../Logo';
import { PressableScale } from '../PressableScale';

/** `coinCount` is the number of icons, which indicates the size of the pack. */
export function LovePackTile({ credits, price, coinCount, isSelected, isDisabled, onPress }) {
  return (
    <PressableScale
      role="radio"
      aria-label={`${formatInteger(credits)} loves, ${price}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <View style={styles.coins}>
        {Array.from({ length: coinCount }, (_, index) => (
          <Logo key={index} size={24} />
        ))}
      </View>
      <AppText variant="heading">{formatInteger(credits)}</AppText>
      <AppText variant="label" color={isSelected ? 'text' : 'textMuted'} align="center">
        {price}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  // Gives the tiles equal widths, unless a long localized price or large text needs more.
  coins: { minWidth: 80, flexDirection: 'row', justifyContent: 'center', marginBottom: spacing.sm },
});
