import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { PressableScale } from './PressableScale';

/** `variant` is `plain`, `surface`, `primary`, or `overlay` for use over media. */
export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  color = 'text',
  isFilled = false,
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon size={sizes.icon} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary, borderRadius: radii.full },
  overlay: { backgroundColor: colors.scrim, borderRadius: radii.full },
  disabled: { opacity: 0.45 },
});
