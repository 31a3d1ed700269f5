import { useNow } from '@/lib/hooks/use-now';

import { useLiveSummary } from './use-live-summary';

/** Like `useNow`, by the server's clock, so that a wrong clock on this computer changes no age. */
export function useServerNow(intervalMs: number): number {
  const { data, dataUpdatedAt } = useLiveSummary();
  return useNow(intervalMs) + (data ? Date.parse(data.serverTime) - dataUpdatedAt : 0);
}
