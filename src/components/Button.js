import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'white' },
  secondary: { fill: 'surfaceRaised', border: 'border', content: 'text' },
  credit: { fill: 'credit', border: 'credit', content: 'onCredit' },
  danger: { fill: 'dangerSurface', border: 'dangerSurface', content: 'danger' },
  text: { fill: 'transparent', border: 'transparent', content: 'accent' },
};

/** While `isLoading` it shows progress and ignores taps. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) {
  const { fill, border, content } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && Icon && (
        <Icon size={isCompact ? sizes.iconSmall : sizes.iconMedium} color={colors[content]} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.full },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
