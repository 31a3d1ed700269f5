import type { ListIssuesData } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { DateRangeFilter } from '@/components/filters/date-range-filter';
import { EmployeeFilter } from '@/components/filters/employee-filter';
import { FilterBar } from '@/components/filters/filter-bar';
import { SelectFilter } from '@/components/filters/select-filter';
import { SiteFilter } from '@/components/filters/site-filter';
import { buildFlagOptions, FlagFilter } from '@/components/flags/flag-filter';
import { useOptionalUrlDateRange, useUrlOption, useUrlParam } from '@/lib/hooks/use-url-params';
import { CATEGORY_OPTIONS, SEVERITY_OPTIONS } from '@/lib/incidents';

const FLAG_OPTIONS = buildFlagOptions(['mockLocation', 'clockSkew', 'receivedAfterDeactivation']);

type FilterValues = NonNullable<ListIssuesData['query']>;

/** The filters in the URL, by parameter name. Dates have no default, so that no issue is hidden. */
export function useIssueFilters(): FilterValues {
  const range = useOptionalUrlDateRange();
  return {
    from: range?.from,
    to: range?.to,
    search: useUrlParam('search'),
    severity: useUrlOption('severity', SEVERITY_OPTIONS),
    category: useUrlOption('category', CATEGORY_OPTIONS),
    siteId: useUrlParam('siteId'),
    userId: useUrlParam('userId'),
    assigneeId: useUrlParam('assigneeId'),
    flag: useUrlOption('flag', FLAG_OPTIONS),
  };
}

export function IssueFilters({ filters }: { filters: FilterValues }): ReactNode {
  const { from, to } = filters;
  return (
    <FilterBar>
      <DateRangeFilter range={from && to ? { from, to } : undefined} />
      <SelectFilter
        param="severity"
        label="Severity"
        emptyLabel="All severities"
        options={SEVERITY_OPTIONS}
      />
      <SelectFilter
        param="category"
        label="Category"
        emptyLabel="All categories"
        options={CATEGORY_OPTIONS}
      />
      <SiteFilter />
      <EmployeeFilter label="Reporter" emptyLabel="Any reporter" />
      <EmployeeFilter param="assigneeId" label="Assignee" emptyLabel="Any assignee" />
      <FlagFilter options={FLAG_OPTIONS} />
      <ClearFiltersButton params={Object.keys(filters)} />
    </FilterBar>
  );
}
