import type { IncidentResponse } from '@beatline/api-client';
import Link from 'next/link';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';

import { FlagBadges } from '@/components/flags/flag-badges';
import { Person } from '@/components/ui/avatar';
import { type Column, DataTable } from '@/components/ui/data-table';
import { formatCount, formatDateTime } from '@/lib/format';
import { CATEGORY_LABELS } from '@/lib/incidents';
import { getIssuePath } from '@/lib/paths';
import type { PagedRows } from '@/lib/query/use-paged-query';
import { useTimeZone } from '@/lib/session';

import { IssueIcon, IssueStatusBadge, SeverityBadge } from './issue-badges';

export function TitleCell({ issue }: { issue: IncidentResponse }): ReactNode {
  const details = [
    issue.isSos ? 'Emergency' : CATEGORY_LABELS[issue.category],
    issue.siteName,
    issue.photoUrls.length > 0 && formatCount(issue.photoUrls.length, 'photo'),
  ];
  return (
    <div className="flex items-center gap-3">
      <IssueIcon issue={issue} className="max-lg:hidden" />
      <div className="min-w-0">
        <Link
          href={getIssuePath(issue.id)}
          title={issue.title}
          className="line-clamp-2 font-medium wrap-anywhere hover:underline"
        >
          {issue.title}
        </Link>
        <p className="truncate text-xs text-muted not-last:mb-1">
          {details.filter(Boolean).join(' · ')}
        </p>
        <FlagBadges flags={issue.flags} />
      </div>
    </div>
  );
}

export function ReportCell({ issue }: { issue: IncidentResponse }): ReactNode {
  const timeZone = useTimeZone();
  return (
    <div className="w-36">
      <p className="whitespace-nowrap">{formatDateTime(issue.createdAt, timeZone)}</p>
      <p className="truncate text-xs text-muted">{issue.reporterName}</p>
    </div>
  );
}

const COLUMNS: Column<IncidentResponse>[] = [
  {
    header: 'Issue',
    className: 'w-full max-w-0 min-w-48',
    renderCell: issue => <TitleCell issue={issue} />,
  },
  { header: 'Severity', renderCell: issue => <SeverityBadge severity={issue.severity} /> },
  { header: 'Status', renderCell: issue => <IssueStatusBadge status={issue.status} /> },
  {
    header: 'Assigned to',
    className: 'max-xl:hidden',
    renderCell: ({ assigneeName }) => (
      <div className="w-48">
        {assigneeName ? <Person name={assigneeName} /> : <span className="text-muted">Nobody</span>}
      </div>
    ),
  },
  { header: 'Reported', renderCell: issue => <ReportCell issue={issue} /> },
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
