import type { AttendanceResponse, ShiftResponse } from '@beatline/api-client';
import { ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';

import { FlagBadges } from '@/components/flags/flag-badges';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import type { Column } from '@/components/ui/data-table';
import { TwoLineCell } from '@/components/ui/two-line-cell';
import { UserLabel } from '@/components/ui/user-label';
import { formatShortDateTime, NO_VALUE } from '@/lib/format';
import { useTimeZone } from '@/lib/session';
import { formatShiftDuration } from '@/lib/shift-duration';

import { AttendanceSelfie } from './attendance-selfie';
import { ZoneStatus } from './zone-status';

function AttendanceCell({
  record,
  checkInAt,
}: {
  record: AttendanceResponse;
  checkInAt: string;
}): ReactNode {
  const timeZone = useTimeZone();
  return (
    <div className="flex items-center gap-3">
      <AttendanceSelfie record={record} className="size-9 max-lg:hidden" />
      <TwoLineCell
        text={formatShortDateTime(record.at, timeZone, checkInAt)}
        detail={<ZoneStatus record={record} />}
      />
    </div>
  );
}

function renderCheckOut({ checkOut, checkInAt, status }: ShiftResponse): ReactNode {
  if (checkOut) {
    return <AttendanceCell record={checkOut} checkInAt={checkInAt} />;
  }
  return status === 'open' ? <Badge tone="success">On duty</Badge> : NO_VALUE;
}

export function buildShiftColumns(onOpen: (shift: ShiftResponse) => void): Column<ShiftResponse>[] {
  return [
    {
      header: 'Employee',
      className: 'max-lg:max-w-44',
      renderCell: shift => <UserLabel name={shift.userName} detail={shift.siteName} />,
    },
    {
      header: 'Check-in',
      renderCell: shift => <AttendanceCell record={shift.checkIn} checkInAt={shift.checkInAt} />,
    },
    { header: 'Check-out', renderCell: renderCheckOut },
    {
      header: 'Duration',
      className: 'whitespace-nowrap max-lg:hidden',
      renderCell: shift =>
        shift.checkOutAt ? formatShiftDuration(shift.checkInAt, shift.checkOutAt) : NO_VALUE,
    },
    { header: 'Flags', renderCell: shift => <FlagBadges flags={shift.flags} /> },
    {
      header: 'Details',
      isHeaderHidden: true,
      className: 'w-0 pl-0',
      renderCell: shift => (
        <Button
          variant="ghost"
          size="iconSm"
          aria-label={`Open the shift of ${shift.userName}`}
          onClick={() => onOpen(shift)}
        >
          <ChevronRight />
        </Button>
      ),
    },
  ];
}
