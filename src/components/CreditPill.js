import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { formatCount } from '../utils/format';
import { AppText } from './AppText';
import { Logo } from './Logo';
import { PillButton } from './PillButton';

/** `credits` is undefined while the wallet loads. */
export function CreditPill({ credits, onPress }) {
  const balance = credits === undefined ? '–' : formatCount(credits);
  return (
    <PillButton
      aria-label={`${balance} loves left. Get more`}
      onPress={onPress}
      style={styles.pill}
    >
      <Logo size={18} />
      <AppText variant="barCaption">{balance}</AppText>
      <View style={styles.plus}>
        <Plus size={14} strokeWidth={3} color={colors.white} />
      </View>
    </PillButton>
  );
}

const styles = StyleSheet.create({
  pill: {
    padding: 5,
    paddingLeft: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plus: { padding: spacing.xs, backgroundColor: colors.primary, borderRadius: radii.full },
});
