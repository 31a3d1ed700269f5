import { buildPath } from '../path';
import { findFixIndex, findNearestFixTime, interpolatePosition } from '../timeline';

function buildFix(timestampMs: number, lng = 0, accuracyM = 8) {
  return { timestampMs, lat: 0, lng, accuracyM };
}

const PATH = [buildFix(1000), buildFix(2000), buildFix(4000)];

test.each([
  [999, -1],
  [1000, 0],
  [3999, 1],
  [9000, 2],
])('the last fix at %i ms has index %i', (timeMs, expectedIndex) => {
  expect(findFixIndex(PATH, timeMs)).toBe(expectedIndex);
});

test.each([
  [2900, 2000],
  [3100, 4000],
])('the fix nearest to %i ms is at %i ms', (timeMs, expectedMs) => {
  expect(findNearestFixTime(PATH, timeMs)).toBe(expectedMs);
});

test('interpolation crosses the antimeridian by the short way', () => {
  const path = [buildFix(0, 179.999), buildFix(4000, -179.999)];

  expect(interpolatePosition(path, 3000)?.lng).toBeCloseTo(-179.9995, 6);
});

test('the position is not interpolated across a tracking gap', () => {
  const path = [buildFix(0, 1), buildFix(600_000, 2)];

  expect(interpolatePosition(path, 300_000)?.lng).toBe(1);
});

test('a path is in time order and has one fix for each instant', () => {
  expect(buildPath([...PATH.toReversed(), ...PATH])).toEqual(PATH);
});

test('a path leaves out fixes worse than 50 m', () => {
  expect(buildPath([...PATH, buildFix(3000, 0, 51)])).toEqual(PATH);
});
