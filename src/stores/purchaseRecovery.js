import { SECOND_MS } from '../../functions/common/time';
import { reportError } from '../adapters/crashReporting';
import { completeUnfinishedPurchases } from '../services/purchaseService';
import { showToast } from './overlayStore';

export const RECOVERY_INTERVAL_MS = 30 * SECOND_MS;

let recoveryTimer;

/** Verifies the store's unfinished transactions, and repeats while a paid one remains unverified. */
export async function recoverPurchases() {
  cancelPurchaseRecovery();
  try {
    const results = await completeUnfinishedPurchases();
    if (results.some(({ status }) => status === 'granted')) showToast('Your purchase is complete');
    if (results.some(({ status }) => status === 'unverified')) schedulePurchaseRecovery();
    for (const { error } of results) if (error && !error.reason) reportError(error);
  } catch (error) {
    // The transactions stay unfinished, so the next start or reconnection lists them again.
    if (!error.reason) reportError(error);
  }
}

export function schedulePurchaseRecovery() {
  cancelPurchaseRecovery();
  recoveryTimer = setTimeout(recoverPurchases, RECOVERY_INTERVAL_MS);
}

export function cancelPurchaseRecovery() {
  clearTimeout(recoveryTimer);
}
