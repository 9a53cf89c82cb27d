import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from './accountStorage';

const accountStores = [];

/** Creates a persisted store that is loaded before the account's screens mount and emptied at sign-out. */
export function createAccountStore(name, initialState, persistOptions) {
  const store = create(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => accountStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  accountStores.push(store);
  return store;
}

export function resetAccountStores() {
  for (const store of accountStores) store.setState(store.getInitialState(), true);
}

export function loadAccountStores() {
  return Promise.all(accountStores.map((store) => store.persist.rehydrate()));
}
