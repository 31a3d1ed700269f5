import type { ReactNode } from 'react';

import { ListSkeleton } from '@/components/ui/skeleton';

import { MapSkeleton } from './map-skeleton';

/** The loading state of a full-bleed page that has a map beside a panel. */
export function MapPageSkeleton(): ReactNode {
  return (
    <>
      <MapSkeleton />
      <div className="w-80 shrink-0 border-l bg-surface py-2 xl:w-92">
        <ListSkeleton />
      </div>
    </>
  );
}
