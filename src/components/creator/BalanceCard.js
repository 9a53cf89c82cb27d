import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { MIN_PAYOUT_CENTS } from '../../../functions/common/payout';
import { gradients, radii, spacing } from '../../theme';
import { formatCents } from '../../utils/format';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

/** `isFinal` shows the balance of an account that is about to be deleted, which has no minimum. */
export function BalanceCard({ balanceCents, reservedCents, isFinal = false, children }) {
  const balanceText = formatCents(balanceCents);
  return (
    <LinearGradient
      colors={gradients.earnings}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <AppText variant="label" color="white">
        Available balance
      </AppText>
      <AppText
        variant="hero"
        color="white"
        aria-label={`Balance ${balanceText}`}
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {balanceText}
      </AppText>
      {!isFinal && (
        <ProgressBar
          fraction={balanceCents / MIN_PAYOUT_CENTS}
          label="Progress to the payout minimum"
          color="white"
          trackColor="glass"
        />
      )}
      <AppText variant="caption" color="white">
        {describeBalance(balanceCents, reservedCents, isFinal)}
      </AppText>
      {children}
    </LinearGradient>
  );
}

function describeBalance(balanceCents, reservedCents, isFinal) {
  if (balanceCents < 0) return 'Refunds took your balance below zero. New earnings will cover it.';
  if (reservedCents > 0) return `A payout of ${formatCents(reservedCents)} is in review.`;
  if (isFinal) return 'There’s no minimum when you’re closing your account.';
  if (balanceCents >= MIN_PAYOUT_CENTS) return 'Ready to pay out.';
  if (balanceCents === 0) return `Payouts start at ${formatCents(MIN_PAYOUT_CENTS)}.`;
  const missingText = formatCents(MIN_PAYOUT_CENTS - balanceCents);
  return `${missingText} to go until the ${formatCents(MIN_PAYOUT_CENTS)} payout minimum.`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
});
