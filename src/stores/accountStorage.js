import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'fondly:account:';

let ownerId = null;

const getKey = (name) => `${KEY_PREFIX}${ownerId}:${name}`;

/** AsyncStorage for the signed-in account. Without one, it is empty and drops writes. */
export const accountStorage = {
  getItem: async (name) => (ownerId ? AsyncStorage.getItem(getKey(name)) : null),
  setItem: async (name, value) => ownerId && AsyncStorage.setItem(getKey(name), value),
  removeItem: async (name) => ownerId && AsyncStorage.removeItem(getKey(name)),
};

export function closeAccountStorage() {
  ownerId = null;
}

/** Gives the storage to `userId`, or to nobody, and deletes the data of every other account. */
export async function openAccountStorage(userId) {
  const foreignKeys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(`${KEY_PREFIX}${userId}:`),
  );
  if (foreignKeys.length > 0) await AsyncStorage.multiRemove(foreignKeys);
  ownerId = userId;
}
