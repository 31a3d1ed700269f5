import type { IncidentReportRow } from '@beatline/api-client';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';

import { IssueStatusBadge, SeverityBadge } from '@/components/issues/issue-badges';
import { IssueReporterCell, IssueTitleCell } from '@/components/issues/issue-cells';
import { ClientDataTable } from '@/components/ui/client-data-table';
import type { Column } from '@/components/ui/data-table';
import { formatOptionalDuration } from '@/lib/format';
import { INCIDENT_STATUSES, SEVERITIES } from '@/lib/incidents';
import { getIssuePath } from '@/lib/paths';

const COLUMNS: Column<IncidentReportRow>[] = [
  {
    header: 'Incident',
    className: 'w-full max-w-0 min-w-40',
    renderCell: row => <IssueTitleCell issue={row} />,
    getSortValue: row => row.title,
  },
  {
    header: 'Severity',
    renderCell: row => <SeverityBadge severity={row.severity} />,
    getSortValue: row => SEVERITIES.indexOf(row.severity),
  },
  {
    header: 'Status',
    renderCell: row => <IssueStatusBadge status={row.status} />,
    getSortValue: row => INCIDENT_STATUSES.indexOf(row.status),
  },
  {
    header: 'Reported',
    renderCell: row => <IssueReporterCell issue={row} />,
    getSortValue: row => Date.parse(row.createdAt),
  },
  {
    header: 'Time to resolve',
    className: 'text-right whitespace-nowrap',
    renderCell: row => formatOptionalDuration(row.resolutionMinutes),
    getSortValue: row => row.resolutionMinutes,
  },
];

export function IncidentTable({ rows }: { rows: IncidentReportRow[] }): ReactNode {
  const router = useRouter();
  return (
    <ClientDataTable
      label="Incidents"
      rows={rows}
      columns={COLUMNS}
      getRowKey={row => row.id}
      initialSortOrder={{ header: 'Reported', direction: 'descending' }}
      onRowClick={row => router.push(getIssuePath(row.id))}
      emptyState={null}
    />
  );
}
