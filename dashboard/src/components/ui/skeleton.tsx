import type { ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

export function Skeleton({ className }: { className?: string }): ReactNode {
  return (
    <span
      data-skeleton
      className={mergeClassNames('block rounded-lg bg-subtle motion-safe:animate-pulse', className)}
    />
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <div role="status" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex h-13 items-center gap-3 px-4">
          <Skeleton className="size-8 rounded-full" />
          <Skeleton className="h-3.5 flex-2" />
          <Skeleton className="h-3.5 flex-3" />
          <Skeleton className="h-3.5 flex-1" />
        </div>
      ))}
    </div>
  );
}
