import { client } from '@beatline/api-client/default-client';
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { redirectOnAccessError } from '../access';
import { isTransientError } from '../errors';

const REQUEST_TIMEOUT_MS = 60_000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;
/** Recovers the queries that have no Retry button, such as a map's zones and a filter's options. */
const FAILED_QUERY_REFETCH_INTERVAL_MS = 15_000;

client.setConfig({ timeout: REQUEST_TIMEOUT_MS });

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: redirectOnAccessError }),
    mutationCache: new MutationCache({ onError: redirectOnAccessError }),
    // The default networkMode pauses requests while offline, so no error would ever be shown.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
        refetchInterval: query =>
          isTransientError(query.state.error) && FAILED_QUERY_REFETCH_INTERVAL_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
