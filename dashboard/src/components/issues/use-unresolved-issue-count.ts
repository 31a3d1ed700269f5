import { getIssueCountsOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';

export function useUnresolvedIssueCount(): number | undefined {
  const counts = useQuery(getIssueCountsOptions()).data;
  return counts && counts.open + counts.assigned;
}
