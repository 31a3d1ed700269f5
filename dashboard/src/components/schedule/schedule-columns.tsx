import type { ScheduleResponse } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { Column } from '@/components/ui/data-table';
import { UserLabel } from '@/components/ui/user-label';
import { formatDateRange } from '@/lib/date-range';
import { formatDuration, formatLocalDate } from '@/lib/format';

import { countDailyAssignments, describeWeekdays, formatLocalTime } from './recurrence';
import { useHasWindowEnded } from './use-has-window-ended';

function StatusBadge({ schedule }: { schedule: ScheduleResponse }): ReactNode {
  const hasEnded = useHasWindowEnded(schedule.endDate, schedule);
  if (hasEnded) {
    return <Badge>Finished</Badge>;
  }
  return schedule.routeActive ? (
    <Badge tone="success">Active</Badge>
  ) : (
    <Badge tone="warning">Route inactive</Badge>
  );
}

function describeFrequency(schedule: ScheduleResponse): string {
  const assignmentCount = countDailyAssignments(schedule);
  return schedule.repeatIntervalMinutes && assignmentCount > 1
    ? `${assignmentCount} rounds, every ${formatDuration(schedule.repeatIntervalMinutes)}`
    : '1 round';
}

function describePeriod({ startDate, endDate }: ScheduleResponse): string {
  return endDate
    ? formatDateRange({ from: startDate, to: endDate })
    : `From ${formatLocalDate(startDate)}`;
}

export const SCHEDULE_COLUMNS: Column<ScheduleResponse>[] = [
  {
    header: 'Employee and route',
    renderCell: schedule => <UserLabel name={schedule.userName} detail={schedule.routeName} />,
    className: 'max-xl:max-w-48',
  },
  {
    header: 'Days',
    renderCell: schedule => (
      <>
        <p>{describeWeekdays(schedule.weekdays)}</p>
        <p className="text-xs text-muted">{describePeriod(schedule)}</p>
      </>
    ),
  },
  {
    header: 'Times',
    renderCell: schedule => (
      <>
        <p className="whitespace-nowrap">
          {formatLocalTime(schedule.windowStart)} – {formatLocalTime(schedule.windowEnd)}
        </p>
        <p className="text-xs text-muted">{describeFrequency(schedule)}</p>
      </>
    ),
  },
  { header: 'Status', renderCell: schedule => <StatusBadge schedule={schedule} /> },
];
