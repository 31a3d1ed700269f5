import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { EmployeeFilter } from '@/components/filters/employee-filter';
import { FilterBar } from '@/components/filters/filter-bar';
import { SearchFilter } from '@/components/filters/search-filter';
import { SelectFilter } from '@/components/filters/select-filter';
import { useUrlParam } from '@/lib/hooks/use-url-params';
import { useRoutes } from '@/lib/query/configuration';

export function useScheduleFilters(): { search?: string; userId?: string; routeId?: string } {
  return {
    search: useUrlParam('search'),
    userId: useUrlParam('userId'),
    routeId: useUrlParam('routeId'),
  };
}

export function ScheduleFilters(): ReactNode {
  const routeOptions = useRoutes().data?.map(route => ({ value: route.id, label: route.name }));
  return (
    <FilterBar>
      <SearchFilter label="Name or department" />
      <SelectFilter
        param="routeId"
        label="Route"
        emptyLabel="All routes"
        options={routeOptions ?? []}
      />
      <EmployeeFilter />
      <ClearFiltersButton params={['search', 'userId', 'routeId']} />
    </FilterBar>
  );
}
