import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { normalizeDestination, validateDestination } from '../../../functions/common/payout';
import { Button } from '../../components/Button';
import { DestinationFields } from '../../components/creator/DestinationFields';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { usePayouts, useRequestPayout } from '../../hooks/creator/usePayouts';
import { confirmAction, showToast } from '../../hooks/overlays';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { formatDestination } from '../../utils/earningsFormat';
import { formatCents, formatQuantity } from '../../utils/format';

const EMPTY_DESTINATION = { method: 'paypal', holderName: '', account: '', bankCode: '' };

export function PayoutRequestScreen({ navigation, route }) {
  const { amountCents, payoutReviewDays, isFinal = false } = route.params;
  const lastDestination = usePayouts().data?.[0]?.destination;
  const payoutRequest = useRequestPayout();
  const [editedDestination, setEditedDestination] = useState(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const allowLeaving = useDiscardConfirmation(editedDestination !== null);

  const typedDestination = editedDestination ?? lastDestination ?? EMPTY_DESTINATION;
  const destination = normalizeDestination(typedDestination);
  const reasons = validateDestination(destination);
  const amountText = formatCents(amountCents);

  async function submitRequest() {
    setShowsErrors(true);
    if (Object.keys(reasons).length > 0) return;
    const isConfirmed = await confirmAction({
      title: `Pay out ${amountText}?`,
      message: `${destination.holderName}\n${formatDestination(destination)}`,
      confirmLabel: 'Send request',
    });
    if (isConfirmed) payoutRequest.mutate({ destination, isFinal }, { onSuccess: showPayouts });
  }

  function showPayouts(payout) {
    showToast(`You requested ${formatCents(payout.amountCents)}.`);
    allowLeaving();
    navigation.popTo('Payouts', { isFinal });
  }

  return (
    <ScreenLayout
      title={isFinal ? 'Final payout' : 'Request payout'}
      isScrollable
      footer={
        <Button
          label={`Request ${amountText}`}
          isLoading={payoutRequest.isPending}
          onPress={submitRequest}
        />
      }
    >
      <DestinationFields
        destination={typedDestination}
        reasons={showsErrors ? reasons : {}}
        onChange={(fields) => setEditedDestination({ ...typedDestination, ...fields })}
      />
      <Notice
        icon={Clock}
        title={`Paid after a review of ${formatQuantity(payoutReviewDays, 'day')}`}
        message={
          isFinal
            ? 'We keep these details after you delete your account, only until the payout is closed.'
            : 'Your whole balance is set aside now. New earnings go toward your next payout.'
        }
      />
    </ScreenLayout>
  );
}
