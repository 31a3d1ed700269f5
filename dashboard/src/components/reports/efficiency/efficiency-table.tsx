import type { EfficiencyRow, SeverityCounts } from '@beatline/api-client';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';

import { SEVERITY_TONES } from '@/components/issues/issue-badges';
import { Badge } from '@/components/ui/badge';
import { ClientDataTable } from '@/components/ui/client-data-table';
import type { Column } from '@/components/ui/data-table';
import { MeterBar } from '@/components/ui/meter-bar';
import { formatDistance, formatNumber, NO_VALUE } from '@/lib/format';
import { SEVERITIES, SEVERITY_LABELS } from '@/lib/incidents';
import { formatPercent } from '@/lib/reports/metrics';

import { buildEmployeeColumn } from '../employee-column';
import { useEmployeePath } from '../use-report-params';

const LOW_COVERAGE_PERCENT = 90;

function CoverageCell({ percent }: { percent: number | null }): ReactNode {
  return (
    <span className="flex items-center gap-3">
      {percent !== null && (
        <MeterBar
          percent={percent}
          isWarning={percent < LOW_COVERAGE_PERCENT}
          className="w-22 max-xl:hidden"
        />
      )}
      {formatPercent(percent)}
    </span>
  );
}

function IncidentCountsCell({ counts }: { counts: SeverityCounts }): ReactNode {
  const severities = SEVERITIES.filter(severity => counts[severity] > 0);
  if (severities.length === 0) {
    return NO_VALUE;
  }
  return (
    <span className="flex flex-wrap gap-1">
      {severities.map(severity => (
        <Badge key={severity} tone={SEVERITY_TONES[severity]}>
          {formatNumber(counts[severity])} {SEVERITY_LABELS[severity].toLowerCase()}
        </Badge>
      ))}
    </span>
  );
}

const METRIC_COLUMNS: Column<EfficiencyRow>[] = [
  {
    header: 'Patrols',
    className: 'text-right',
    renderCell: row => formatNumber(row.patrolCount),
    getSortValue: row => row.patrolCount,
  },
  {
    header: 'Coverage',
    className: 'xl:pl-5',
    renderCell: row => <CoverageCell percent={row.coveragePercent} />,
    getSortValue: row => row.coveragePercent,
  },
  {
    header: 'On time',
    className: 'text-right',
    renderCell: row => formatPercent(row.onTimePercent),
    getSortValue: row => row.onTimePercent,
  },
  {
    header: 'Missed',
    className: 'text-right',
    renderCell: row => formatNumber(row.missedCount),
    getSortValue: row => row.missedCount,
  },
  {
    header: 'Distance',
    className: 'text-right whitespace-nowrap',
    renderCell: row => formatDistance(row.distanceM),
    getSortValue: row => row.distanceM,
  },
  {
    header: 'Incidents',
    className: 'xl:max-w-none xl:pl-5',
    renderCell: row => <IncidentCountsCell counts={row.incidentCounts} />,
    getSortValue: row =>
      SEVERITIES.reduce((sum, severity) => sum + row.incidentCounts[severity], 0),
  },
];

export function EfficiencyTable({ rows }: { rows: EfficiencyRow[] }): ReactNode {
  const router = useRouter();
  const getPatrolsPath = useEmployeePath('/patrols/');
  return (
    <ClientDataTable
      label="Patrol efficiency by employee"
      rows={rows}
      columns={[buildEmployeeColumn(getPatrolsPath), ...METRIC_COLUMNS]}
      getRowKey={row => row.userId}
      initialSortOrder={{ header: 'Coverage', direction: 'descending' }}
      onRowClick={row => router.push(getPatrolsPath(row.userId))}
      emptyState={null}
    />
  );
}
