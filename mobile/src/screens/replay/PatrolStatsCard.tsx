import { useMemo, type ReactElement } from 'react';

import { StatCard, type Stat } from '../../components/common';
import { formatDistance } from '../../formatting/quantities';
import { formatDuration } from '../../formatting/time';
import type { PatrolRecord } from '../../services/records/patrols';
import { getReplayRange } from '../../services/replay/timeline';
import type { TimedFix } from '../../services/rules/fixes';
import { computePathDistanceM } from '../../services/rules/pathDistance';

interface PatrolStatsCardProps {
  patrol: PatrolRecord;
  path: TimedFix[];
}

export function PatrolStatsCard({ patrol, path }: PatrolStatsCardProps): ReactElement {
  const { expectedMinutes, visitedCount, checkpointCount } = patrol;
  const { startMs, endMs } = getReplayRange(patrol, path);
  const distanceM = useMemo(
    () => patrol.distanceM ?? computePathDistanceM(path),
    [patrol.distanceM, path],
  );

  const stats: Stat[] = [
    {
      value: formatDuration(endMs - startMs),
      label: expectedMinutes === null ? 'on patrol' : `of ${expectedMinutes} min`,
    },
  ];
  if (checkpointCount > 0) {
    stats.push({ value: `${visitedCount} of ${checkpointCount}`, label: 'checkpoints' });
  }
  stats.push({ value: formatDistance(distanceM), label: 'walked' });
  return <StatCard stats={stats} />;
}
