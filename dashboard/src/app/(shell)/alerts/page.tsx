'use client';

import { listAlertsOptions } from '@beatline/api-client/queries';
import { BellOff } from 'lucide-react';
import type { ReactNode } from 'react';

import { AcknowledgePageButton } from '@/components/alerts/acknowledge-page-button';
import { buildAlertColumns } from '@/components/alerts/alert-columns';
import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { DateRangeFilter } from '@/components/filters/date-range-filter';
import { EmployeeFilter } from '@/components/filters/employee-filter';
import { FilterBar } from '@/components/filters/filter-bar';
import { SelectFilter } from '@/components/filters/select-filter';
import { SiteFilter } from '@/components/filters/site-filter';
import { StatusFilter } from '@/components/filters/status-filter';
import { Page } from '@/components/layout/page';
import { DataTable } from '@/components/ui/data-table';
import { EmptyState } from '@/components/ui/empty-state';
import { ALERT_TYPE_OPTIONS } from '@/lib/alerts/alert-text';
import { useOptionalUrlDateRange, useUrlOption, useUrlParam } from '@/lib/hooks/use-url-params';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useTimeZone } from '@/lib/session';

const FILTER_PARAMS = ['from', 'to', 'siteId', 'userId', 'type', 'status'];
const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'acknowledged', label: 'Acknowledged' },
] as const;

export default function AlertsPage(): ReactNode {
  const timeZone = useTimeZone();
  const range = useOptionalUrlDateRange();
  const status = useUrlOption('status', STATUS_OPTIONS);
  const filters = {
    ...range,
    siteId: useUrlParam('siteId'),
    userId: useUrlParam('userId'),
    type: useUrlOption('type', ALERT_TYPE_OPTIONS),
    isAcknowledged: status && status === 'acknowledged',
  };
  const alerts = usePagedQuery(page => listAlertsOptions({ query: { ...filters, ...page } }));
  const isFiltered = Object.values(filters).some(value => value !== undefined);

  return (
    <Page
      title="Alerts"
      parent={{ label: 'Live map', href: '/' }}
      actions={<AcknowledgePageButton alerts={alerts.rows ?? []} />}
    >
      <FilterBar>
        <DateRangeFilter range={range} />
        <SiteFilter />
        <EmployeeFilter />
        <SelectFilter
          param="type"
          label="Type"
          emptyLabel="All types"
          options={ALERT_TYPE_OPTIONS}
        />
        <StatusFilter options={STATUS_OPTIONS} />
        <ClearFiltersButton params={FILTER_PARAMS} />
      </FilterBar>
      <DataTable
        {...alerts}
        label="Alerts"
        columns={buildAlertColumns(timeZone)}
        getRowKey={alert => alert.id}
        emptyState={
          <EmptyState
            icon={BellOff}
            title={isFiltered ? 'No alerts match' : 'No alerts yet'}
            description={
              isFiltered
                ? 'Try other dates or fewer filters.'
                : 'Emergencies, missed rounds, silent phones and zone alerts are kept here.'
            }
          />
        }
      />
    </Page>
  );
}
