import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, spacing } from '../../theme';
import { formatInteger } from '../../utils/format';
import { AppText } from '../AppText';
import { Logo } from '../Logo';
import { Skeleton } from '../Skeleton';

/** `credits` is undefined while the wallet loads, and negative after a refund of spent credits. */
export function CreditBalanceCard({ credits }) {
  return (
    <LinearGradient colors={gradients.accentCard} style={styles.card}>
      <AppText variant="label" color="textMuted">
        Loves in your wallet
      </AppText>
      {credits === undefined ? (
        <Skeleton width={120} height={38} />
      ) : (
        <View accessible aria-label={`Balance: ${formatInteger(credits)}`} style={styles.amount}>
          <Logo size={30} />
          <AppText variant="display">{formatInteger(credits)}</AppText>
        </View>
      )}
      {credits < 0 && (
        <AppText variant="caption" color="textMuted" align="center">
          A refunded pack had already been spent. Your next pack covers the difference first.
        </AppText>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
