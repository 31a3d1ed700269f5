import type { LiveSummaryResponse } from '@beatline/api-client';
import { getLiveSummaryOptions } from '@beatline/api-client/queries';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useNow } from '../hooks/use-now';

const REFETCH_INTERVAL_MS = 30_000;

export function useLiveSummary(siteId?: string): UseQueryResult<LiveSummaryResponse> {
  return useQuery({
    ...getLiveSummaryOptions({ query: { siteId } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Like `useNow`, by the server's clock, so that a wrong clock on this computer changes no age. */
export function useServerNow(intervalMs: number): number {
  const { data, dataUpdatedAt } = useLiveSummary();
  return useNow(intervalMs) + (data ? Date.parse(data.serverTime) - dataUpdatedAt : 0);
}
