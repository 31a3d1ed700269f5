import { expect, test } from 'vitest';

import { formatDateRange, getPresetRange, getRangeError } from './date-range';

test.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-09', '2027-01-01', '2027-01-09'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
] as const)('%s on %s is %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({ from, to });
});

test('a range of 366 days is valid', () => {
  expect(getRangeError({ from: '2027-01-01', to: '2028-01-01' })).toBeUndefined();
});

test.each([
  ['2027-01-01', '2028-01-02', 'Choose 366 days or fewer.'],
  ['2027-01-02', '2027-01-01', "The last day can't be before the first."],
  ['2027-02-30', '2027-03-01', 'Enter both dates.'],
  ['', '2027-03-01', 'Enter both dates.'],
])('the range "%s" to "%s" is rejected', (from, to, expected) => {
  expect(getRangeError({ from, to })).toBe(expected);
});

test.each([
  ['2027-02-14', '14 Feb 2027'],
  ['2027-02-01', '1 – 14 Feb 2027'],
  ['2027-01-20', '20 Jan – 14 Feb 2027'],
  ['2026-02-20', '20 Feb 2026 – 14 Feb 2027'],
])('the range from %s repeats no shared part', (from, expected) => {
  expect(formatDateRange({ from, to: '2027-02-14' })).toBe(expected);
});
