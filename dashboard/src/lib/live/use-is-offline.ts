import { useLiveStatus } from './live-provider';
import { useLiveSummary } from './use-live-summary';

/** Whether both the socket and polling are failing. */
export function useIsOffline(): boolean {
  const isPollingFailing = useLiveSummary().isError;
  return useLiveStatus() === 'disconnected' && isPollingFailing;
}
