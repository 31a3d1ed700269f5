import { memo, type ReactNode } from 'react';

import { TrailLayer } from '@/components/map/trail-layer';
import type { ReplayFrame, ReplayPoint } from '@/lib/patrols/replay';

/** Leaflet projects a whole line again when it changes, so a frame changes only a short one. */
const CHUNK_LENGTH = 250;

/** Ends at the first point of the next chunk. */
const TrailChunk = memo(function TrailChunk({
  points,
  startIndex,
}: {
  points: ReplayPoint[];
  startIndex: number;
}): ReactNode {
  return <TrailLayer positions={points.slice(startIndex, startIndex + CHUNK_LENGTH + 1)} />;
});

interface ReplayTrailProps {
  points: ReplayPoint[];
  frame: ReplayFrame;
}

/** The path of a patrol: solid up to `frame`, and faded after it. */
export function ReplayTrail({ points, frame }: ReplayTrailProps): ReactNode {
  const fullChunkCount = Math.floor(frame.pointIndex / CHUNK_LENGTH);
  const latestPoints = points.slice(fullChunkCount * CHUNK_LENGTH, frame.pointIndex + 1);
  return (
    <>
      <TrailLayer positions={points} isFaded />
      {Array.from({ length: fullChunkCount }, (_, index) => (
        <TrailChunk key={index} points={points} startIndex={index * CHUNK_LENGTH} />
      ))}
      <TrailLayer positions={[...latestPoints, frame.position]} />
    </>
  );
}
