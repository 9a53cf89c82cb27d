import { useState } from 'react';
import { MAX_REJECTION_REASON_LENGTH } from '../../../functions/common/payout';
import { Button } from '../../components/Button';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextField } from '../../components/TextField';
import { useReviewPayout } from '../../hooks/creator/usePayouts';
import { showToast } from '../../hooks/overlays';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

export function PayoutRejectionScreen({ navigation, route }) {
  const { payoutId, amountText } = route.params;
  const review = useReviewPayout();
  const [rejectionReason, setRejectionReason] = useState('');
  const hasReason = rejectionReason.trim() !== '';
  const allowLeaving = useDiscardConfirmation(hasReason);

  function rejectPayout() {
    function onSuccess() {
      showToast('Payout rejected.');
      allowLeaving();
      navigation.goBack();
    }
    review.mutate({ payoutId, state: 'rejected', rejectionReason }, { onSuccess });
  }

  return (
    <ScreenLayout
      title="Reject payout"
      isScrollable
      footer={
        <Button
          label={`Reject ${amountText}`}
          variant="danger"
          isDisabled={!hasReason || rejectionReason.length > MAX_REJECTION_REASON_LENGTH}
          isLoading={review.isPending}
          onPress={rejectPayout}
        />
      }
    >
      <TextField
        label="Reason"
        hint="The creator sees this, and the amount returns to their balance."
        multiline
        autoFocus
        limit={MAX_REJECTION_REASON_LENGTH}
        value={rejectionReason}
        onChangeText={setRejectionReason}
      />
    </ScreenLayout>
  );
}
