import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { DateRangeFilter } from '@/components/filters/date-range-filter';
import { EmployeeFilter } from '@/components/filters/employee-filter';
import { FilterBar } from '@/components/filters/filter-bar';
import { SelectFilter } from '@/components/filters/select-filter';
import { useOptionalUrlDateRange } from '@/lib/hooks/use-url-params';

import { AUDITED_RESOURCES } from './audit-labels';

export function AuditFilters(): ReactNode {
  return (
    <FilterBar>
      <DateRangeFilter range={useOptionalUrlDateRange()} />
      <EmployeeFilter label="Changed by" emptyLabel="By anyone" />
      <SelectFilter
        param="resource"
        label="Kind of record"
        emptyLabel="All changes"
        options={AUDITED_RESOURCES}
      />
      <ClearFiltersButton params={['from', 'to', 'userId', 'resource']} />
    </FilterBar>
  );
}
