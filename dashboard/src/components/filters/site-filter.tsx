import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';

import { useSites } from '@/lib/query/configuration';

import { SelectFilter } from './select-filter';

/** Sets the URL parameter `siteId`. */
export function SiteFilter({ className }: { className?: string }): ReactNode {
  const options = useSites().map(site => ({ value: site.id, label: site.name }));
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
