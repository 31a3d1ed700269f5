import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { EmployeeFilter } from '@/components/filters/employee-filter';
import { FilterBar } from '@/components/filters/filter-bar';
import { RouteFilter } from '@/components/filters/route-filter';
import { SearchFilter } from '@/components/filters/search-filter';
import { useUrlParam } from '@/lib/hooks/use-url-params';

export function useScheduleFilters(): { search?: string; userId?: string; routeId?: string } {
  return {
    search: useUrlParam('search'),
    userId: useUrlParam('userId'),
    routeId: useUrlParam('routeId'),
  };
}

export function ScheduleFilters(): ReactNode {
  return (
    <FilterBar>
      <SearchFilter label="Name or department" />
      <RouteFilter />
      <EmployeeFilter />
      <ClearFiltersButton params={['search', 'userId', 'routeId']} />
    </FilterBar>
  );
}
