import { expect, test } from 'vitest';

import { computeChange, formatChange, formatPercent } from './metrics';

test.each([
  [75, '75%'],
  [62.5, '62.5%'],
  [0, '0%'],
  [null, '–'],
])('formats the percentage %s as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

test('the change from a missing previous value is null', () => {
  expect(computeChange(90, null)).toBeNull();
});

test('a change has no floating-point residue', () => {
  expect(computeChange(32.3, 31.3)).toBe(1);
});

test.each([
  [1200, false, '+1,200'],
  [-1, true, '−1 pt'],
  [2.5, true, '+2.5 pts'],
  [0, true, 'No change'],
])('formats the change %s (percentage: %s) as %s', (change, isPercent, expected) => {
  expect(formatChange(change, isPercent)).toBe(expected);
});
