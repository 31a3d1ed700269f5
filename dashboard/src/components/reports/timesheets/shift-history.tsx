import {
  type CorrectionKind,
  type CorrectionResponse,
  listTimesheetCorrections,
  type TimesheetRow,
} from '@beatline/api-client';
import { listTimesheetCorrectionsQueryKey } from '@beatline/api-client/queries';
import { Ban, type LucideIcon, PencilLine, Plus, Smartphone } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { ShiftDialog } from '@/components/attendance/shift-dialog';
import { ErrorState } from '@/components/ui/error-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListSkeleton } from '@/components/ui/skeleton';
import { formatDateTime, formatShortDateTime } from '@/lib/format';
import { useAllPages } from '@/lib/query/all-pages';
import { useTimeZone } from '@/lib/session';

const CORRECTION_KINDS: Record<CorrectionKind, { verb: string; icon: LucideIcon }> = {
  adjustment: { verb: 'Corrected', icon: PencilLine },
  addition: { verb: 'Added', icon: Plus },
  exclusion: { verb: 'Excluded', icon: Ban },
};

function formatShiftTimes(checkInAt: string, checkOutAt: string | null, timeZone: string): string {
  const checkIn = formatDateTime(checkInAt, timeZone);
  return checkOutAt
    ? `${checkIn} to ${formatShortDateTime(checkOutAt, timeZone, checkInAt)}`
    : `${checkIn}, no check-out`;
}

function HistoryEntry(props: { icon: LucideIcon; title: string; children: ReactNode }): ReactNode {
  return (
    <li className="flex gap-3">
      <IconTile icon={props.icon} tone="neutral" />
      <div className="min-w-0 wrap-anywhere">
        <p className="font-medium">{props.title}</p>
        {props.children}
      </div>
    </li>
  );
}

function CorrectionEntry({ correction }: { correction: CorrectionResponse }): ReactNode {
  const timeZone = useTimeZone();
  const { verb, icon } = CORRECTION_KINDS[correction.kind];
  return (
    <HistoryEntry icon={icon} title={`${verb} by ${correction.authorName}`}>
      {correction.checkOutAt && (
        <p>{formatShiftTimes(correction.checkInAt, correction.checkOutAt, timeZone)}</p>
      )}
      <p className="text-xs text-muted">
        Saved {formatDateTime(correction.createdAt, timeZone)}
        {correction.reason && ` · ${correction.reason}`}
      </p>
    </HistoryEntry>
  );
}

/** Every correction of the shift, newest first, and its captured times. */
export function ShiftHistory({ shift }: { shift: TimesheetRow }): ReactNode {
  const { shiftId, capturedCheckInAt, capturedCheckOutAt } = shift;
  const timeZone = useTimeZone();
  const [isEvidenceOpen, setIsEvidenceOpen] = useState(false);
  const corrections = useAllPages(
    listTimesheetCorrectionsQueryKey({ query: { shiftId } }),
    (page, signal) => listTimesheetCorrections({ query: { shiftId, ...page }, signal }),
    { enabled: shift.correction !== null },
  );

  return (
    <section aria-label="History" className="border-t pt-4">
      <h3 className="mb-3 font-semibold">History</h3>
      {corrections.isLoading && <ListSkeleton rowCount={1} />}
      {corrections.error && (
        <ErrorState error={corrections.error} onRetry={corrections.refetch} className="py-4" />
      )}
      <ul className="space-y-3">
        {corrections.data?.map(correction => (
          <CorrectionEntry key={correction.id} correction={correction} />
        ))}
        {capturedCheckInAt && (
          <HistoryEntry icon={Smartphone} title="Recorded by the phone">
            <p>{formatShiftTimes(capturedCheckInAt, capturedCheckOutAt, timeZone)}</p>
            <button type="button" className="link text-xs" onClick={() => setIsEvidenceOpen(true)}>
              See selfies and positions
            </button>
          </HistoryEntry>
        )}
      </ul>
      {isEvidenceOpen && <ShiftDialog shiftId={shiftId} onClose={() => setIsEvidenceOpen(false)} />}
    </section>
  );
}
