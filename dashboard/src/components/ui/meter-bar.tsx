import type { ReactNode } from 'react';

import { mergeClassNames } from '@/lib/class-names';

interface MeterBarProps {
  percent: number;
  isWarning?: boolean;
  className?: string;
}

/** Hidden from screen readers, so the caller must also render the value as text. */
export function MeterBar({ percent, isWarning, className }: MeterBarProps): ReactNode {
  return (
    <span
      aria-hidden
      className={mergeClassNames('block h-1.5 shrink-0 rounded-full bg-border', className)}
    >
      <span
        className={mergeClassNames(
          'block h-full rounded-full',
          isWarning ? 'bg-orange-500' : 'bg-primary',
        )}
        style={{ width: `${percent}%` }}
      />
    </span>
  );
}
