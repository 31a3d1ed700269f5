import { expect, test } from 'vitest';

import { stampSprite } from './stamp-sprite';

function buildBitmap(alphaRows: number[][]) {
  const data = new Uint8ClampedArray(alphaRows.flat().flatMap(alpha => [0, 0, 0, alpha]));
  return { data, width: alphaRows[0].length, height: alphaRows.length };
}

test('a sprite is centred on each point', () => {
  const image = buildBitmap([[0, 0, 0, 0, 0]]);

  stampSprite(image, buildBitmap([[100, 255]]), [
    { x: 1, y: 0.5 },
    { x: 4, y: 0.5 },
  ]);

  expect(image).toEqual(buildBitmap([[100, 255, 0, 100, 255]]));
});

test.each([
  [3, [0, 0, 255]],
  [0, [255, 0, 0]],
])('a sprite across the edge at x = %d does not wrap to another row', (x, expectedRow) => {
  const emptyRow = [0, 0, 0];
  const image = buildBitmap([emptyRow, emptyRow, emptyRow]);

  stampSprite(image, buildBitmap([[255, 255]]), [{ x, y: 1.5 }]);

  expect(image).toEqual(buildBitmap([emptyRow, expectedRow, emptyRow]));
});

test('only an opaque pixel covers an earlier one', () => {
  const image = buildBitmap([[200, 200]]);

  stampSprite(image, buildBitmap([[100, 255]]), [{ x: 1, y: 0.5 }]);

  expect(image).toEqual(buildBitmap([[200, 255]]));
});
