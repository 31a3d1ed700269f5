import { expect, test } from 'vitest';

import {
  formatAge,
  formatDateTime,
  formatDistance,
  formatDuration,
  formatElapsed,
  formatShortDateTime,
  getInitials,
} from './format';

test("an instant is shown in the company's time zone", () => {
  expect(formatDateTime('2027-01-09T19:00:00Z', 'Asia/Kolkata')).toBe('10 Jan 2027, 00:30');
});

test.each([
  ['2027-01-09T18:31:00Z', '00:01'],
  ['2027-01-09T18:29:00Z', '9 Jan, 23:59'],
])('the short form of %s has a date only on another local day', (instant, expected) => {
  expect(formatShortDateTime(instant, 'Asia/Kolkata', '2027-01-09T19:00:00Z')).toBe(expected);
});

test('elapsed time across a clock change counts real hours', () => {
  expect(formatElapsed('2027-03-27T19:00:00+00:00', '2027-03-28T07:00:00+01:00')).toBe('11 h');
});

test.each([
  [45, '45 min'],
  [59.6, '1 h'],
  [125, '2 h 5 min'],
])('%d minutes are formatted as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [-500, '0 s'],
  [59_999, '59 s'],
  [119_000, '1 min'],
])('an age of %d ms is formatted as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test.each([
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [1_234_560, '1,234.6 km'],
])('%d m are formatted as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [' asha  de nair ', 'AN'],
  ['Madonna', 'M'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
