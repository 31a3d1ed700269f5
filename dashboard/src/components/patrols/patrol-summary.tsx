import type { LocationPointResponse, PatrolDetailResponse } from '@beatline/api-client';
import { Flag } from 'lucide-react';
import { memo, type ReactNode } from 'react';

import { FlagNotices } from '@/components/flags/flag-notices';
import { Notice } from '@/components/ui/notice';
import { UserLabel } from '@/components/ui/user-label';
import { formatCount, formatDate, formatDistance, formatElapsed, NO_VALUE } from '@/lib/format';
import { useServerNow } from '@/lib/live/use-server-now';
import { isAccurateFix, MAX_ACCURACY_M } from '@/lib/patrols/replay';
import { useTimeZone } from '@/lib/session';

import { UnvisitedCheckpoints } from './unvisited-checkpoints';

interface PatrolSummaryProps {
  patrol: PatrolDetailResponse;
  points: LocationPointResponse[] | undefined;
}

export const PatrolSummary = memo(function PatrolSummary({
  patrol,
  points = [],
}: PatrolSummaryProps): ReactNode {
  const timeZone = useTimeZone();
  const nowMs = useServerNow(30_000);
  const endedAt = patrol.status === 'active' ? nowMs : patrol.endedAt;
  const mockedCount = points.filter(point => point.mocked).length;
  const inaccurateCount = points.filter(point => !isAccurateFix(point)).length;
  const metrics = [
    {
      label: 'Checkpoints',
      value:
        patrol.checkpointCount > 0
          ? `${patrol.visitedCount} of ${patrol.checkpointCount}`
          : NO_VALUE,
    },
    {
      label: patrol.expectedMinutes ? `${patrol.expectedMinutes} min expected` : 'Duration',
      value: endedAt ? formatElapsed(patrol.startedAt, endedAt) : NO_VALUE,
    },
    { label: 'Distance', value: formatDistance(patrol.distanceM) },
  ];

  return (
    <section aria-label="Summary" className="space-y-3">
      <UserLabel
        name={patrol.userName}
        detail={`${patrol.siteName} · ${formatDate(patrol.startedAt, timeZone)}`}
      />
      <dl className="flex divide-x rounded-card border bg-background py-2.5 text-center">
        {metrics.map(({ label, value }) => (
          <div key={label} className="flex flex-auto flex-col-reverse justify-end px-1">
            <dt className="text-xs text-muted">{label}</dt>
            <dd className="text-base font-semibold">{value}</dd>
          </div>
        ))}
      </dl>
      {patrol.status === 'abandoned' && (
        <Notice tone="danger">
          Nothing was recorded for 2 hours, or the shift ended first. If the phone was offline, a
          later upload can still complete this patrol.
        </Notice>
      )}
      <FlagNotices flags={patrol.flags} />
      {mockedCount > 0 && (
        <Notice tone="warning" icon={Flag}>
          The phone reported {formatCount(mockedCount, 'position')} on this path as simulated.
        </Notice>
      )}
      {inaccurateCount > 0 && (
        <p className="text-xs text-muted">
          The path leaves out {formatCount(inaccurateCount, 'fix', 'fixes')} less precise than{' '}
          {MAX_ACCURACY_M} m.
        </p>
      )}
      <UnvisitedCheckpoints patrol={patrol} />
    </section>
  );
});
