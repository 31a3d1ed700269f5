import type { IncidentResponse } from '@beatline/api-client';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';

import { type Column, DataTable } from '@/components/ui/data-table';
import { UserLabel } from '@/components/ui/user-label';
import { getIssuePath } from '@/lib/paths';
import type { PagedRows } from '@/lib/query/use-paged-query';

import { IssueStatusBadge, SeverityBadge } from './issue-badges';
import { IssueReporterCell, IssueTitleCell } from './issue-cells';

const COLUMNS: Column<IncidentResponse>[] = [
  {
    header: 'Issue',
    className: 'w-full max-w-0 min-w-48',
    renderCell: issue => <IssueTitleCell issue={issue} />,
  },
  { header: 'Severity', renderCell: issue => <SeverityBadge severity={issue.severity} /> },
  { header: 'Status', renderCell: issue => <IssueStatusBadge status={issue.status} /> },
  {
    header: 'Assigned to',
    className: 'max-xl:hidden',
    renderCell: ({ assigneeName }) => (
      <div className="w-48">
        {assigneeName ? (
          <UserLabel name={assigneeName} />
        ) : (
          <span className="text-muted">Nobody</span>
        )}
      </div>
    ),
  },
  { header: 'Reported', renderCell: issue => <IssueReporterCell issue={issue} /> },
];

export function IssueTable(
  props: PagedRows<IncidentResponse> & { emptyState: ReactNode },
): ReactNode {
  const router = useRouter();
  return (
    <DataTable
      label="Issues"
      columns={COLUMNS}
      getRowKey={issue => issue.id}
      onRowClick={issue => router.push(getIssuePath(issue.id))}
      {...props}
    />
  );
}
