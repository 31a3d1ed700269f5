import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';

import { useSites } from '@/lib/query/configuration';
import { buildRecordOptions } from '@/lib/record-options';

import { SelectFilter } from './select-filter';

/** Sets the URL parameter `siteId`. */
export function SiteFilter({ className }: { className?: string }): ReactNode {
  const options = buildRecordOptions(useSites());
  return (
    <SelectFilter
      param="siteId"
      label="Site"
      emptyLabel="All sites"
      icon={MapPin}
      options={options}
      className={className}
    />
  );
}
