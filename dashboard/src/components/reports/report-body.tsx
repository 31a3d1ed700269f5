import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';
import { StaleDataNotice } from '@/components/ui/stale-data-notice';
import { StatGrid } from '@/components/ui/stat-card';

/** Captures do not refresh an open report, so it loads again each time it is shown. */
export const REPORT_QUERY_OPTIONS = { staleTime: 0, placeholderData: keepPreviousData };

const STAT_CARD_COUNT = 4;

function ReportSkeleton(): ReactNode {
  return (
    <div className="space-y-4">
      <StatGrid>
        {Array.from({ length: STAT_CARD_COUNT }, (_, index) => (
          <Card key={index} className="space-y-3.5">
            <Skeleton className="h-4 w-28" />
            <Skeleton className="h-7 w-20" />
            <Skeleton className="h-3 w-3/4" />
          </Card>
        ))}
      </StatGrid>
      <Card className="p-0">
        <ListSkeleton rowCount={8} />
      </Card>
    </div>
  );
}

interface ReportBodyProps<Report> {
  query: UseQueryResult<Report>;
  emptyState: ReactNode;
  children: (report: Report) => ReactNode;
}

/** Renders `children` for a report that has rows, and otherwise its loading, error or empty state. */
export function ReportBody<Report extends { rows: unknown[] }>({
  query: { data: report, error, isPlaceholderData, refetch },
  emptyState,
  children,
}: ReportBodyProps<Report>): ReactNode {
  if (!report && error) {
    return (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    );
  }
  if (!report || (isPlaceholderData && report.rows.length === 0)) {
    return <ReportSkeleton />;
  }
  return (
    <div
      aria-busy={isPlaceholderData}
      className="space-y-4 transition-opacity aria-busy:opacity-60"
    >
      <StaleDataNotice subject="These figures" error={error} />
      {report.rows.length > 0 ? children(report) : <Card>{emptyState}</Card>}
    </div>
  );
}
