import { readFileSync } from 'node:fs';

import type { InvalidReason, SnapshotCheckpoint, ZoneResponse } from '@beatline/api-client';

import type { Position } from '../../../device/location';
import type { Fix } from '../fixes';
import { evaluateGeofence, type GeofenceResult } from '../geofence';
import { computePathDistanceM } from '../pathDistance';
import { computeDistanceM } from '../positions';
import { findInvalidReason, type VisitEvidence } from '../visits';

interface VisitVector
  extends VisitEvidence, Pick<SnapshotCheckpoint, 'verificationMode' | 'selfieRequired'> {
  expectedInvalidReason: InvalidReason | null;
}

interface RuleVectors {
  toleranceM: number;
  zones: Record<string, ZoneResponse>;
  checkpoint: SnapshotCheckpoint;
  pointDistances: { start: Position; end: Position; expectedDistanceM: number }[];
  geofences: { zone: string; fix: Fix; expected: GeofenceResult }[];
  paths: {
    fixes: [offsetS: number, lat: number, lng: number, accuracyM: number][];
    expectedDistanceM: number;
  }[];
  visits: VisitVector[];
}

const vectors: RuleVectors = JSON.parse(
  readFileSync(require.resolve('../../../../../test-vectors/rules.json'), 'utf8'),
);

function expectDistance(actualM: number, expectedM: number) {
  expect(Math.abs(actualM - expectedM)).toBeLessThanOrEqual(vectors.toleranceM);
}

test.each(vectors.pointDistances)('point distance: $name', ({ start, end, expectedDistanceM }) => {
  expectDistance(computeDistanceM(start, end), expectedDistanceM);
});

test.each(vectors.geofences)('geofence: $name', ({ zone, fix, expected }) => {
  const result = evaluateGeofence(vectors.zones[zone], fix);

  expect(result).toMatchObject({
    isInside: expected.isInside,
    isBorderline: expected.isBorderline,
  });
  expectDistance(result.boundaryDistanceM, expected.boundaryDistanceM);
});

test.each(vectors.paths)('path distance: $name', ({ fixes, expectedDistanceM }) => {
  const timedFixes = fixes.map(([offsetS, lat, lng, accuracyM]) => ({
    timestampMs: offsetS * 1000,
    lat,
    lng,
    accuracyM,
  }));

  expectDistance(computePathDistanceM(timedFixes), expectedDistanceM);
});

test.each(vectors.visits)('visit: $name', visit => {
  const { verificationMode, selfieRequired } = visit;

  const reason = findInvalidReason(
    { ...vectors.checkpoint, verificationMode, selfieRequired },
    visit,
  );

  expect(reason).toBe(visit.expectedInvalidReason);
});
