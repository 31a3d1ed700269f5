import type { AttendanceResponse, ShiftResponse } from '@beatline/api-client';
import { getShiftOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import dynamic from 'next/dynamic';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { FlagNotices } from '@/components/flags/flag-notices';
import { MapSkeleton } from '@/components/map/map-skeleton';
import { Button } from '@/components/ui/button';
import { Dialog, DialogFooter } from '@/components/ui/dialog';
import { ErrorState } from '@/components/ui/error-state';
import { Skeleton } from '@/components/ui/skeleton';
import {
  formatAccuracy,
  formatCoordinates,
  formatDateTime,
  formatLongDate,
  formatShortDateTime,
  getLocalDate,
} from '@/lib/format';
import { getPosition } from '@/lib/map-geometry';
import { useTimeZone } from '@/lib/session';
import { formatShiftDuration } from '@/lib/shift-duration';
import { isDelayedUpload } from '@/lib/upload-delay';

import { AttendanceSelfie } from './attendance-selfie';
import { ZoneStatus } from './zone-status';

const ShiftMap = dynamic(async () => (await import('./shift-map')).ShiftMap, {
  ssr: false,
  loading: MapSkeleton,
});

function AttendanceDetails({ record }: { record: AttendanceResponse }): ReactNode {
  const timeZone = useTimeZone();
  const position = getPosition(record);
  return (
    <>
      <div className="flex gap-3">
        <AttendanceSelfie record={record} className="h-24 w-20" />
        <div className="space-y-0.5">
          <p className="font-medium">{formatDateTime(record.at, timeZone)}</p>
          <p>
            <ZoneStatus record={record} />
          </p>
          <p className="text-xs text-muted">
            {position
              ? `${formatCoordinates(position)} · ${formatAccuracy(record.accuracyM)}`
              : 'Position deleted'}
          </p>
          {isDelayedUpload(record.at, record.syncedAt) && (
            <p className="text-xs text-muted">
              Received {formatShortDateTime(record.syncedAt, timeZone, record.at)}
            </p>
          )}
        </div>
      </div>
      <FlagNotices flags={record.flags} />
    </>
  );
}

function ShiftDetails({ shift }: { shift: ShiftResponse }): ReactNode {
  return (
    <div className="grid gap-4 sm:grid-cols-2">
      <section aria-label="Check-in" className="space-y-2">
        <h3 className="text-base font-semibold">Check-in</h3>
        <AttendanceDetails record={shift.checkIn} />
      </section>
      <section aria-label="Check-out" className="space-y-2">
        <h3 className="text-base font-semibold">Check-out</h3>
        {shift.checkOut && <AttendanceDetails record={shift.checkOut} />}
        {shift.status === 'open' && <p className="text-muted">Still on duty.</p>}
        {shift.status === 'missingCheckOut' && <FlagNotices flags={['missingCheckOut']} />}
      </section>
      <div className="col-span-full h-80 overflow-hidden rounded-card border">
        <ShiftMap shift={shift} />
      </div>
    </div>
  );
}

function TimesheetLink({ shift }: { shift: ShiftResponse }): ReactNode {
  const date = getLocalDate(shift.checkInAt, useTimeZone());
  const query = { tab: 'timesheets', userId: shift.userId, from: date, to: date };
  return (
    <DialogFooter className="pt-4">
      <Button asChild variant={shift.status === 'missingCheckOut' ? 'primary' : 'secondary'}>
        <Link href={{ pathname: '/reports/', query }}>Open in the timesheet</Link>
      </Button>
    </DialogFooter>
  );
}

function describeShift(
  { siteName, checkInAt, checkOutAt }: ShiftResponse,
  timeZone: string,
): string {
  const description = `${siteName} · ${formatLongDate(checkInAt, timeZone)}`;
  return checkOutAt
    ? `${description} · ${formatShiftDuration(checkInAt, checkOutAt)}`
    : description;
}

interface ShiftDialogProps {
  shiftId: string;
  hasTimesheetLink?: boolean;
  onClose: () => void;
}

export function ShiftDialog({ shiftId, hasTimesheetLink, onClose }: ShiftDialogProps): ReactNode {
  const timeZone = useTimeZone();
  const {
    data: shift,
    error,
    isPending,
    refetch,
  } = useQuery(getShiftOptions({ path: { id: shiftId } }));
  return (
    <Dialog
      title={shift?.userName ?? 'Shift'}
      description={shift && describeShift(shift, timeZone)}
      size="lg"
      closesOnOutsideClick
      onClose={onClose}
    >
      {isPending && <Skeleton className="h-120" />}
      {shift ? (
        <ShiftDetails shift={shift} />
      ) : (
        error && <ErrorState error={error} onRetry={refetch} />
      )}
      {shift && hasTimesheetLink && <TimesheetLink shift={shift} />}
    </Dialog>
  );
}
