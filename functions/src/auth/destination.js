import { z } from 'zod';

/** Returns the address in lower case without surrounding spaces, or null when it is not one address. */
export function normalizeEmail(text) {
  const email = text.normalize('NFKC').trim().toLowerCase();
  return z.email().safeParse(email).success ? email : null;
}
