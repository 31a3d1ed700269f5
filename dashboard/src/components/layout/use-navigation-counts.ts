import { useUnresolvedIssueCount } from '@/components/issues/use-unresolved-issue-count';

/** The number on each navigation entry's badge, by the entry's `href`. Zero shows no badge. */
export function useNavigationCounts(): Partial<Record<string, number>> {
  return { '/issues/': useUnresolvedIssueCount() };
}
