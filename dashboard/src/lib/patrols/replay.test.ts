import type { LocationPointResponse } from '@beatline/api-client';
import { expect, test } from 'vitest';

import { buildLocationPoint } from '../testing/builders';
import { buildReplayPoints, getReplayFrame } from './replay';

function buildPoint(seconds: number, lng: number, accuracyM = 5): LocationPointResponse {
  return buildLocationPoint({ at: new Date(seconds * 1000).toISOString(), lng, accuracyM });
}

const POINTS = buildReplayPoints([buildPoint(10, 1), buildPoint(40, 2), buildPoint(640, 3)]);

test.each([
  ['before the first point', 0, 0, 1],
  ['between two points', 25, 0, 1.5],
  ['at a point', 40, 1, 2],
  ['after the last point', 999, 2, 3],
])('the frame %s has the matching position', (_, seconds, pointIndex, lng) => {
  expect(getReplayFrame(POINTS, seconds * 1000)).toMatchObject({ pointIndex, position: { lng } });
});

test('the position stays at the last fix during a tracking gap', () => {
  expect(getReplayFrame(POINTS, 300_000)).toMatchObject({ position: { lng: 2 }, gapMs: 600_000 });
});

test('interpolation crosses the antimeridian by the short arc', () => {
  const points = buildReplayPoints([buildPoint(0, 179.9), buildPoint(30, -179.9)]);

  expect(getReplayFrame(points, 15_000)?.position.lng).toBeCloseTo(180);
});

test('points with accuracyM above 50 are excluded', () => {
  const points = buildReplayPoints([buildPoint(0, 1, 50), buildPoint(30, 2, 51)]);

  expect(points.map(point => point.lng)).toEqual([1]);
});

test('a patrol without points has no frame', () => {
  expect(getReplayFrame([], 0)).toBeUndefined();
});
