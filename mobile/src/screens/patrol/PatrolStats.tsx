import { useMemo, type ReactElement } from 'react';

import { StatRow } from '../../components/common';
import { usePatrolTimer } from '../../components/patrol/usePatrolTimer';
import { formatDistance } from '../../formatting/quantities';
import { usePatrolTrail } from '../../hooks/usePatrolTrail';
import { computePathDistanceM } from '../../services/rules/pathDistance';
import type { ActivePatrol } from '../../stores/dutyStore';

export function PatrolStats({ patrol }: { patrol: ActivePatrol }): ReactElement {
  const timer = usePatrolTimer(patrol);
  const trail = usePatrolTrail(patrol.id);
  const distanceM = useMemo(() => computePathDistanceM(trail), [trail]);

  const checkpointCount = patrol.checkpointIds.length;
  const coverage = {
    value: `${patrol.validVisits.length} of ${checkpointCount}`,
    label: 'checkpoints',
  };
  const distance = { value: formatDistance(distanceM), label: 'walked' };
  return <StatRow stats={checkpointCount > 0 ? [timer, coverage, distance] : [timer, distance]} />;
}
