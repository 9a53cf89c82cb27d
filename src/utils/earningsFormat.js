import { FULL_SHARE_BASIS_POINTS } from '../../functions/common/revenueShare';
import { formatInteger } from './format';

export const PAYOUT_METHOD_LABELS = { paypal: 'PayPal', bank: 'Bank transfer' };

export function formatBasisPoints(basisPoints) {
  return `${(basisPoints * 100) / FULL_SHARE_BASIS_POINTS}%`;
}

/** Names a payout's destination without showing a whole bank account number. */
export function formatDestination({ method, account }) {
  return method === 'bank' ? `Bank account ending ${account.slice(-4)}` : `PayPal · ${account}`;
}

/** Returns an amount as it is typed into a field, or '' for no amount. */
export function formatAmountInput(cents) {
  return Number.isInteger(cents) ? (cents / 100).toFixed(2) : '';
}

/** Credits were paid for, so their number is never abbreviated. */
export function formatUnspentLoves(credits) {
  return `${formatInteger(credits)} unspent ${credits === 1 ? 'love' : 'loves'}`;
}
