import type { ComponentProps, ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

export const FILTER_CLASSES = 'w-auto max-w-56 font-medium';

export function FilterBar({ className, ...props }: ComponentProps<'div'>): ReactNode {
  return (
    <div
      role="group"
      aria-label="Filters"
      className={mergeClassNames('flex flex-wrap items-center gap-2', className)}
      {...props}
    />
  );
}
