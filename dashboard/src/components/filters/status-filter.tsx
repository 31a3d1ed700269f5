import type { ReactNode } from 'react';

import type { SelectOption } from '@/components/ui/select';

import { SelectFilter } from './select-filter';

/** Sets the URL parameter `status`. */
export function StatusFilter({ options }: { options: readonly SelectOption[] }): ReactNode {
  return <SelectFilter param="status" label="Status" emptyLabel="All statuses" options={options} />;
}
