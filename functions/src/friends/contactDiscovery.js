import { createHash } from 'node:crypto';
import { computeKeyedHash } from '../auth/signInCode.js';

export async function getContactDiscovery({ db }, caller) {
  return { isEnabled: (await getContactHashesRef(db, caller.id).get()).exists };
}

/** Opting in stores keyed hashes of the caller's verified addresses; opting out deletes them. */
export async function setContactDiscovery(context, caller, { isEnabled }) {
  if (!isEnabled) return deleteContactHashes(context, { userId: caller.id });

  const { email, emailVerified, phoneNumber } = await context.auth.getUser(caller.id);
  const hashes = [emailVerified && email, phoneNumber]
    .filter(Boolean)
    .map((address) => toStoredHash(context, createHash('sha256').update(address).digest('hex')));
  await getContactHashesRef(context.db, caller.id).set({ hashes });
}

export async function deleteContactHashes({ db }, { userId }) {
  await getContactHashesRef(db, userId).delete();
}

/** A plain SHA-256 of a phone number can be reversed by enumeration, so the stored hash is keyed. */
export function toStoredHash({ hashSecret }, addressHash) {
  return computeKeyedHash(hashSecret, `contact:${addressHash}`);
}

function getContactHashesRef(db, userId) {
  return db.doc(`contactHashes/${userId}`);
}
