import type { SnapshotCheckpoint, SnapshotVisit } from '@beatline/api-client';

import type { ActivePatrol } from '../../stores/dutyStore';

export interface RouteCheckpoint extends SnapshotCheckpoint {
  /** One-based position on the route. */
  number: number;
  visit: SnapshotVisit | null;
  /** `next` is the first checkpoint without a visit. Any order of visits counts. */
  state: 'visited' | 'next' | 'pending';
}

/** Leaves out checkpoints that were archived after the patrol started. */
export function listRouteCheckpoints(
  patrol: ActivePatrol,
  checkpoints: SnapshotCheckpoint[],
): RouteCheckpoint[] {
  const routeCheckpoints = patrol.checkpointIds.flatMap((id, index): RouteCheckpoint[] => {
    const checkpoint = checkpoints.find(candidate => candidate.id === id);
    const visit = patrol.validVisits.find(candidate => candidate.checkpointId === id) ?? null;
    return checkpoint
      ? [{ ...checkpoint, number: index + 1, visit, state: visit ? 'visited' : 'pending' }]
      : [];
  });
  const nextCheckpoint = findNextCheckpoint(routeCheckpoints);
  return routeCheckpoints.map(checkpoint =>
    checkpoint === nextCheckpoint ? { ...checkpoint, state: 'next' } : checkpoint,
  );
}

export function findNextCheckpoint(checkpoints: RouteCheckpoint[]): RouteCheckpoint | null {
  return checkpoints.find(checkpoint => checkpoint.visit === null) ?? null;
}
