import type { AccountRequestStatus } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { FilterBar } from '@/components/filters/filter-bar';
import { SelectFilter } from '@/components/filters/select-filter';
import { useUrlOption } from '@/lib/hooks/use-url-params';

const DECIDED_STATUS_OPTIONS = [
  { value: 'done', label: 'Approved' },
  { value: 'rejected', label: 'Rejected' },
] as const;

export function useRequestStatusFilter(): AccountRequestStatus {
  return useUrlOption('status', DECIDED_STATUS_OPTIONS) ?? 'pending';
}

export function RequestFilters(): ReactNode {
  return (
    <FilterBar>
      <SelectFilter
        param="status"
        label="Status"
        emptyLabel="Waiting"
        options={DECIDED_STATUS_OPTIONS}
      />
    </FilterBar>
  );
}
