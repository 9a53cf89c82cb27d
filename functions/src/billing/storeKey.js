import { createHash } from 'node:crypto';

/** Returns a document id for a store's identifiers, which are long and, on Play, secret. */
export function createStoreKey(...identifiers) {
  return createHash('sha256').update(identifiers.join('\n')).digest('hex').slice(0, 40);
}
