import { listAccountRequestsOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';

// One more than a count badge can show.
const MAX_COUNT = 100;

export function usePendingRequestCount(): number {
  const query = useQuery(
    listAccountRequestsOptions({ query: { status: 'pending', limit: MAX_COUNT } }),
  );
  return query.data?.items.length ?? 0;
}
