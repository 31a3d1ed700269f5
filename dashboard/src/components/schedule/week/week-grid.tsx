import type { UserWeek } from '@beatline/api-client';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { UserLabel } from '@/components/ui/user-label';
import { mergeClassNames } from '@/lib/class-names';
import { addLocalDays } from '@/lib/date-range';
import { formatLocalDate } from '@/lib/format';
import { useToday } from '@/lib/hooks/use-today';

import type { SchedulePreset } from '../form/new-schedule-dialog';
import { getGroupKey } from './assignment-groups';
import { GroupCard } from './group-card';
import { DAYS_PER_WEEK } from './use-week-start';

export interface GroupSelection {
  userId: string;
  groupKey: string;
}

interface CellActions {
  onAdd: (preset: SchedulePreset) => void;
  onSelectGroup: (selection: GroupSelection) => void;
}

interface DayCellProps extends CellActions {
  week: UserWeek;
  date: string;
  today: string;
}

function DayCell({ week, date, today, onAdd, onSelectGroup }: DayCellProps): ReactNode {
  const groups = week.groups.filter(group => group.occurrenceDate === date);
  return (
    <td
      className={mergeClassNames(
        'group relative h-16 border-t border-l p-1 align-top',
        date === today && 'bg-primary-tint/25',
      )}
    >
      <div className="grid grid-cols-1 gap-1">
        {groups.map(group => (
          <GroupCard
            key={getGroupKey(group)}
            group={group}
            onClick={() => onSelectGroup({ userId: week.userId, groupKey: getGroupKey(group) })}
          />
        ))}
      </div>
      {groups.length === 0 && date >= today && week.status === 'active' && (
        <button
          type="button"
          aria-label={`Add a round for ${week.name} on ${formatLocalDate(date, 'EEEE d MMMM')}`}
          className="absolute inset-1 grid place-items-center rounded-lg border border-dashed border-border-strong text-muted opacity-0 group-hover:opacity-100 focus-visible:opacity-100"
          onClick={() => onAdd({ userId: week.userId, date })}
        >
          <Plus className="size-4" />
        </button>
      )}
    </td>
  );
}

function scrollToColumn(header: HTMLElement | null): void {
  header?.scrollIntoView({ block: 'nearest', inline: 'center' });
}

interface WeekGridProps extends CellActions {
  weekStart: string;
  weeks: UserWeek[];
}

export function WeekGrid({ weekStart, weeks, ...actions }: WeekGridProps): ReactNode {
  const today = useToday();
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(weekStart, index));
  return (
    <div
      role="group"
      aria-label="Week table"
      tabIndex={0}
      className="@container isolate min-h-0 scroll-pt-9 scroll-pl-36 overflow-auto -outline-offset-2"
    >
      <table
        aria-label="Rounds by employee and day"
        className="w-full min-w-245 table-fixed border-separate border-spacing-0 text-left"
      >
        <thead className="sticky top-0 z-20 bg-background text-xs text-muted">
          <tr>
            <th
              scope="col"
              className="sticky left-0 h-9 w-36 bg-background px-4 font-medium @min-[70rem]:w-48 @7xl:w-64"
            >
              Employee
            </th>
            {dates.map(date => (
              <th
                key={date}
                ref={date === today ? scrollToColumn : undefined}
                scope="col"
                className={mergeClassNames(
                  'border-l px-3 font-medium',
                  date === today && 'bg-primary-tint font-semibold text-primary-text',
                )}
              >
                {date === today
                  ? `Today, ${formatLocalDate(date, 'EEE d')}`
                  : formatLocalDate(date, 'EEE d MMM')}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {weeks.map(week => (
            <tr key={week.userId}>
              <th
                scope="row"
                className="sticky left-0 z-10 border-t bg-surface py-3 pr-2 pl-4 align-top font-normal"
              >
                <UserLabel
                  name={week.name}
                  detail={week.status === 'active' ? week.employeeId : 'Inactive'}
                  avatarClassName="@max-[70rem]:hidden"
                />
              </th>
              {dates.map(date => (
                <DayCell key={date} week={week} date={date} today={today} {...actions} />
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
