import { parsePhoneNumberFromString } from 'libphonenumber-js';

/**
 * Returns the number in E.164 form, or null when it is not a possible number.
 * @param {?string} country ISO 3166 code for a number typed without its calling code.
 */
export function normalizePhoneNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), country ?? undefined);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
