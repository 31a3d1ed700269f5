import type { DeviceFix } from '../../device/location';
import { computeDistanceM } from './positions';

const MAX_ACCURACY_M = 50;
export const MAX_FIX_AGE_MS = 30_000;

const SAMPLE_INTERVAL_MS = 30_000;
const SAMPLE_DISTANCE_M = 20;

export type Fix = Pick<DeviceFix, 'lat' | 'lng' | 'accuracyM'>;
export type TimedFix = Fix & Pick<DeviceFix, 'timestampMs'>;

export function isAccurate(fix: Fix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

export function isFresh(fix: TimedFix, nowMs: number): boolean {
  return nowMs - fix.timestampMs <= MAX_FIX_AGE_MS;
}

/** Tracking stores a fix every 30 s or 20 m, whichever comes first. */
export function isSampleDue(previousSample: TimedFix | null, fix: TimedFix): boolean {
  return (
    previousSample === null ||
    // The difference is negative after the clock has been set back.
    Math.abs(fix.timestampMs - previousSample.timestampMs) >= SAMPLE_INTERVAL_MS ||
    computeDistanceM(previousSample, fix) >= SAMPLE_DISTANCE_M
  );
}
