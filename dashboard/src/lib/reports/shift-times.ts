// Converts between instants and the values of datetime-local inputs, in the company's time zone.

import { tz } from '@date-fns/tz';
import { differenceInMinutes, isValid, parse, startOfMinute } from 'date-fns';
import * as yup from 'yup';

import { buildTextSchema } from '../field-schemas';
import { formatInstant } from '../format';

const INPUT_PATTERN = "yyyy-MM-dd'T'HH:mm";
const MAX_REASON_LENGTH = 500;
const MIN_DURATION_LIMIT_HOURS = 24;

export interface ShiftValues {
  userId: string;
  siteId: string;
  checkInAt: string;
  checkOutAt: string;
  reason: string;
}

export interface ShiftTimeContext {
  timeZone: string;
  maxShiftHours: number;
  /** The instants that the form started with. */
  initialTimes?: { checkInAt: string; checkOutAt: string | null };
}

type TimeFieldName = 'checkInAt' | 'checkOutAt';
type ShiftTimes = Record<TimeFieldName, string>;

export const reasonSchema = buildTextSchema(MAX_REASON_LENGTH).required('Enter a reason.');

export function formatTimeInput(instant: string | null | undefined, timeZone: string): string {
  return instant ? formatInstant(instant, timeZone, INPUT_PATTERN) : '';
}

/** The instant that `text` names, or undefined if it is incomplete or skipped by a clock change. */
export function parseTimeInput(
  text: string,
  name: TimeFieldName,
  { timeZone, initialTimes }: ShiftTimeContext,
): string | undefined {
  // When the clocks go back, one text names two instants. An unedited field keeps its own.
  const initialInstant = initialTimes?.[name];
  if (initialInstant && text === formatTimeInput(initialInstant, timeZone)) {
    return startOfMinute(initialInstant).toISOString();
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

function buildTimeSchema(name: TimeFieldName, context: ShiftTimeContext): yup.StringSchema<string> {
  return yup
    .string()
    .required('Enter a date and time.')
    .test(
      'exists',
      "This time doesn't exist in your company's time zone.",
      text => !text || parseTimeInput(text, name, context) !== undefined,
    );
}

export function buildShiftSchema(context: ShiftTimeContext): yup.ObjectSchema<ShiftValues> {
  return yup.object({
    userId: yup.string().required('Choose an employee.'),
    siteId: yup.string().required('Choose a site.'),
    checkInAt: buildTimeSchema('checkInAt', context),
    checkOutAt: buildTimeSchema('checkOutAt', context).test(
      'order',
      (_, { parent, createError }) => {
        const times = parseShiftTimes(parent, context);
        const message = times && getCheckOutError(times, context.maxShiftHours);
        return message ? createError({ message }) : true;
      },
    ),
    reason: reasonSchema,
  });
}
