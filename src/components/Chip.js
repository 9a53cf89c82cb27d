import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

export function Chip({ label, icon: Icon, isSelected = false, isDisabled = false, ...props }) {
  const contentColor = isSelected ? 'white' : 'text';
  return (
    <PressableScale
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}>
        {Icon && <Icon size={sizes.iconSmall} color={colors[contentColor]} />}
        <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.45 },
});
