import * as yup from 'yup';

import { buildTextSchema } from '@/lib/field-schemas';

import {
  getCheckOutError,
  parseShiftTimes,
  parseTimeInput,
  type ShiftTimeContext,
  type TimeFieldName,
} from './shift-times';

const MAX_REASON_LENGTH = 500;

export interface ShiftValues {
  userId: string;
  siteId: string;
  checkInAt: string;
  checkOutAt: string;
  reason: string;
}

export const reasonSchema = buildTextSchema(MAX_REASON_LENGTH).required('Enter a reason.');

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
