import type { EmployeeTimesheetTotals } from '@beatline/api-client';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { ClientDataTable } from '@/components/ui/client-data-table';
import type { Column } from '@/components/ui/data-table';
import { formatCount, formatDuration, formatNumber, NO_VALUE } from '@/lib/format';

import { buildEmployeeColumn } from '../employee-column';
import { useEmployeePath, useTimesheetFilters } from '../use-report-params';

const TOTAL_COLUMNS: Column<EmployeeTimesheetTotals>[] = [
  {
    header: 'Shifts',
    className: 'text-right',
    renderCell: row => formatNumber(row.shiftCount),
    getSortValue: row => row.shiftCount,
  },
  {
    header: 'Need attention',
    className: 'text-right',
    renderCell: ({ attentionCount }) =>
      attentionCount > 0 ? (
        <Badge tone="warning">{formatCount(attentionCount, 'shift')}</Badge>
      ) : (
        NO_VALUE
      ),
    getSortValue: row => row.attentionCount,
  },
  {
    header: 'Changed by an admin',
    className: 'text-right',
    renderCell: row => (row.correctionCount > 0 ? formatNumber(row.correctionCount) : NO_VALUE),
    getSortValue: row => row.correctionCount,
  },
  {
    header: 'Hours',
    className: 'text-right font-medium whitespace-nowrap',
    renderCell: row => formatDuration(row.durationMinutes),
    getSortValue: row => row.durationMinutes,
  },
];

export function EmployeeTotalsTable({ rows }: { rows: EmployeeTimesheetTotals[] }): ReactNode {
  const router = useRouter();
  const { flag } = useTimesheetFilters();
  const getShiftsPath = useEmployeePath('/reports/', { tab: 'timesheets', ...(flag && { flag }) });
  return (
    <ClientDataTable
      label="Hours by employee"
      rows={rows}
      columns={[buildEmployeeColumn(getShiftsPath), ...TOTAL_COLUMNS]}
      getRowKey={row => row.userId}
      onRowClick={row => router.push(getShiftsPath(row.userId))}
      emptyState={null}
    />
  );
}
