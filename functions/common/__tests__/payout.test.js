import { normalizeDestination, validateDestination } from '../payout.js';

const BANK = { method: 'bank', holderName: 'Alex Doe', account: '000123456789', bankCode: null };
const validateTyped = (destination) => validateDestination(normalizeDestination(destination));

test('an IBAN typed in groups and lower case is stored in compact form', () => {
  const destination = normalizeDestination({ ...BANK, account: 'gb82 west 1234-5698 7654 32' });

  expect(destination.account).toBe('GB82WEST12345698765432');
});

test('an IBAN needs no bank code', () => {
  expect(validateTyped({ ...BANK, account: 'GB82WEST12345698765432' })).toEqual({});
});

test('an IBAN with two digits swapped is refused', () => {
  expect(validateTyped({ ...BANK, account: 'GB82WEST12345698765423' })).toEqual({
    account: 'bank-account-invalid',
  });
});

test('a domestic account number needs a bank code', () => {
  expect(validateTyped(BANK)).toEqual({ bankCode: 'bank-code-invalid' });
});

test('a sort code may be typed with hyphens', () => {
  expect(validateTyped({ ...BANK, bankCode: '12-34-56' })).toEqual({});
});

test('a PayPal address with a line break is refused', () => {
  const destination = { method: 'paypal', holderName: 'Alex', account: 'a@b.com\nc@d.com' };

  expect(validateTyped(destination)).toEqual({ account: 'paypal-email-invalid' });
});

test('a blank holder name is refused', () => {
  const destination = { method: 'paypal', holderName: '  ', account: ' Alex@Example.com ' };

  expect(validateTyped(destination)).toEqual({ holderName: 'holder-name-required' });
});
