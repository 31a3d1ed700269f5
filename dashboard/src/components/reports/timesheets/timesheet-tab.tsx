import type { TimesheetRow } from '@beatline/api-client';
import { getTimesheetReportOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { CalendarCheck, CircleCheck, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { FlagFilter, SHIFT_FLAG_OPTIONS } from '@/components/flags/flag-filter';
import { CountBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Tabs, TabsContent, TabsList, TabsTrigger } from '@/components/ui/tabs';
import { setUrlParams } from '@/lib/hooks/use-url-params';

import { REPORT_QUERY_OPTIONS, ReportBody } from '../report-body';
import {
  REPORT_FILTER_PARAMS,
  TIMESHEET_VIEWS,
  useTimesheetFilters,
  useTimesheetView,
} from '../use-report-params';
import { AddShiftDialog } from './add-shift-dialog';
import { CorrectionDialog } from './correction-dialog';
import { EmployeeTotalsTable } from './employee-totals-table';
import { ShiftTable } from './shift-table';
import { TimesheetStats } from './timesheet-stats';

function TimesheetEmptyState(): ReactNode {
  const action = <ClearFiltersButton params={REPORT_FILTER_PARAMS} />;
  return useTimesheetView() === 'attention' ? (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title="No shift needs attention"
      description="None of these shifts lacks a check-out or has times in doubt."
      action={action}
    />
  ) : (
    <EmptyState
      icon={CalendarCheck}
      title="No shifts in this period"
      description="A shift appears when a guard checks in. Try other dates, or add a shift."
      action={action}
    />
  );
}

export function TimesheetTab(): ReactNode {
  const view = useTimesheetView();
  const filters = useTimesheetFilters();
  const query = useQuery({
    ...getTimesheetReportOptions({ query: filters }),
    ...REPORT_QUERY_OPTIONS,
  });
  const [isAdding, setIsAdding] = useState(false);
  const [selectedShift, setSelectedShift] = useState<TimesheetRow>();

  return (
    <Tabs value={view} onValueChange={value => setUrlParams({ view: value })}>
      <div className="mb-4 flex items-center gap-2 max-md:flex-wrap">
        <TabsList aria-label="Timesheet view" className="mr-auto">
          {TIMESHEET_VIEWS.map(({ value, label }) => (
            <TabsTrigger key={value} value={value}>
              {label}
              {value === 'attention' && (
                <CountBadge tone="warning" count={query.data?.totals.attentionCount ?? 0} />
              )}
            </TabsTrigger>
          ))}
        </TabsList>
        <div className="flex min-w-0 gap-2">
          <FlagFilter options={SHIFT_FLAG_OPTIONS} />
          <Button onClick={() => setIsAdding(true)}>
            <Plus className="max-lg:hidden" />
            Add shift
          </Button>
        </div>
      </div>
      <TabsContent value={view}>
        <ReportBody query={query} emptyState={<TimesheetEmptyState />}>
          {report => (
            <>
              <TimesheetStats report={report} />
              {view === 'employees' ? (
                <EmployeeTotalsTable rows={report.employeeTotals} />
              ) : (
                <ShiftTable rows={report.rows} onSelect={setSelectedShift} />
              )}
            </>
          )}
        </ReportBody>
      </TabsContent>
      {isAdding && <AddShiftDialog onClose={() => setIsAdding(false)} />}
      {selectedShift && (
        <CorrectionDialog shift={selectedShift} onClose={() => setSelectedShift(undefined)} />
      )}
    </Tabs>
  );
}
