import { expect, test } from 'vitest';

import {
  countDailyAssignments,
  describeOneOff,
  describeRecurrence,
  describeWeekdays,
} from './recurrence';

const NIGHTS = {
  startDate: '2027-03-01',
  endDate: null,
  weekdays: [1, 2, 3, 4, 5],
  windowStart: '19:00:00',
  windowEnd: '07:00:00',
  repeatIntervalMinutes: 60,
};

test('a recurrence is described in full', () => {
  expect(describeRecurrence(NIGHTS)).toBe(
    'Monday to Friday: 12 rounds, one every 60 minutes from 19:00 to 07:00 the next day. ' +
      'From Mon 1 Mar 2027 until you end it.',
  );
});

test('a one-off assignment is described with its date', () => {
  expect(describeOneOff('2027-03-02', { windowStart: '09:00', windowEnd: '10:30' })).toBe(
    'Tue 2 Mar 2027: one round, starting between 09:00 and 10:30.',
  );
});

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 4, 5, 6, 7], 'Every day except Wednesday'],
  [[1, 2, 5, 6, 7], 'Friday to Tuesday'],
  [[7, 6], 'Saturdays and Sundays'],
  [[1, 3, 5], 'Mondays, Wednesdays and Fridays'],
])('weekdays %j are described as "%s"', (weekdays, expectedText) => {
  expect(describeWeekdays(weekdays)).toBe(expectedText);
});

test.each([
  [{ repeatIntervalMinutes: null }, 1],
  [{ repeatIntervalMinutes: 300 }, 3],
  [{ windowEnd: '19:00:00' }, 24],
])('%j gives %i assignments a day', (overrides, expectedCount) => {
  expect(countDailyAssignments({ ...NIGHTS, ...overrides })).toBe(expectedCount);
});
