import type { LiveSummaryResponse } from '@beatline/api-client';
import { getLiveSummaryOptions } from '@beatline/api-client/queries';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

const REFETCH_INTERVAL_MS = 30_000;

export function useLiveSummary(siteId?: string): UseQueryResult<LiveSummaryResponse> {
  return useQuery({
    ...getLiveSummaryOptions({ query: { siteId } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
