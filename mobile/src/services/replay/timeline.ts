import type { Position } from '../../device/location';
import type { PatrolRecord } from '../records/patrols';
import type { TimedFix } from '../rules/fixes';
import { normalizeLongitude } from '../rules/positions';

/** Across a longer gap the route taken is unknown, so the position stays at the last fix. */
const MAX_INTERPOLATION_GAP_MS = 2 * 60_000;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A patrol without an end runs to its last fix. */
export function getReplayRange({ at, endedAt }: PatrolRecord, path: TimedFix[]): TimeRange {
  const startMs = Date.parse(at);
  const lastFixMs = Math.max(startMs, path.at(-1)?.timestampMs ?? startMs);
  return { startMs, endMs: endedAt ? Date.parse(endedAt) : lastFixMs };
}

/** Returns the index of the last fix at or before `timeMs`, or -1. `path` is in time order. */
export function findFixIndex(path: TimedFix[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = path.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((path[middleIndex]?.timestampMs ?? Infinity) <= timeMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex - 1;
}

export function findNextFixTime(path: TimedFix[], timeMs: number): number {
  return path[findFixIndex(path, timeMs) + 1]?.timestampMs ?? timeMs;
}

export function findPreviousFixTime(path: TimedFix[], timeMs: number): number {
  return path[findFixIndex(path, timeMs - 1)]?.timestampMs ?? timeMs;
}

export function findNearestFixTime(path: TimedFix[], timeMs: number): number {
  const index = findFixIndex(path, timeMs);
  const earlierMs = path[index]?.timestampMs;
  const laterMs = path[index + 1]?.timestampMs;
  if (earlierMs === undefined || laterMs === undefined) {
    return timeMs;
  }
  return timeMs - earlierMs <= laterMs - timeMs ? earlierMs : laterMs;
}

/** Returns null before the first fix. */
export function interpolatePosition(path: TimedFix[], timeMs: number): Position | null {
  const index = findFixIndex(path, timeMs);
  const earlier = path[index];
  const later = path[index + 1];
  if (!earlier || !later || later.timestampMs - earlier.timestampMs > MAX_INTERPOLATION_GAP_MS) {
    return earlier ?? null;
  }
  const fraction = (timeMs - earlier.timestampMs) / (later.timestampMs - earlier.timestampMs);
  return {
    lat: earlier.lat + fraction * (later.lat - earlier.lat),
    lng: normalizeLongitude(earlier.lng + fraction * normalizeLongitude(later.lng - earlier.lng)),
  };
}
