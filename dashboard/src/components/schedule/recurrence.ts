// Plain-words descriptions of a recurrence rule. Times are HH:mm, optionally followed by seconds.

import type { ScheduleResponse } from '@beatline/api-client';

import { formatCount, formatLocalDate } from '@/lib/format';

const MINUTES_PER_DAY = 24 * 60;
const DAY_PATTERN = 'EEE d MMM yyyy';

export const WEEKDAYS = [
  { number: 1, name: 'Monday' },
  { number: 2, name: 'Tuesday' },
  { number: 3, name: 'Wednesday' },
  { number: 4, name: 'Thursday' },
  { number: 5, name: 'Friday' },
  { number: 6, name: 'Saturday' },
  { number: 7, name: 'Sunday' },
];

export type LocalWindow = Pick<ScheduleResponse, 'windowStart' | 'windowEnd'>;
export type Recurrence = LocalWindow &
  Pick<ScheduleResponse, 'startDate' | 'endDate' | 'weekdays' | 'repeatIntervalMinutes'>;

export function formatLocalTime(localTime: string): string {
  return localTime.slice(0, 5);
}

function getMinuteOfDay(localTime: string): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3, 5));
}

export function endsNextDay({ windowStart, windowEnd }: LocalWindow): boolean {
  return windowEnd <= windowStart;
}

/** Count the assignments of a day without a daylight-saving change. */
export function countDailyAssignments(recurrence: Recurrence): number {
  const durationMinutes =
    getMinuteOfDay(recurrence.windowEnd) -
    getMinuteOfDay(recurrence.windowStart) +
    (endsNextDay(recurrence) ? MINUTES_PER_DAY : 0);
  return Math.ceil(durationMinutes / (recurrence.repeatIntervalMinutes ?? MINUTES_PER_DAY));
}

export function describeWeekdays(weekdays: number[]): string {
  const names = WEEKDAYS.filter(day => weekdays.includes(day.number)).map(day => day.name);
  if (names.length === WEEKDAYS.length) {
    return 'Every day';
  }
  if (names.length === WEEKDAYS.length - 1) {
    return `Every day except ${WEEKDAYS.find(day => !weekdays.includes(day.number))?.name}`;
  }
  // A range can span the end of the week, as Friday to Tuesday does.
  const rangeStarts = WEEKDAYS.filter(
    ({ number }) =>
      weekdays.includes(number) && !weekdays.includes(number === 1 ? WEEKDAYS.length : number - 1),
  );
  if (rangeStarts.length === 1 && names.length > 2) {
    const [firstDay] = rangeStarts;
    const lastDay = WEEKDAYS[(WEEKDAYS.indexOf(firstDay) + names.length - 1) % WEEKDAYS.length];
    return `${firstDay.name} to ${lastDay.name}`;
  }
  return new Intl.ListFormat('en-GB').format(names.map(name => `${name}s`));
}

function describeWindowEnd(window: LocalWindow): string {
  return formatLocalTime(window.windowEnd) + (endsNextDay(window) ? ' the next day' : '');
}

function describeSingleWindow(window: LocalWindow): string {
  return `one round, starting between ${formatLocalTime(window.windowStart)} and ${describeWindowEnd(window)}`;
}

function describeDay(recurrence: Recurrence): string {
  const assignmentCount = countDailyAssignments(recurrence);
  if (assignmentCount === 1) {
    return describeSingleWindow(recurrence);
  }
  const interval = `one every ${recurrence.repeatIntervalMinutes} minutes`;
  const times = `from ${formatLocalTime(recurrence.windowStart)} to ${describeWindowEnd(recurrence)}`;
  return `${formatCount(assignmentCount, 'round')}, ${interval} ${times}`;
}

export function describeOneOff(date: string, window: LocalWindow): string {
  return `${formatLocalDate(date, DAY_PATTERN)}: ${describeSingleWindow(window)}.`;
}

export function describeRecurrence(recurrence: Recurrence): string {
  const start = formatLocalDate(recurrence.startDate, DAY_PATTERN);
  const period = recurrence.endDate
    ? `From ${start} to ${formatLocalDate(recurrence.endDate, DAY_PATTERN)}.`
    : `From ${start} until you end it.`;
  return `${describeWeekdays(recurrence.weekdays)}: ${describeDay(recurrence)}. ${period}`;
}
