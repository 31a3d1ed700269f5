'use client';

import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { DateRangeFilter } from '@/components/filters/date-range-filter';
import { EmployeeFilter } from '@/components/filters/employee-filter';
import { FilterBar } from '@/components/filters/filter-bar';
import { SiteFilter } from '@/components/filters/site-filter';
import { Page } from '@/components/layout/page';
import { EfficiencyTab } from '@/components/reports/efficiency/efficiency-tab';
import { ExportButtons } from '@/components/reports/export-buttons';
import { IncidentTab } from '@/components/reports/incidents/incident-tab';
import { TimesheetTab } from '@/components/reports/timesheets/timesheet-tab';
import {
  REPORT_FILTER_PARAMS,
  REPORT_TABS,
  useReportFilters,
  useReportName,
} from '@/components/reports/use-report-params';
import { Tabs, TabsContent, TabsList, TabsTrigger } from '@/components/ui/tabs';
import { setUrlParams } from '@/lib/hooks/use-url-params';

export default function ReportsPage(): ReactNode {
  const reportName = useReportName();
  const { from, to } = useReportFilters();
  return (
    <Page title="Reports" actions={<ExportButtons />}>
      <Tabs value={reportName} onValueChange={tab => setUrlParams({ tab })}>
        <div className="mb-4 flex flex-wrap items-center justify-between gap-3">
          <TabsList aria-label="Report">
            {REPORT_TABS.map(tab => (
              <TabsTrigger key={tab.value} value={tab.value}>
                {tab.label}
              </TabsTrigger>
            ))}
          </TabsList>
          <FilterBar>
            <DateRangeFilter range={{ from, to }} />
            <SiteFilter />
            <EmployeeFilter />
            <ClearFiltersButton params={REPORT_FILTER_PARAMS} />
          </FilterBar>
        </div>
        <TabsContent value="efficiency">
          <EfficiencyTab />
        </TabsContent>
        <TabsContent value="incidents">
          <IncidentTab />
        </TabsContent>
        <TabsContent value="timesheets">
          <TimesheetTab />
        </TabsContent>
      </Tabs>
    </Page>
  );
}
