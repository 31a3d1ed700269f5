import { listIncidents, type PatrolDetailResponse } from '@beatline/api-client';
import { listIncidentsQueryKey } from '@beatline/api-client/queries';
import dynamic from 'next/dynamic';
import { type ReactNode, useMemo, useState } from 'react';

import { MapSkeleton } from '@/components/map/map-skeleton';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { useLiveMessages } from '@/lib/live/live-provider';
import { buildReplayPoints, getReplayFrame } from '@/lib/patrols/replay';
import { usePlayback } from '@/lib/patrols/use-playback';
import { useAllPages } from '@/lib/query/all-pages';
import { useLocationPoints } from '@/lib/query/location-points';

import { PatrolSummary } from './patrol-summary';
import { PatrolTimeline } from './patrol-timeline';
import { ReplayControls } from './replay-controls';

const ReplayMap = dynamic(async () => (await import('./replay-map')).ReplayMap, {
  ssr: false,
  loading: MapSkeleton,
});

interface PatrolDetailProps {
  patrol: PatrolDetailResponse;
  /** Called for each position message of an active patrol's user, which changes `distanceM`. */
  onNewPosition: () => void;
}

export function PatrolDetail({ patrol, onNewPosition }: PatrolDetailProps): ReactNode {
  const [lastPositionAt, setLastPositionAt] = useState<string>();
  useLiveMessages(message => {
    if (
      patrol.status === 'active' &&
      message.type === 'position' &&
      message.position.userId === patrol.userId
    ) {
      setLastPositionAt(message.position.at);
      onNewPosition();
    }
  });

  const filters = { patrolId: patrol.id };
  const pointsQuery = useLocationPoints(filters, [
    lastPositionAt,
    patrol.distanceM,
    patrol.endedAt,
  ]);
  const incidentsQuery = useAllPages(listIncidentsQueryKey({ query: filters }), (page, signal) =>
    listIncidents({ query: { ...filters, ...page }, signal }),
  );

  const points = useMemo(() => buildReplayPoints(pointsQuery.data ?? []), [pointsQuery.data]);
  // A patrol that was not ended lasts until its last point or visit.
  const recordedInstants = [
    patrol.startedAt,
    patrol.endedAt,
    points.at(-1)?.at,
    patrol.visits.findLast(visit => visit.valid)?.at,
  ];
  const endMs = Math.max(...recordedInstants.map(at => (at ? Date.parse(at) : 0)));
  const playback = usePlayback(Date.parse(patrol.startedAt), endMs);
  const frame = getReplayFrame(points, playback.timeMs);

  function renderControls(): ReactNode {
    if (frame) {
      return <ReplayControls playback={playback} points={points} frame={frame} />;
    }
    if (pointsQuery.error) {
      return (
        <ErrorState error={pointsQuery.error} onRetry={pointsQuery.refetch} className="py-2" />
      );
    }
    return pointsQuery.isPending ? (
      <Skeleton className="h-18" />
    ) : (
      <Notice tone="neutral">There are no positions to replay for this patrol.</Notice>
    );
  }

  return (
    <>
      <div className="flex min-h-0 min-w-0 flex-1 flex-col max-md:flex-2">
        <div className="min-h-0 flex-1">
          <ReplayMap
            patrol={patrol}
            incidents={incidentsQuery.data}
            points={points}
            frame={frame}
            timeMs={playback.timeMs}
          />
        </div>
        <div className="border-t bg-surface px-4 py-3">{renderControls()}</div>
      </div>
      <div className="relative min-h-0 space-y-5 overflow-y-auto bg-surface p-4 max-md:flex-1 max-md:border-t md:w-76 md:border-l xl:w-96">
        <PatrolSummary patrol={patrol} points={pointsQuery.data} />
        {incidentsQuery.isLoadingError && (
          <Notice tone="danger">This patrol&apos;s incidents couldn&apos;t be loaded.</Notice>
        )}
        <PatrolTimeline patrol={patrol} incidents={incidentsQuery.data} onSeek={playback.seekTo} />
      </div>
    </>
  );
}
