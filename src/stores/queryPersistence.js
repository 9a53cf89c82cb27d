import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { accountStorage } from './accountStorage';
import { queryClient } from './queryClient';

const persister = createAsyncStoragePersister({
  storage: accountStorage,
  key: 'queries',
  serialize: (cache) => JSON.stringify(cache, omitVolatileData),
});

/** Restores the account's queries with `meta.isPersisted`, and saves them until the returned function runs. */
export async function startQueryPersistence(userId) {
  const options = { queryClient, persister, buster: userId };
  await persistQueryClientRestore({
    ...options,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  queryClient.invalidateQueries({ refetchType: 'none' });
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

/** Keeps a media link's key without its signed URL, and only the first page of a list. */
function omitVolatileData(_name, value) {
  if (value?.key && value.url) return { key: value.key };
  if (value?.pageParams) return { pages: value.pages.slice(0, 1), pageParams: [null] };
  return value;
}
