import { expect, test } from 'vitest';

import { findRingError, parsePosition, parsePositions, serializePositions } from './coordinates';

test.each(['48.1, -11.5', ' 48.1 -11.5 ', '48.1;-11.5', '48.1\t−11.5', '(48.1°, -11.5°)'])(
  'parses %j',
  text => {
    expect(parsePosition(text)).toEqual({ lat: 48.1, lng: -11.5 });
  },
);

test.each(['', '48.1', '91, 0', '0, 181', '48,1 11,5', '48.1 N, 11.5 W'])('rejects %j', text => {
  expect(parsePosition(text)).toBeUndefined();
});

test('serialising loses no precision', () => {
  const positions = [{ lat: 48.123456789012345, lng: -0.187654321098765 }];

  expect(parsePositions(serializePositions(positions))).toEqual(positions);
});

test('a ring may contain blank lines', () => {
  expect(findRingError('1, 1\n\n1, 2\r\n2, 2\n')).toBeUndefined();
});

test('a ring error names the invalid line', () => {
  expect(findRingError('1, 1\nnorth gate\n2, 2')).toContain('line 2');
});

test('a ring needs three vertices', () => {
  expect(findRingError('1, 1\n2, 2')).toContain('at least 3');
});
