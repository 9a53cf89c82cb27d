import { normalizePhoneNumber } from '../../../common/phoneNumber.js';
import { normalizeEmail } from '../destination.js';

test('an email loses its case and surrounding spaces', () => {
  expect(normalizeEmail('  Maya@Example.COM \n')).toBe('maya@example.com');
});

test.each(['maya', 'a@example.com\nBcc: b@example.com', 'a@example.com, b@example.com'])(
  '%j is not an email address',
  (text) => {
    expect(normalizeEmail(text)).toBeNull();
  },
);

test.each([
  ['(415) 555-0123', 'US'],
  ['415.555.0123', 'US'],
  [' +1 415 555 0123 ', 'DE'],
  ['001 415 555 0123', 'DE'],
  ['\u202a+1\u00a0415\u2011555\u20110123\u202c', null],
])('%j typed in %s is one number', (text, country) => {
  expect(normalizePhoneNumber(text, country)).toBe('+14155550123');
});

test('a number with too few digits is refused', () => {
  expect(normalizePhoneNumber('555', 'US')).toBeNull();
});
