import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../theme';
import { AppText } from './AppText';

/**
 * `limit` shows a counter of UTF-16 code units. Longer text is kept and marked, never cut, so the
 * form must refuse it. `leading` and `trailing` are elements inside the frame.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  limit,
  leading,
  trailing,
  style,
  onFocus,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const isOverLimit = inputProps.value.length > limit;
  const message = error ?? hint;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          (Boolean(error) || isOverLimit) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(message || limit) && (
        <View style={styles.footer}>
          <AppText
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </AppText>
          {Boolean(limit) && (
            <AppText variant="caption" color={isOverLimit ? 'danger' : 'textMuted'}>
              {inputProps.value.length}/{limit}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.button.fontSize,
  },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
