import { MAX_REJECTION_REASON_LENGTH } from '../../../functions/common/payout';
import { useReviewPayout } from '../../hooks/creator/usePayouts';
import { ExplanationForm } from '../moderation/ExplanationForm';

const REASON_FIELD = {
  label: 'Reason',
  hint: 'The creator sees this, and the amount returns to their balance.',
  limit: MAX_REJECTION_REASON_LENGTH,
  autoFocus: true,
};

export function PayoutRejectionScreen({ route }) {
  const { payoutId, amountText } = route.params;
  const review = useReviewPayout();

  return (
    <ExplanationForm
      title="Reject payout"
      fieldProps={REASON_FIELD}
      buttonProps={{ label: `Reject ${amountText}`, variant: 'danger' }}
      mutation={review}
      createVariables={(rejectionReason) => ({ payoutId, state: 'rejected', rejectionReason })}
      successMessage="Payout rejected."
    />
  );
}
