import { expect, test } from 'vitest';

import {
  filterNearExtent,
  getCentralMeridian,
  getZoneExtent,
  unwrapLongitude,
} from './map-geometry';

test.each([
  ['antimeridian', 179.9, -179.9],
  ['prime meridian', -0.1, 0.1],
])('positions on both sides of the %s stay adjacent', (_, west, east) => {
  const meridian = getCentralMeridian([
    { lat: 0, lng: west },
    { lat: 0, lng: east },
  ]);

  expect(unwrapLongitude(east, meridian) - unwrapLongitude(west, meridian)).toBeCloseTo(0.2);
});

test('the extent of a circle widens with its latitude', () => {
  const [, northEast] = getZoneExtent({
    center: { lat: 60, lng: 0 },
    radiusM: 1112,
    polygon: null,
  });

  expect(northEast).toEqual({ lat: expect.closeTo(60.01, 4), lng: expect.closeTo(0.02, 4) });
});

test.each([
  ['in the middle', 179.995, 1],
  ['556 m east, across the antimeridian,', -179.991, 1],
  ['1,112 m east', -179.981, 0],
])('a position %s of the extent (lng %d) gives %d within 1,000 m', (_, lng, expectedCount) => {
  const extent = [
    { lat: 59.99, lng: 179.99 },
    { lat: 60.01, lng: 179.999 },
  ];

  expect(filterNearExtent([{ lat: 60, lng }], extent, 1000)).toHaveLength(expectedCount);
});

test('no position is near an empty extent', () => {
  expect(filterNearExtent([{ lat: 0, lng: 0 }], [], 1000)).toEqual([]);
});
