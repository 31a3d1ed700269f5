import { expect, test } from 'vitest';

import { findMarkerAt, MARKER_RADIUS_PX, spreadMarkers } from './marker-layout';

const POINT = { x: 100, y: 100 };

test('markers that do not overlap keep their positions', () => {
  const markers = [POINT, { x: POINT.x + 2 * MARKER_RADIUS_PX, y: POINT.y }];

  expect(spreadMarkers(markers)).toMatchObject(markers);
});

test('the first of two markers at one position keeps it', () => {
  const [first, second] = spreadMarkers([POINT, POINT]);

  expect(first).toMatchObject(POINT);
  expect(second).not.toMatchObject(POINT);
});

test('a moved marker records its true position', () => {
  const [, second] = spreadMarkers([POINT, POINT]);

  expect(second.origin).toEqual(POINT);
});

test('each of 30 markers at one position can be clicked', () => {
  const markers = spreadMarkers(Array.from({ length: 30 }, (_, id) => ({ ...POINT, id })));

  const clickedMarkers = markers.map(({ x, y }) =>
    findMarkerAt(markers, { x: x + MARKER_RADIUS_PX - 1, y }),
  );

  expect(clickedMarkers).toEqual(markers);
});

test('no marker is found beyond its radius', () => {
  expect(findMarkerAt([POINT], { x: POINT.x + MARKER_RADIUS_PX + 1, y: POINT.y })).toBeUndefined();
});
