// The screen and the exports read the same URL parameters, so a file matches what is shown.

import type { GetEfficiencyReportData, GetTimesheetReportData } from '@beatline/api-client';

import { SHIFT_FLAG_OPTIONS } from '@/components/flags/flag-filter';
import { useUrlDateRange, useUrlOption, useUrlParam } from '@/lib/hooks/use-url-params';

export const REPORT_TABS = [
  { value: 'efficiency', label: 'Patrol efficiency' },
  { value: 'incidents', label: 'Incidents' },
  { value: 'timesheets', label: 'Timesheets' },
] as const;

export const TIMESHEET_VIEWS = [
  { value: 'shifts', label: 'All shifts' },
  { value: 'employees', label: 'By employee' },
  { value: 'attention', label: 'Need attention' },
] as const;

export const REPORT_FILTER_PARAMS = ['from', 'to', 'siteId', 'userId', 'flag'];

export function useReportName(): (typeof REPORT_TABS)[number]['value'] {
  return useUrlOption('tab', REPORT_TABS) ?? 'efficiency';
}

export function useTimesheetView(): (typeof TIMESHEET_VIEWS)[number]['value'] {
  return useUrlOption('view', TIMESHEET_VIEWS) ?? 'shifts';
}

export function useReportFilters(): GetEfficiencyReportData['query'] {
  return {
    ...useUrlDateRange('last14Days'),
    siteId: useUrlParam('siteId'),
    userId: useUrlParam('userId'),
  };
}

export function useTimesheetFilters(): GetTimesheetReportData['query'] {
  return {
    ...useReportFilters(),
    flag: useUrlOption('flag', SHIFT_FLAG_OPTIONS),
    needsAttention: useTimesheetView() === 'attention',
  };
}

/** A function that returns `path` with the report's dates and site, for one employee. */
export function useEmployeePath(
  path: string,
  extraParams: Record<string, string> = {},
): (userId: string) => string {
  const { from, to, siteId } = useReportFilters();
  return userId => {
    const params = { ...extraParams, userId, from, to, ...(siteId && { siteId }) };
    return `${path}?${new URLSearchParams(params)}`;
  };
}
