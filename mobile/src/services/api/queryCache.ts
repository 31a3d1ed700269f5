import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { Unsubscribe } from '../../device/system';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { JsonStorage } from '../storage/JsonStorage';

const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60_000;

export function createQueryClient(): QueryClient {
  // A query fails at once without a network, so that its screen can show the cached data or Retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 30_000, gcTime: MAX_CACHE_AGE_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores `queryClient` from `storage` and saves its changes until the result is called. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: JsonStorage,
): Promise<Unsubscribe> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: key => storage.readValue<string>(key),
      // Writes are throttled, so one can fall due after sign-out has cleared the cache.
      setItem: (key, value) => (isStopped ? undefined : storage.writeValue(key, value)),
      removeItem: key => storage.removeValues([key]),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      // The default would drop a query's data after a failed refetch.
      shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.isTransient,
    },
  });
  await ignoreFailure(restoration);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
