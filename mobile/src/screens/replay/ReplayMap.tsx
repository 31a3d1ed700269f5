import { useMemo, type ReactElement } from 'react';

import type { CheckpointState } from '../../components/maps/markers';
import { buildTrailShapes } from '../../components/maps/shapes';
import { SiteMap } from '../../components/maps/SiteMap';
import { computeViewport } from '../../components/maps/viewport';
import type { MapShape } from '../../device/map';
import type { CheckpointResult } from '../../services/records/patrols';
import { findFixIndex, interpolatePosition } from '../../services/replay/timeline';
import type { TimedFix } from '../../services/rules/fixes';
import { spacing, useTheme, type ShapeColors } from '../../theme';

/** The path is drawn in segments of this many steps, so that a frame redraws only the last one. */
const SEGMENT_STEP_COUNT = 100;
const MARGIN_M = 30;
const PADDING = { top: spacing.md, right: spacing.lg, bottom: spacing.md, left: spacing.lg };

interface ReplayMapProps {
  path: TimedFix[];
  checkpoints: CheckpointResult[];
  timeMs: number;
  isPatrolActive: boolean;
}

function buildSegments(path: TimedFix[], colors: ShapeColors): MapShape[] {
  const segments: MapShape[] = [];
  for (let index = 0; index < path.length; index += SEGMENT_STEP_COUNT) {
    const positions = path.slice(index, index + SEGMENT_STEP_COUNT + 1);
    segments.push(
      ...buildTrailShapes(positions, colors).map(shape => ({ ...shape, id: `trail-${index}` })),
    );
  }
  return segments;
}

export function ReplayMap({
  path,
  checkpoints,
  timeMs,
  isPatrolActive,
}: ReplayMapProps): ReactElement {
  const viewport = useMemo(
    () => computeViewport([...path, ...checkpoints], MARGIN_M),
    [path, checkpoints],
  );
  const { shapeColors } = useTheme();
  const segments = useMemo(() => buildSegments(path, shapeColors), [path, shapeColors]);
  const fixIndex = findFixIndex(path, timeMs);
  const position = interpolatePosition(path, timeMs);
  const completedSegmentCount = Math.floor(Math.max(fixIndex, 0) / SEGMENT_STEP_COUNT);
  const latestFixes = path.slice(completedSegmentCount * SEGMENT_STEP_COUNT, fixIndex + 1);
  const isBetweenFixes = position !== null && path[fixIndex]?.timestampMs !== timeMs;

  function getCheckpointState({ visit }: CheckpointResult): CheckpointState {
    if (visit === null) {
      return isPatrolActive ? 'pending' : 'missed';
    }
    return Date.parse(visit.at) <= timeMs ? 'visited' : 'pending';
  }

  return (
    <SiteMap
      label="Replay map"
      viewport={viewport}
      padding={PADDING}
      checkpoints={checkpoints.map(checkpoint => ({
        ...checkpoint,
        state: getCheckpointState(checkpoint),
      }))}
      extraShapes={segments.slice(0, completedSegmentCount)}
      trail={isBetweenFixes ? [...latestFixes, position] : latestFixes}
      userPosition={position}
    />
  );
}
