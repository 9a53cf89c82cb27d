import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { MAX_CONTACT_HASH_COUNT } from '../../functions/common/contacts';
import { getAdapters } from '../adapters/registry';
import { AppError } from '../utils/AppError';
import { normalizeContactAddresses } from '../utils/contactAddresses';
import { callFunction } from './callFunction';

export function getContactDiscovery() {
  return callFunction('getContactDiscovery');
}

export function setContactDiscovery(isEnabled) {
  return callFunction('setContactDiscovery', { isEnabled });
}

/** Resolves with the users found in the address book. Only hashes of its addresses leave the phone. */
export async function findFriends() {
  const addressBook = await getAdapters().contacts.readAddresses();
  if (!addressBook) throw new AppError('contacts-denied', 'contacts permission is denied');
  const addresses = normalizeContactAddresses(addressBook, getLocales()[0].regionCode);

  const usersById = new Map();
  for (let index = 0; index < addresses.length; index += MAX_CONTACT_HASH_COUNT) {
    const hashes = await Promise.all(
      addresses
        .slice(index, index + MAX_CONTACT_HASH_COUNT)
        .map((address) => digestStringAsync(CryptoDigestAlgorithm.SHA256, address)),
    );
    const { users } = await callFunction('matchContacts', { hashes });
    for (const user of users) usersById.set(user.id, user);
  }
  return [...usersById.values()].sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
}
