import { afterEach, expect, test, vi } from 'vitest';

import { getCheckOutError, parseTimeInput } from './shift-times';

const BERLIN = { timeZone: 'Europe/Berlin', maxShiftHours: 16 };

afterEach(() => void vi.unstubAllEnvs());

test("an input is read in the company's time zone", () => {
  const context = { ...BERLIN, timeZone: 'Asia/Kolkata' };

  expect(parseTimeInput('2025-06-03T00:30', 'checkInAt', context)).toBe('2025-06-02T19:00:00.000Z');
});

test.each(['', '2025-03-30T02:30'])('the input "%s" is not parsed', text => {
  expect(parseTimeInput(text, 'checkInAt', BERLIN)).toBeUndefined();
});

test.each(['2025-10-26T00:30:00.000Z', '2025-10-26T01:30:00.000Z'])(
  'an unedited input in the repeated hour keeps the instant %s',
  checkInAt => {
    vi.stubEnv('TZ', BERLIN.timeZone);
    const context = { ...BERLIN, initialTimes: { checkInAt, checkOutAt: null } };

    expect(parseTimeInput('2025-10-26T02:30', 'checkInAt', context)).toBe(checkInAt);
  },
);

test.each([
  ['2025-06-02T08:00Z', '2025-06-02T08:00Z', 'must be after the check-in'],
  ['2025-06-02T08:00Z', '2025-06-03T08:01Z', 'longer than 24 hours'],
  ['2999-06-02T08:00Z', '2999-06-02T09:00Z', 'in the future'],
])('a shift from %s to %s is rejected: %s', (checkInAt, checkOutAt, expected) => {
  expect(getCheckOutError({ checkInAt, checkOutAt }, 16)).toContain(expected);
});
