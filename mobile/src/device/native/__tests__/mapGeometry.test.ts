import { convertToOverlayBounds, convertToRegion, isDrawable } from '../map/mapGeometry';

const BOUNDS = { north: 54, south: 53, east: 1, west: -3 };
const SHAPE_STYLE = { strokeColor: '#000000', strokeWidth: 1 };

test('a region is centred on its bounds', () => {
  expect(convertToRegion(BOUNDS)).toEqual({
    latitude: 53.5,
    longitude: -1,
    latitudeDelta: 1,
    longitudeDelta: 4,
  });
});

test.each([-177, 183])('a region from longitude 179 to %d crosses the antimeridian', east => {
  const region = convertToRegion({ ...BOUNDS, west: 179, east });

  expect(region).toMatchObject({ longitude: -179, longitudeDelta: 4 });
});

test('overlay bounds list the north-east corner, then the south-west corner', () => {
  expect(convertToOverlayBounds(BOUNDS)).toEqual([
    [54, 1],
    [53, -3],
  ]);
});

test.each([
  ['polyline', 1, false],
  ['polyline', 2, true],
  ['polygon', 2, false],
  ['polygon', 3, true],
] as const)('isDrawable for a %s with %d vertices is %p', (type, vertexCount, expected) => {
  const positions = Array.from({ length: vertexCount }, (_, index) => ({ lat: index, lng: 0 }));

  expect(isDrawable({ id: 'shape', type, positions, style: SHAPE_STYLE })).toBe(expected);
});
