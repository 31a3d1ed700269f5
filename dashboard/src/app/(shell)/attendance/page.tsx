'use client';

import type { ShiftResponse, ShiftStatus } from '@beatline/api-client';
import { listShiftsOptions } from '@beatline/api-client/queries';
import { CalendarCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { buildShiftColumns } from '@/components/attendance/shift-columns';
import { ShiftDialog } from '@/components/attendance/shift-dialog';
import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { DateRangeFilter } from '@/components/filters/date-range-filter';
import { EmployeeFilter } from '@/components/filters/employee-filter';
import { FilterBar } from '@/components/filters/filter-bar';
import { SiteFilter } from '@/components/filters/site-filter';
import { StatusFilter } from '@/components/filters/status-filter';
import { FlagFilter, SHIFT_FLAG_OPTIONS } from '@/components/flags/flag-filter';
import { Page } from '@/components/layout/page';
import { SetupChecklist } from '@/components/setup/setup-checklist';
import { DataTable } from '@/components/ui/data-table';
import { EmptyState } from '@/components/ui/empty-state';
import type { SelectOption } from '@/components/ui/select';
import { formatLongDate } from '@/lib/format';
import {
  setUrlParams,
  useUrlDateRange,
  useUrlOption,
  useUrlParam,
} from '@/lib/hooks/use-url-params';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useTimeZone } from '@/lib/session';

const STATUS_OPTIONS: SelectOption<ShiftStatus>[] = [
  { value: 'open', label: 'On duty' },
  { value: 'closed', label: 'Checked out' },
  { value: 'missingCheckOut', label: 'No check-out' },
];

function openShift(shift: ShiftResponse): void {
  setUrlParams({ shiftId: shift.id });
}

export default function AttendancePage(): ReactNode {
  const timeZone = useTimeZone();
  const shiftId = useUrlParam('shiftId');
  const range = useUrlDateRange('last7Days');
  const filters = {
    ...range,
    siteId: useUrlParam('siteId'),
    userId: useUrlParam('userId'),
    status: useUrlOption('status', STATUS_OPTIONS),
    flag: useUrlOption('flag', SHIFT_FLAG_OPTIONS),
  };
  const shifts = usePagedQuery(page => listShiftsOptions({ query: { ...filters, ...page } }));

  return (
    <Page title="Attendance">
      <FilterBar>
        <DateRangeFilter range={range} />
        <SiteFilter />
        <EmployeeFilter />
        <StatusFilter options={STATUS_OPTIONS} />
        <FlagFilter options={SHIFT_FLAG_OPTIONS} />
        <ClearFiltersButton params={Object.keys(filters)} />
      </FilterBar>
      <DataTable
        {...shifts}
        label="Shifts"
        columns={buildShiftColumns(openShift)}
        getRowKey={shift => shift.id}
        getGroupLabel={shift => formatLongDate(shift.checkInAt, timeZone)}
        onRowClick={openShift}
        emptyState={
          <SetupChecklist>
            <EmptyState
              icon={CalendarCheck}
              title="No shifts found"
              description="A shift appears when a guard checks in. Try other dates or fewer filters."
            />
          </SetupChecklist>
        }
      />
      {shiftId && (
        <ShiftDialog
          shiftId={shiftId}
          hasTimesheetLink
          onClose={() => setUrlParams({ shiftId: undefined })}
        />
      )}
    </Page>
  );
}
