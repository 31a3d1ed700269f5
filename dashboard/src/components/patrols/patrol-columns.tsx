import type { PatrolResponse } from '@beatline/api-client';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { FlagBadges } from '@/components/flags/flag-badges';
import type { Column } from '@/components/ui/data-table';
import { MeterBar } from '@/components/ui/meter-bar';
import { TwoLineCell } from '@/components/ui/two-line-cell';
import { UserLabel } from '@/components/ui/user-label';
import { formatDistance, formatElapsed, formatTime, NO_VALUE } from '@/lib/format';
import { getPatrolPath } from '@/lib/paths';

import { PatrolStatusBadge } from './patrol-status-badge';

function CheckpointProgress({ patrol }: { patrol: PatrolResponse }): ReactNode {
  const { visitedCount, checkpointCount, status } = patrol;
  if (checkpointCount === 0) {
    return NO_VALUE;
  }
  const hasMissed = status !== 'active' && visitedCount < checkpointCount;
  return (
    <span className="flex items-center gap-3 whitespace-nowrap">
      <MeterBar
        percent={(100 * visitedCount) / checkpointCount}
        isWarning={hasMissed}
        className="w-16 max-xl:hidden"
      />
      {visitedCount} of {checkpointCount}
    </span>
  );
}

export function buildPatrolColumns(timeZone: string): Column<PatrolResponse>[] {
  return [
    {
      header: 'Employee',
      className: 'max-lg:max-w-44',
      renderCell: patrol => <UserLabel name={patrol.userName} />,
    },
    {
      header: 'Route',
      className: 'max-lg:max-w-36',
      renderCell: patrol => (
        <TwoLineCell
          text={
            <Link
              href={getPatrolPath(patrol.id)}
              prefetch={false}
              className="link -outline-offset-2"
            >
              {patrol.routeName ?? 'No route'}
            </Link>
          }
          detail={patrol.siteName}
        />
      ),
    },
    { header: 'Started', renderCell: patrol => formatTime(patrol.startedAt, timeZone) },
    {
      header: 'Duration',
      className: 'max-lg:hidden',
      renderCell: ({ startedAt, endedAt, expectedMinutes }) => (
        <TwoLineCell
          text={endedAt ? formatElapsed(startedAt, endedAt) : NO_VALUE}
          detail={expectedMinutes && `${expectedMinutes} min expected`}
        />
      ),
    },
    { header: 'Checkpoints', renderCell: patrol => <CheckpointProgress patrol={patrol} /> },
    {
      header: 'Distance',
      className: 'text-right whitespace-nowrap max-lg:hidden',
      renderCell: patrol => formatDistance(patrol.distanceM),
    },
    {
      header: 'Status',
      className: 'max-w-80 xl:pl-8',
      renderCell: patrol => (
        <span className="flex flex-wrap gap-1">
          <PatrolStatusBadge patrol={patrol} />
          <FlagBadges flags={[...new Set([...patrol.flags, ...patrol.visitFlags])]} />
        </span>
      ),
    },
  ];
}
