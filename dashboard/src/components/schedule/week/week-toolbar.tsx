import type { AssignmentStatus } from '@beatline/api-client';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { addLocalDays, formatDateRange } from '@/lib/date-range';
import { useToday } from '@/lib/hooks/use-today';
import { setUrlParams } from '@/lib/hooks/use-url-params';

import { STATUS_APPEARANCES } from './assignment-status';
import { StatusSegment } from './status-bar';
import { DAYS_PER_WEEK, getWeekEnd } from './use-week-start';

const LEGEND_STATUSES: AssignmentStatus[] = [
  'done',
  'inProgress',
  'missed',
  'pending',
  'cancelled',
];

export function WeekToolbar({ weekStart }: { weekStart: string }): ReactNode {
  const today = useToday();
  const weekEnd = getWeekEnd(weekStart);

  function moveByWeeks(weekCount: number): void {
    setUrlParams({ week: addLocalDays(weekStart, weekCount * DAYS_PER_WEEK) });
  }

  return (
    <div className="flex flex-wrap items-center gap-2 border-b px-4 py-3">
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        size="iconSm"
        onClick={() => moveByWeeks(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next week"
        size="iconSm"
        onClick={() => moveByWeeks(1)}
      />
      <h2 aria-live="polite" className="px-1 text-base font-semibold">
        {formatDateRange({ from: weekStart, to: weekEnd })}
      </h2>
      {(today < weekStart || today > weekEnd) && (
        <Button variant="secondary" size="sm" onClick={() => setUrlParams({ week: undefined })}>
          This week
        </Button>
      )}
      <ul aria-label="Legend" className="ml-auto flex gap-3 text-xs text-muted">
        {LEGEND_STATUSES.map(status => (
          <li key={status} className="flex items-center gap-1.5">
            <span className="flex w-2.5">
              <StatusSegment status={status} />
            </span>
            {STATUS_APPEARANCES[status].label}
          </li>
        ))}
      </ul>
    </div>
  );
}
