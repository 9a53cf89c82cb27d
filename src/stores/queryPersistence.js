import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { reportError } from '../adapters/crashReporting';
import { clearImageCache, limitImageCache } from '../services/imageCacheService';
import { serializeCache } from '../utils/cacheSerialization';
import { accountStorage } from './accountStorage';
import { queryClient } from './queryClient';

/**
 * Restores the account's queries with `meta.isPersisted`, and saves them until the returned function
 * runs. That function also clears the cached images, which the next account must not inherit.
 */
export async function startQueryPersistence(userId) {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    storage: {
      ...accountStorage,
      // Saves are throttled, so the last one can come after the storage has changed its owner.
      setItem: (name, value) => !isStopped && accountStorage.setItem(name, value),
    },
    key: 'queries',
    serialize: (cache) => serializeCache(cache, isQueryInUse),
  });
  const options = { queryClient, persister, buster: userId };

  limitImageCache();
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  queryClient.invalidateQueries({ refetchType: 'none' });
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });

  return () => {
    isStopped = true;
    unsubscribe();
    clearImageCache().catch(reportError);
  };
}

function isQueryInUse({ queryHash }) {
  return queryClient.getQueryCache().get(queryHash)?.getObserversCount() > 0;
}
