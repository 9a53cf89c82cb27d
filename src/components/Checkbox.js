import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { PressableScale } from './PressableScale';

export function Checkbox({ label, isChecked, onChange }) {
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Check size={sizes.iconSmall} strokeWidth={3} color={colors.white} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
});
