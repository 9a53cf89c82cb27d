import { normalizePhoneNumber } from '../../functions/common/phoneNumber';

/**
 * Returns the distinct addresses of an address book in the form that sign-in stores.
 * @param {?string} country ISO 3166 code for numbers saved without their calling code.
 */
export function normalizeContactAddresses({ emails, phoneNumbers }, country) {
  const addresses = [
    ...phoneNumbers.map((phoneNumber) => normalizePhoneNumber(phoneNumber, country)),
    ...emails.map((email) => email.normalize('NFKC').trim().toLowerCase()),
  ];
  return [...new Set(addresses.filter(Boolean))];
}
