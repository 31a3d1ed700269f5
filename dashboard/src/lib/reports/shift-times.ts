// Converts between instants and the values of datetime-local inputs, in the company's time zone.

import { tz } from '@date-fns/tz';
import { differenceInMinutes, isValid, parse } from 'date-fns';

import { formatInstant } from '@/lib/format';

const INPUT_PATTERN = "yyyy-MM-dd'T'HH:mm";
const MIN_DURATION_LIMIT_HOURS = 24;

export interface ShiftTimeContext {
  timeZone: string;
  maxShiftHours: number;
  /** The instants that the form started with. */
  initialTimes?: { checkInAt: string; checkOutAt: string | null };
}

export type TimeFieldName = 'checkInAt' | 'checkOutAt';
type ShiftTimes = Record<TimeFieldName, string>;

export function formatTimeInput(instant: string | null | undefined, timeZone: string): string {
  return instant ? formatInstant(instant, timeZone, INPUT_PATTERN) : '';
}

/** Parse `text` as an instant. Undefined if it is incomplete or skipped by a clock change. */
export function parseTimeInput(
  text: string,
  name: TimeFieldName,
  { timeZone, initialTimes }: ShiftTimeContext,
): string | undefined {
  // A local time is ambiguous when daylight saving ends, so an unedited field keeps its instant.
  const initialInstant = initialTimes?.[name];
  if (initialInstant && text === formatTimeInput(initialInstant, timeZone)) {
    return new Date(new Date(initialInstant).setUTCSeconds(0, 0)).toISOString();
  }
  const date = parse(text, INPUT_PATTERN, 0, { in: tz(timeZone) });
  const instant = isValid(date) ? new Date(date.getTime()).toISOString() : undefined;
  return formatTimeInput(instant, timeZone) === text ? instant : undefined;
}

/** The two inputs as instants, or undefined unless both are valid. */
export function parseShiftTimes(
  values: ShiftTimes,
  context: ShiftTimeContext,
): ShiftTimes | undefined {
  const checkInAt = parseTimeInput(values.checkInAt, 'checkInAt', context);
  const checkOutAt = parseTimeInput(values.checkOutAt, 'checkOutAt', context);
  return checkInAt && checkOutAt ? { checkInAt, checkOutAt } : undefined;
}

export function getDurationMinutes({ checkInAt, checkOutAt }: ShiftTimes): number {
  return differenceInMinutes(checkOutAt, checkInAt);
}

export function getCheckOutError(times: ShiftTimes, maxShiftHours: number): string | undefined {
  const maxHours = Math.max(maxShiftHours, MIN_DURATION_LIMIT_HOURS);
  if (getDurationMinutes(times) <= 0) {
    return 'The check-out must be after the check-in.';
  }
  if (getDurationMinutes(times) > maxHours * 60) {
    return `A shift can't be longer than ${maxHours} hours.`;
  }
  return Date.parse(times.checkOutAt) > Date.now()
    ? "The check-out can't be in the future."
    : undefined;
}
