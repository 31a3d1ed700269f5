import type { SnapshotCheckpoint } from '@beatline/api-client';
import type { ReactElement } from 'react';

import type { Position } from '../../device/location';
import { formatDistance } from '../../formatting/quantities';
import { computeDistanceM } from '../../services/rules/positions';
import { Badge } from '../common';

interface DistanceBadgeProps {
  checkpoint: SnapshotCheckpoint;
  fix: Position | null;
}

export function DistanceBadge({ checkpoint, fix }: DistanceBadgeProps): ReactElement | null {
  if (fix === null) {
    return null;
  }
  const distanceM = computeDistanceM(fix, checkpoint);
  return distanceM <= checkpoint.radiusM ? (
    <Badge tone="success" icon="place" label="Here" />
  ) : (
    <Badge tone="info" icon="near-me" label={formatDistance(distanceM)} />
  );
}
