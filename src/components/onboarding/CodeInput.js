import { StyleSheet, View } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';
import { SIGN_IN_CODE_LENGTH } from '../../../functions/common/limits';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

// Leaves room for a pasted code with spaces or words around it.
const MAX_PASTE_LENGTH = 200;

export function CodeInput({ code, onChange, isInvalid }) {
  return (
    <CodeField
      aria-label="Six-digit code"
      autoFocus
      value={code}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
      cellCount={SIGN_IN_CODE_LENGTH}
      maxLength={MAX_PASTE_LENGTH}
      keyboardType="number-pad"
      keyboardAppearance="dark"
      autoComplete="one-time-code"
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          style={[styles.cell, isFocused && styles.focused, isInvalid && styles.invalid]}
        >
          <AppText variant="title">{symbol || (isFocused && <Cursor />)}</AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
