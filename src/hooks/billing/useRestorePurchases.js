import { useMutation } from '@tanstack/react-query';
import { restorePurchases } from '../../services/purchaseService';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatQuantity } from '../../utils/format';
import { showErrorToast, showToast } from '../overlays';

/** `mutate()` verifies the purchases of the phone's store account and reports the result. */
export function useRestorePurchases() {
  return useMutation({ mutationFn: restorePurchases, onSuccess: showRestoreResult });
}

function showRestoreResult(results) {
  const restoredCount = results.filter(({ status }) => status === 'granted').length;
  const failure = results.find(({ error }) => error);
  const isDelayed = results.some(({ status }) => status === 'pending' || status === 'unverified');
  const restoredText = `Restored ${formatQuantity(restoredCount, 'purchase')}.`;

  if (failure && restoredCount === 0) showErrorToast(failure.error);
  else if (failure) showToast(`${restoredText} ${getErrorMessage(failure.error)}`);
  else if (isDelayed) showToast('A purchase is still waiting on the store. We’ll keep checking.');
  else if (restoredCount > 0) showToast(restoredText);
  else showToast('No purchases to restore.');
}
