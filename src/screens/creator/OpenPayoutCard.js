import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PayoutRiskNotice } from '../../components/creator/PayoutRiskNotice';
import { Notice } from '../../components/Notice';
import { UserRow } from '../../components/UserRow';
import { WrappingRow } from '../../components/WrappingRow';
import { useReviewPayout } from '../../hooks/creator/usePayouts';
import { confirmAction, showToast } from '../../hooks/overlays';
import { spacing } from '../../theme';
import { PAYOUT_METHOD_LABELS } from '../../utils/earningsFormat';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCents, formatDate } from '../../utils/format';
import { DELETED_USER } from '../../utils/moderationLabels';

export function OpenPayoutCard({ payout }) {
  const { id: payoutId, creator, destination, holdReason } = payout;
  const navigation = useNavigation();
  const review = useReviewPayout();
  const amountText = formatCents(payout.amountCents);

  async function markPaid() {
    const isConfirmed = await confirmAction({
      title: `Mark ${amountText} as paid?`,
      message: `Only do this once the money has been sent to ${destination.holderName}. It can’t be undone.`,
      confirmLabel: 'It’s been sent',
    });
    if (!isConfirmed) return;
    review.mutate({ payoutId, state: 'paid' }, { onSuccess: () => showToast('Marked as paid.') });
  }

  return (
    <Card role="group" aria-label={`Payout to ${destination.holderName}`}>
      <WrappingRow trailing={<AppText variant="heading">{amountText}</AppText>}>
        <UserRow
          user={creator ?? DELETED_USER}
          subtitle={creator ? undefined : 'Final payout'}
          onPress={creator && (() => navigation.navigate('Profile', { userId: creator.id }))}
        />
      </WrappingRow>
      {payout.isCreatorSuspended && (
        <Notice icon={UserX} tone="danger" message="This account is suspended." />
      )}
      <View>
        <AppText variant="caption" color="textMuted">
          {PAYOUT_METHOD_LABELS[destination.method]}
        </AppText>
        <AppText selectable>
          {[destination.holderName, destination.account, destination.bankCode]
            .filter(Boolean)
            .join('\n')}
        </AppText>
      </View>
      <PayoutRiskNotice assessment={payout.assessment} />
      <AppText variant="caption" color="textMuted">
        Requested {formatDate(payout.createdAt)}. Payable from {formatDate(payout.reviewEndsAt)}.
        {holdReason && ` ${getErrorMessage({ reason: holdReason })}`}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Reject"
          variant="danger"
          onPress={() => navigation.navigate('PayoutRejection', { payoutId, amountText })}
          style={styles.action}
        />
        <Button
          label="Mark paid"
          isDisabled={holdReason !== null}
          isLoading={review.isPending && review.variables.payoutId === payoutId}
          onPress={markPaid}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
