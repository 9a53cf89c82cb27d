import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

/** Returns the address in lower case without surrounding spaces, or null when it is not one address. */
export function normalizeEmail(text) {
  const email = text.normalize('NFKC').trim().toLowerCase();
  return z.email().safeParse(email).success ? email : null;
}

/**
 * Returns the number in E.164 form, or null when it is not a possible number.
 * @param {?string} country ISO 3166 code for a number typed without its calling code.
 */
export function normalizePhoneNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), country ?? undefined);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
