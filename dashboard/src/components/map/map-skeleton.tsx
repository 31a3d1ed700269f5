import type { ReactNode } from 'react';

import { Skeleton } from '@/components/ui/skeleton';

export function MapSkeleton(): ReactNode {
  return <Skeleton className="size-full flex-1 rounded-none" />;
}
