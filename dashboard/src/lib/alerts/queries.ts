import { acknowledgeAlert, type AlertResponse, type ListAlertsData } from '@beatline/api-client';
import { listAlertsOptions } from '@beatline/api-client/queries';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { toast } from 'sonner';

import { getErrorMessage } from '@/lib/errors';
import { useInvalidateResources } from '@/lib/query/invalidation';

const FEED_SIZE = 50;
/** Recovers an alert whose live message was lost although the socket stayed open. */
const REFETCH_INTERVAL_MS = 30_000;

/** The newest alerts that match `query`. */
export function useAlerts(query: ListAlertsData['query']): UseQueryResult<AlertResponse[]> {
  return useQuery({
    ...listAlertsOptions({ query: { limit: FEED_SIZE, ...query } }),
    select: page => page.items,
    refetchInterval: REFETCH_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
}

export function useOpenSosAlerts(): AlertResponse[] | undefined {
  return useAlerts({ type: 'sos', isAcknowledged: false }).data;
}

export function useAcknowledgeAlerts(): UseMutationResult<void, Error, AlertResponse[]> {
  const invalidate = useInvalidateResources();
  return useMutation({
    mutationFn: async alerts => {
      for (const { id } of alerts) {
        await acknowledgeAlert({ path: { id } });
      }
    },
    onSuccess: () => invalidate('alerts'),
    onError: error => toast.error('Not acknowledged', { description: getErrorMessage(error) }),
  });
}
