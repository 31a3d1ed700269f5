import type { ReactNode } from 'react';

import { MeterBar } from '@/components/ui/meter-bar';
import { formatNumber } from '@/lib/format';

interface CountListProps {
  label: string;
  items: { id: string; label: string; count: number }[];
  isWarning?: boolean;
}

/** Labelled counts, each with a bar relative to the largest. */
export function CountList({ label, items, isWarning }: CountListProps): ReactNode {
  const maxCount = Math.max(1, ...items.map(item => item.count));
  return (
    <ul
      aria-label={label}
      className="grid grid-cols-[fit-content(55%)_1fr_auto] gap-x-3 xl:gap-x-5"
    >
      {items.map(item => (
        <li key={item.id} className="col-span-3 grid h-10 grid-cols-subgrid items-center">
          <span className="truncate" title={item.label}>
            {item.label}
          </span>
          <MeterBar percent={(100 * item.count) / maxCount} isWarning={isWarning} />
          <span className="text-right font-semibold">{formatNumber(item.count)}</span>
        </li>
      ))}
    </ul>
  );
}
