import type { ReactNode } from 'react';

import { useRoutes } from '@/lib/query/configuration';
import { buildRecordOptions } from '@/lib/record-options';

import { SelectFilter } from './select-filter';

/** Sets the URL parameter `routeId`. */
export function RouteFilter(): ReactNode {
  const options = buildRecordOptions(useRoutes().data);
  return <SelectFilter param="routeId" label="Route" emptyLabel="All routes" options={options} />;
}
