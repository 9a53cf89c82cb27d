import { normalizeContactAddresses } from '../contactAddresses';

test('differently written forms of one number or email become one address', () => {
  const addressBook = {
    phoneNumbers: ['(415) 555-0123', '+1 415-555-0123'],
    emails: [' Maya@Example.com ', 'maya@example.com'],
  };

  expect(normalizeContactAddresses(addressBook, 'US')).toEqual([
    '+14155550123',
    'maya@example.com',
  ]);
});

test('short codes and empty fields are dropped', () => {
  expect(normalizeContactAddresses({ phoneNumbers: ['911', ''], emails: [' '] }, 'US')).toEqual([]);
});
