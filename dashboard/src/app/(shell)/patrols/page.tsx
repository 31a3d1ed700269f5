'use client';

import { listPatrolsOptions } from '@beatline/api-client/queries';
import { Footprints } from 'lucide-react';
import Link from 'next/link';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { DateRangeFilter } from '@/components/filters/date-range-filter';
import { EmployeeFilter } from '@/components/filters/employee-filter';
import { FilterBar } from '@/components/filters/filter-bar';
import { RouteFilter } from '@/components/filters/route-filter';
import { SiteFilter } from '@/components/filters/site-filter';
import { StatusFilter } from '@/components/filters/status-filter';
import { buildFlagOptions, FlagFilter } from '@/components/flags/flag-filter';
import { Page } from '@/components/layout/page';
import { buildPatrolColumns } from '@/components/patrols/patrol-columns';
import { PATROL_STATUS_OPTIONS } from '@/components/patrols/patrol-status-badge';
import { Button } from '@/components/ui/button';
import { DataTable } from '@/components/ui/data-table';
import { SetupChecklist } from '@/components/setup/setup-checklist';
import { EmptyState } from '@/components/ui/empty-state';
import { formatLongDate } from '@/lib/format';
import { useUrlDateRange, useUrlOption, useUrlParam } from '@/lib/hooks/use-url-params';
import { getPatrolPath } from '@/lib/paths';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useTimeZone } from '@/lib/session';

const FLAG_OPTIONS = buildFlagOptions([
  'mockLocation',
  'clockSkew',
  'borderline',
  'noGpsCheck',
  'earlyStart',
  'staleConfiguration',
  'receivedAfterDeactivation',
]);

export default function PatrolsPage(): ReactNode {
  const router = useRouter();
  const timeZone = useTimeZone();
  const range = useUrlDateRange('last7Days');
  const filters = {
    ...range,
    siteId: useUrlParam('siteId'),
    userId: useUrlParam('userId'),
    routeId: useUrlParam('routeId'),
    status: useUrlOption('status', PATROL_STATUS_OPTIONS),
    flag: useUrlOption('flag', FLAG_OPTIONS),
  };
  const patrols = usePagedQuery(page => listPatrolsOptions({ query: { ...filters, ...page } }));

  return (
    <Page title="Patrols">
      <FilterBar>
        <DateRangeFilter range={range} />
        <SiteFilter />
        <EmployeeFilter />
        <RouteFilter />
        <StatusFilter options={PATROL_STATUS_OPTIONS} />
        <FlagFilter options={FLAG_OPTIONS} />
        <ClearFiltersButton params={Object.keys(filters)} />
      </FilterBar>
      <DataTable
        {...patrols}
        label="Patrols"
        columns={buildPatrolColumns(timeZone)}
        getRowKey={patrol => patrol.id}
        getGroupLabel={patrol => formatLongDate(patrol.startedAt, timeZone)}
        onRowClick={patrol => router.push(getPatrolPath(patrol.id))}
        emptyState={
          <SetupChecklist>
            <EmptyState
              icon={Footprints}
              title="No patrols found"
              description="Try other dates or fewer filters, or schedule a round."
              action={
                <Button asChild variant="secondary">
                  <Link href="/schedule/">Open the schedule</Link>
                </Button>
              }
            />
          </SetupChecklist>
        }
      />
    </Page>
  );
}
