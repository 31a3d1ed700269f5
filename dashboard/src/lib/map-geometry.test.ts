import { expect, test } from 'vitest';

import { getCentralMeridian, getZoneExtent, unwrapLongitude } from './map-geometry';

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
