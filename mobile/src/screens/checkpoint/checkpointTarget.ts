import type { Position } from '../../device/location';
import { findNextCheckpoint, type RouteCheckpoint } from '../../services/duty/patrolCheckpoints';
import { computeDistanceM } from '../../services/rules/positions';

/** Returns the nearest unvisited checkpoint that `position` is within, else the next in order. */
export function findTargetCheckpoint(
  checkpoints: RouteCheckpoint[],
  position: Position | null,
): RouteCheckpoint | null {
  if (position === null) {
    return findNextCheckpoint(checkpoints);
  }
  const [nearest] = checkpoints
    .filter(
      checkpoint =>
        !checkpoint.visit && computeDistanceM(position, checkpoint) <= checkpoint.radiusM,
    )
    .sort(
      (first, second) => computeDistanceM(position, first) - computeDistanceM(position, second),
    );
  return nearest ?? findNextCheckpoint(checkpoints);
}
