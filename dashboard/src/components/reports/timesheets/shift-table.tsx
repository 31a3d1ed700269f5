import type { TimesheetRow } from '@beatline/api-client';
import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';

import { FlagBadges } from '@/components/flags/flag-badges';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ClientDataTable } from '@/components/ui/client-data-table';
import type { Column } from '@/components/ui/data-table';
import { TwoLineCell } from '@/components/ui/two-line-cell';
import { UserLabel } from '@/components/ui/user-label';
import {
  formatLocalDate,
  formatOptionalDuration,
  formatShortDateTime,
  formatTime,
  NO_VALUE,
} from '@/lib/format';
import { useTimeZone } from '@/lib/session';

import { getAdditionalFlags, SHIFT_STATUS_TEXTS } from './shift-statuses';

interface TimeCellProps {
  shift: TimesheetRow;
  at: string | null;
  capturedAt: string | null;
}

function TimeCell({ shift, at, capturedAt }: TimeCellProps): ReactNode {
  const timeZone = useTimeZone();
  const text = at ? formatShortDateTime(at, timeZone, shift.checkInAt) : NO_VALUE;
  const capturedText = capturedAt && formatShortDateTime(capturedAt, timeZone, shift.checkInAt);
  const isChanged = capturedText && capturedText !== text;
  return <TwoLineCell text={text} detail={isChanged && `Phone: ${capturedText}`} />;
}

/** On a narrow screen it also holds the times, whose own columns are hidden. */
function DateCell({ shift }: { shift: TimesheetRow }): ReactNode {
  const timeZone = useTimeZone();
  const checkIn = formatTime(shift.checkInAt, timeZone);
  return (
    <>
      {formatLocalDate(shift.date, 'EEE d MMM')}
      <span className="block text-xs text-muted xl:hidden">
        {shift.checkOutAt
          ? `${checkIn} – ${formatTime(shift.checkOutAt, timeZone)}`
          : `From ${checkIn}`}
      </span>
    </>
  );
}

function StatusCell({ shift }: { shift: TimesheetRow }): ReactNode {
  const { label, tone } = SHIFT_STATUS_TEXTS[shift.status];
  const note = shift.correction && `${shift.correction.authorName}: ${shift.correction.reason}`;
  return (
    <>
      <span className="flex flex-wrap gap-1">
        <Badge tone={tone}>{label}</Badge>
        <FlagBadges flags={getAdditionalFlags(shift)} />
      </span>
      {note && (
        <span title={note} className="mt-0.5 block truncate text-xs text-muted">
          {note}
        </span>
      )}
    </>
  );
}

const SHIFT_COLUMNS: Column<TimesheetRow>[] = [
  {
    header: 'Employee',
    className: 'max-w-56 max-lg:max-w-48',
    renderCell: shift => <UserLabel name={shift.name} detail={shift.employeeId} />,
    getSortValue: shift => `${shift.name} ${shift.employeeId}`,
  },
  {
    header: 'Date',
    className: 'whitespace-nowrap',
    renderCell: shift => <DateCell shift={shift} />,
    getSortValue: shift => Date.parse(shift.checkInAt),
  },
  {
    header: 'Site',
    className: 'max-w-40 truncate max-[1400px]:hidden',
    renderCell: shift => shift.siteName,
    getSortValue: shift => shift.siteName,
  },
  {
    header: 'In',
    className: 'max-xl:hidden',
    renderCell: shift => (
      <TimeCell shift={shift} at={shift.checkInAt} capturedAt={shift.capturedCheckInAt} />
    ),
  },
  {
    header: 'Out',
    className: 'max-xl:hidden',
    renderCell: shift => (
      <TimeCell shift={shift} at={shift.checkOutAt} capturedAt={shift.capturedCheckOutAt} />
    ),
  },
  {
    header: 'Hours',
    className: 'text-right font-medium whitespace-nowrap',
    renderCell: shift => formatOptionalDuration(shift.durationMinutes),
    getSortValue: shift => shift.durationMinutes,
  },
  {
    header: 'Status',
    className: 'max-xl:max-w-44 xl:pl-6',
    renderCell: shift => <StatusCell shift={shift} />,
    getSortValue: shift => SHIFT_STATUS_TEXTS[shift.status].label,
  },
];

interface ShiftTableProps {
  rows: TimesheetRow[];
  onSelect: (shift: TimesheetRow) => void;
}

export function ShiftTable({ rows, onSelect }: ShiftTableProps): ReactNode {
  const actionColumn: Column<TimesheetRow> = {
    header: 'Correct',
    isHeaderHidden: true,
    className: 'w-0 pl-0',
    renderCell: shift => (
      <Button
        variant="ghost"
        size="iconSm"
        aria-label={`Correct the shift of ${shift.name} on ${formatLocalDate(shift.date)}`}
        onClick={() => onSelect(shift)}
      >
        <Pencil />
      </Button>
    ),
  };
  return (
    <ClientDataTable
      label="Shifts"
      rows={rows}
      columns={[...SHIFT_COLUMNS, actionColumn]}
      getRowKey={shift => shift.shiftId}
      initialSortOrder={{ header: 'Date', direction: 'descending' }}
      onRowClick={onSelect}
      emptyState={null}
    />
  );
}
