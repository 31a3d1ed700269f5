import type { IncidentCreate } from '@beatline/api-client';
import { v4 as createUuid } from 'uuid';

import type { DeviceFix } from '../../device/location';
import { formatAccuracy } from '../../formatting/quantities';
import { formatDuration } from '../../formatting/time';

/** An older position is more likely to misdirect responders than to help them. */
const MAX_POSITION_AGE_MS = 2 * 60 * 60_000;

function describePosition(fix: DeviceFix | null, nowMs: number): string {
  if (fix === null) {
    return 'The phone had no position.';
  }
  const ageMs = nowMs - fix.timestampMs;
  const accuracy = `Position accurate to ${formatAccuracy(fix.accuracyM)}`;
  return ageMs < 60_000
    ? `${accuracy}.`
    : `${accuracy}, taken ${formatDuration(ageMs)} before the SOS.`;
}

export function buildSosIncident(lastFix: DeviceFix | null, nowMs: number): IncidentCreate {
  const fix = lastFix && nowMs - lastFix.timestampMs <= MAX_POSITION_AGE_MS ? lastFix : null;
  return {
    id: createUuid(),
    isSos: true,
    category: 'safety',
    severity: 'critical',
    title: 'SOS',
    description: describePosition(fix, nowMs),
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    mocked: fix?.mocked ?? null,
    photoUrls: [],
    createdAt: new Date(nowMs).toISOString(),
  };
}
