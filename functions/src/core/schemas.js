import { z } from 'zod';

/** A document id. It cannot hold `/` or start with `__`, so it cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,199}$/);

/** A client-generated id that makes a retried mutation idempotent. */
export const requestIdSchema = z.uuid();

export const emptyInputSchema = z.strictObject({});

/** Trimmed text whose limit counts UTF-16 code units, like the app's counters and the rules. */
export function createTextSchema(maxLength, { minLength = 1 } = {}) {
  return z
    .string()
    .trim()
    .refine((text) => text.length >= minLength && text.length <= maxLength, {
      error: ({ input }) => `length must be ${minLength} to ${maxLength}, received ${input.length}`,
    });
}
