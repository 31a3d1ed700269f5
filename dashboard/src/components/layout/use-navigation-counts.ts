import { useUnresolvedIssueCount } from '@/components/issues/use-unresolved-issue-count';
import { usePendingRequestCount } from '@/lib/query/account-requests';

/** The number on each navigation entry's badge, by the entry's `href`. Zero shows no badge. */
export function useNavigationCounts(): Partial<Record<string, number>> {
  return { '/issues/': useUnresolvedIssueCount(), '/employees/': usePendingRequestCount() };
}
