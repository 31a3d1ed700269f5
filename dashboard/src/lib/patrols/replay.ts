import type { LocationPointResponse, Position } from '@beatline/api-client';

import { unwrapLongitude } from '@/lib/map-geometry';

export const MAX_ACCURACY_M = 50;
/** Over a longer interval between two fixes, the position is not interpolated. */
const MAX_INTERPOLATION_MS = 2 * 60_000;

export interface ReplayPoint extends LocationPointResponse {
  atMs: number;
}

export interface ReplayFrame {
  /** The index of the last point at or before the frame's time, or 0 before the first. */
  pointIndex: number;
  position: Position;
  /** The length of the tracking gap that the frame is in, if any. */
  gapMs?: number;
}

export function isAccurateFix({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM <= MAX_ACCURACY_M;
}

export function buildReplayPoints(points: readonly LocationPointResponse[]): ReplayPoint[] {
  return points.filter(isAccurateFix).map(point => ({ ...point, atMs: Date.parse(point.at) }));
}

export function getReplayFrame(
  points: readonly ReplayPoint[],
  timeMs: number,
): ReplayFrame | undefined {
  const pointIndex = Math.max(
    0,
    points.findLastIndex(point => point.atMs <= timeMs),
  );
  const point = points.at(pointIndex);
  const nextPoint = points.at(pointIndex + 1);
  if (!point) {
    return undefined;
  }
  if (!nextPoint || timeMs <= point.atMs) {
    return { pointIndex, position: point };
  }

  const intervalMs = nextPoint.atMs - point.atMs;
  if (intervalMs > MAX_INTERPOLATION_MS) {
    return { pointIndex, position: point, gapMs: intervalMs };
  }
  const fraction = (timeMs - point.atMs) / intervalMs;
  const lat = point.lat + (nextPoint.lat - point.lat) * fraction;
  const lng = point.lng + (unwrapLongitude(nextPoint.lng, point.lng) - point.lng) * fraction;
  return { pointIndex, position: { lat, lng } };
}
