import { useMemo } from 'react';

import { listRouteCheckpoints, type RouteCheckpoint } from '../services/duty/patrolCheckpoints';
import { useDuty, useLoadedSnapshot } from './useStores';

/** Returns the active patrol's checkpoints in route order, or none without a patrol. */
export function useRouteCheckpoints(): RouteCheckpoint[] {
  const { patrol } = useDuty();
  const { checkpoints } = useLoadedSnapshot();
  return useMemo(
    () => (patrol ? listRouteCheckpoints(patrol, checkpoints) : []),
    [patrol, checkpoints],
  );
}
