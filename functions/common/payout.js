export const MIN_PAYOUT_CENTS = 2000;
export const MAX_PAYOUT_FIELD_LENGTH = 120;
export const MAX_REJECTION_REASON_LENGTH = 300;
export const PAYOUT_METHODS = ['paypal', 'bank'];

const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(?:\.[^\s@,;<>.]+)+$/;
const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
const ACCOUNT_NUMBER_PATTERN = /^\d{4,20}$/;
const BANK_CODE_PATTERN = /^[A-Z\d]{5,11}$/;

/** Returns a destination as typed, without the spacing and letter case that carry no meaning. */
export function normalizeDestination({ method, holderName, account, bankCode }) {
  const removeSeparators = (text) =>
    text.normalize('NFKC').replace(/[\s\p{Cf}.\u2010-\u2015-]/gu, '');
  const isBank = method === 'bank';
  return {
    method,
    holderName: holderName.trim().replace(/\s+/g, ' '),
    account: isBank
      ? removeSeparators(account)
          .toUpperCase()
          .replace(/^IBAN:?/, '')
      : account.normalize('NFKC').trim().toLowerCase(),
    bankCode: (isBank && removeSeparators(bankCode ?? '').toUpperCase()) || null,
  };
}

/** Returns a refusal reason for each invalid field of a normalized destination, or `{}`. */
export function validateDestination({ method, holderName, account, bankCode }) {
  const reasons = {};
  if (!holderName) reasons.holderName = 'holder-name-required';
  if (method === 'paypal') {
    if (!EMAIL_PATTERN.test(account)) reasons.account = 'paypal-email-invalid';
    return reasons;
  }

  const isDomestic = ACCOUNT_NUMBER_PATTERN.test(account);
  if (!isDomestic && !isValidIban(account)) reasons.account = 'bank-account-invalid';
  // An IBAN identifies its bank, so only a domestic number requires a code.
  if (bankCode ? !BANK_CODE_PATTERN.test(bankCode) : isDomestic) {
    reasons.bankCode = 'bank-code-invalid';
  }
  return reasons;
}

/** Applies the ISO 13616 check: the rearranged number is 1 modulo 97. */
function isValidIban(text) {
  if (!IBAN_PATTERN.test(text)) return false;
  const digits = [...text.slice(4), ...text.slice(0, 4)].map((symbol) => parseInt(symbol, 36));
  return BigInt(digits.join('')) % 97n === 1n;
}

/** Returns the refusal reason for a request of the whole balance, or null when it is allowed. */
export function validatePayoutRequest({ balanceCents, reservedCents, isFinal }) {
  // A final request replaces the open one, because no later request is possible.
  if (isFinal) return balanceCents > 0 ? null : 'nothing-to-pay-out';
  if (reservedCents > 0) return 'payout-already-open';
  return balanceCents < MIN_PAYOUT_CENTS ? 'below-minimum-payout' : null;
}
