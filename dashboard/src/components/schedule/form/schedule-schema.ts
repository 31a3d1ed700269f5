import type { ScheduleResponse } from '@beatline/api-client';
import * as yup from 'yup';

import { isLocalDate } from '@/lib/date-range';
import { buildIntegerSchema } from '@/lib/field-schemas';

import { formatLocalTime, type Recurrence } from '../recurrence';

const intervalSchema = buildIntegerSchema(5, 1440);

export const scheduleSchema = yup.object({
  isRecurring: yup.boolean().required(),
  userId: yup.string().required('Choose an employee.'),
  routeId: yup.string().required('Choose a route.'),
  startDate: yup.string().defined().test('date', 'Enter a date.', isLocalDate),
  windowStart: yup.string().required('Enter a time.'),
  windowEnd: yup.string().required('Enter a time.'),
  endDate: yup
    .string()
    .defined()
    .when('isRecurring', {
      is: true,
      then: schema =>
        schema.test(
          'endDate',
          'Enter a date on or after the first day.',
          (date, { parent }) => date === '' || (isLocalDate(date) && date >= parent.startDate),
        ),
    }),
  weekdays: yup
    .array(yup.number().required())
    .required()
    .when('isRecurring', { is: true, then: schema => schema.min(1, 'Choose at least one day.') }),
  repeatIntervalMinutes: yup
    .string()
    .trim()
    .defined()
    .when('isRecurring', {
      is: true,
      then: schema =>
        schema.test(
          'interval',
          'Enter 5 to 1440 minutes.',
          text => text === '' || intervalSchema.isValidSync(Number(text)),
        ),
    }),
});

export type ScheduleValues = yup.InferType<typeof scheduleSchema>;

export function getScheduleFields(
  values: ScheduleValues,
): Recurrence & { userId: string; routeId: string } {
  return {
    userId: values.userId,
    routeId: values.routeId,
    startDate: values.startDate,
    endDate: values.endDate || null,
    weekdays: values.weekdays,
    windowStart: values.windowStart,
    windowEnd: values.windowEnd,
    repeatIntervalMinutes: values.repeatIntervalMinutes
      ? Number(values.repeatIntervalMinutes)
      : null,
  };
}

export function getScheduleValues(schedule: ScheduleResponse): ScheduleValues {
  return {
    isRecurring: true,
    userId: schedule.userId,
    routeId: schedule.routeId,
    startDate: schedule.startDate,
    endDate: schedule.endDate ?? '',
    weekdays: schedule.weekdays,
    windowStart: formatLocalTime(schedule.windowStart),
    windowEnd: formatLocalTime(schedule.windowEnd),
    repeatIntervalMinutes: schedule.repeatIntervalMinutes?.toString() ?? '',
  };
}
