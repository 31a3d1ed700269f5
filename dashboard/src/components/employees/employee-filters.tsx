import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { FilterBar } from '@/components/filters/filter-bar';
import { SearchFilter } from '@/components/filters/search-filter';
import { SelectFilter } from '@/components/filters/select-filter';
import { StatusFilter } from '@/components/filters/status-filter';

import { ROLE_OPTIONS, USER_STATUS_OPTIONS } from './employee-options';

export function EmployeeFilters(): ReactNode {
  return (
    <FilterBar>
      <SearchFilter label="Search employees" />
      <SelectFilter param="role" label="Role" emptyLabel="All roles" options={ROLE_OPTIONS} />
      <StatusFilter options={USER_STATUS_OPTIONS} />
      <ClearFiltersButton params={['search', 'role', 'status']} />
    </FilterBar>
  );
}
