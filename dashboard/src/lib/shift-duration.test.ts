import { expect, test } from 'vitest';

import { formatShiftDuration } from './shift-duration';

test.each([
  ['2027-01-09T07:06:05Z', '2027-01-09T19:16:55Z'],
  ['2027-01-09T07:06:55Z', '2027-01-09T19:16:05Z'],
])('the duration from %s to %s ignores seconds', (checkInAt, checkOutAt) => {
  expect(formatShiftDuration(checkInAt, checkOutAt)).toBe('12 h 10 min');
});
