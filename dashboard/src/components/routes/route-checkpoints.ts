import type { CheckpointResponse, Position } from '@beatline/api-client';
import { latLng } from 'leaflet';

/** Return the checkpoints in the order of `checkpointIds`, without the archived ones. */
export function resolveCheckpoints(
  checkpointIds: readonly string[],
  checkpoints: readonly CheckpointResponse[],
): CheckpointResponse[] {
  return checkpointIds.flatMap(id => checkpoints.find(checkpoint => checkpoint.id === id) ?? []);
}

/** The sum of the straight lines between consecutive positions. */
export function computeLengthM(positions: readonly Position[]): number {
  return positions
    .slice(1)
    .reduce(
      (lengthM, position, index) => lengthM + latLng(position).distanceTo(positions[index]),
      0,
    );
}
