import { listUserWeeksOptions } from '@beatline/api-client/queries';
import { SearchX, Users } from 'lucide-react';
import Link from 'next/link';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListPlaceholder } from '@/components/ui/list-placeholder';
import { Notice } from '@/components/ui/notice';
import { Pagination } from '@/components/ui/pagination';
import { StaleDataNotice } from '@/components/ui/stale-data-notice';
import { addLocalDays } from '@/lib/date-range';
import { formatLocalDate } from '@/lib/format';
import { useToday } from '@/lib/hooks/use-today';
import { usePagedQuery } from '@/lib/query/use-paged-query';

import type { SchedulePreset } from '../form/new-schedule-dialog';
import { useScheduleFilters } from '../schedule-filters';
import { getGroupKey } from './assignment-groups';
import { GroupDialog } from './group-dialog';
import { getWeekEnd, useWeekStart } from './use-week-start';
import { type GroupSelection, WeekGrid } from './week-grid';
import { WeekToolbar } from './week-toolbar';

const USERS_PER_PAGE = 15;
const HORIZON_DAYS = 14;

function EmptyWeek({ isFiltered }: { isFiltered: boolean }): ReactNode {
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing matches in this week"
        description="Try another week, or clear the filters."
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title="No guards to schedule yet"
      description="Add your staff first, then give them rounds here."
      action={
        <Button asChild>
          <Link href="/employees/">Go to Employees</Link>
        </Button>
      }
    />
  );
}

export function WeekView({ onAdd }: { onAdd: (preset: SchedulePreset) => void }): ReactNode {
  const weekStart = useWeekStart();
  const horizonDate = addLocalDays(useToday(), HORIZON_DAYS);
  const filters = useScheduleFilters();
  const {
    rows: weeks,
    isPlaceholder,
    error,
    onRetry,
    pagination,
  } = usePagedQuery(
    page => listUserWeeksOptions({ query: { startDate: weekStart, ...filters, ...page } }),
    USERS_PER_PAGE,
  );
  const [selection, setSelection] = useState<GroupSelection>();
  const selectedWeek = weeks?.find(week => week.userId === selection?.userId);
  const selectedGroup = selectedWeek?.groups.find(
    group => getGroupKey(group) === selection?.groupKey,
  );

  const hasNoAssignments = Boolean(weeks?.length) && weeks?.every(week => week.groups.length === 0);

  function renderContent(): ReactNode {
    if (!weeks) {
      return <ListPlaceholder error={error} onRetry={onRetry} />;
    }
    if (weeks.length === 0) {
      return <EmptyWeek isFiltered={Object.values(filters).some(Boolean)} />;
    }
    // The key resets the scroll position for each page.
    return (
      <WeekGrid
        key={pagination?.pageIndex}
        weekStart={weekStart}
        weeks={weeks}
        onAdd={onAdd}
        onSelectGroup={setSelection}
      />
    );
  }

  return (
    <Card
      aria-busy={isPlaceholder}
      className="flex min-h-0 flex-col overflow-hidden p-0 aria-busy:[&_tbody]:opacity-50"
    >
      <WeekToolbar weekStart={weekStart} />
      {getWeekEnd(weekStart) > horizonDate && (
        <Notice className="rounded-none px-4">
          Recurring rounds appear {HORIZON_DAYS} days ahead, so those after{' '}
          {formatLocalDate(horizonDate)} aren&apos;t shown yet.
        </Notice>
      )}
      {weeks && <StaleDataNotice subject="This week" error={error} className="rounded-none px-4" />}
      {renderContent()}
      {hasNoAssignments && (
        <p className="border-t px-4 py-3 text-muted">
          These employees have no rounds in this week. Choose Schedule rounds to add some.
        </p>
      )}
      {pagination && <Pagination {...pagination} />}
      {selectedWeek && selectedGroup && (
        <GroupDialog
          week={selectedWeek}
          group={selectedGroup}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Card>
  );
}
