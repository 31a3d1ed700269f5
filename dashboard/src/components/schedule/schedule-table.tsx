import type { ScheduleResponse } from '@beatline/api-client';
import { listSchedulesOptions } from '@beatline/api-client/queries';
import { CalendarOff, Ellipsis, Pencil, Repeat, SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { type Column, DataTable } from '@/components/ui/data-table';
import { DropdownMenu, DropdownMenuItem } from '@/components/ui/dropdown-menu';
import { EmptyState } from '@/components/ui/empty-state';
import { usePagedQuery } from '@/lib/query/use-paged-query';

import { EndScheduleDialog } from './end-schedule-dialog';
import { EditScheduleDialog } from './form/edit-schedule-dialog';
import { SCHEDULE_COLUMNS } from './schedule-columns';
import { useScheduleFilters } from './schedule-filters';

export function ScheduleTable({ emptyAction }: { emptyAction: ReactNode }): ReactNode {
  const [editedScheduleId, setEditedScheduleId] = useState<string>();
  const [scheduleToEnd, setScheduleToEnd] = useState<ScheduleResponse>();
  const filters = useScheduleFilters();
  const schedules = usePagedQuery(page => listSchedulesOptions({ query: { ...filters, ...page } }));

  const menuColumn: Column<ScheduleResponse> = {
    header: 'Actions',
    isHeaderHidden: true,
    className: 'w-0 pl-0',
    renderCell: schedule => (
      <DropdownMenu
        trigger={
          <Button
            variant="ghost"
            size="iconSm"
            aria-label={`Actions for ${schedule.userName}, ${schedule.routeName}`}
          >
            <Ellipsis />
          </Button>
        }
      >
        <DropdownMenuItem icon={Pencil} onSelect={() => setEditedScheduleId(schedule.id)}>
          Edit
        </DropdownMenuItem>
        <DropdownMenuItem
          icon={CalendarOff}
          isDestructive
          onSelect={() => setScheduleToEnd(schedule)}
        >
          End schedule
        </DropdownMenuItem>
      </DropdownMenu>
    ),
  };
  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title="No schedule matches"
      description="Change or clear the filters."
    />
  ) : (
    <EmptyState
      icon={Repeat}
      title="No recurring schedules yet"
      description="Set the days and times once, and the rounds keep appearing on the guard's phone."
      action={emptyAction}
    />
  );

  return (
    <>
      <DataTable
        label="Recurring schedules"
        columns={[...SCHEDULE_COLUMNS, menuColumn]}
        getRowKey={schedule => schedule.id}
        onRowClick={schedule => setEditedScheduleId(schedule.id)}
        emptyState={emptyState}
        {...schedules}
      />
      {editedScheduleId && (
        <EditScheduleDialog
          scheduleId={editedScheduleId}
          onClose={() => setEditedScheduleId(undefined)}
        />
      )}
      {scheduleToEnd && (
        <EndScheduleDialog schedule={scheduleToEnd} onClose={() => setScheduleToEnd(undefined)} />
      )}
    </>
  );
}
