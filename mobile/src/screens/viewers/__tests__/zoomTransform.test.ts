import { applyTouchMove, clampToFrame, IDENTITY_TRANSFORM, MAX_SCALE } from '../zoomTransform';

function buildTouches(...xCoordinates: number[]) {
  return xCoordinates.map(x => ({ x, y: 0 }));
}

test('a pinch keeps the point between the fingers in place', () => {
  const transform = applyTouchMove(IDENTITY_TRANSFORM, buildTouches(40, 60), buildTouches(30, 70));

  expect(transform).toEqual({ x: -50, y: 0, scale: 2 });
});

test.each([
  { span: 1, expectedScale: 1 },
  { span: 1000, expectedScale: MAX_SCALE },
])('a pinch from 20 to $span points stops at scale $expectedScale', ({ span, expectedScale }) => {
  const transform = applyTouchMove(IDENTITY_TRANSFORM, buildTouches(0, 20), buildTouches(0, span));

  expect(transform.scale).toBe(expectedScale);
});

test('one finger pans without scaling', () => {
  const transform = applyTouchMove({ x: 0, y: 0, scale: 2 }, buildTouches(10), buildTouches(35));

  expect(transform).toEqual({ x: 25, y: 0, scale: 2 });
});

test('lifting one of two fingers does not move the photo', () => {
  const transform = { x: 0, y: 0, scale: 2 };

  expect(applyTouchMove(transform, buildTouches(0, 100), buildTouches(100))).toEqual(transform);
});

test('panning stops at the edges of the photo', () => {
  const photo = { width: 2000, height: 1500 };
  const frame = { width: 400, height: 800 };

  const transform = clampToFrame({ x: 900, y: 900, scale: 3 }, photo, frame);

  expect(transform).toEqual({ x: expect.closeTo(400), y: expect.closeTo(50), scale: 3 });
});
