import * as yup from 'yup';

import { formatNumber } from './format';

const MAX_PHONE_NUMBER_LENGTH = 40;

export function buildTextSchema(maxLength: number): yup.StringSchema<string> {
  return yup
    .string()
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`)
    .defined();
}

export const MAX_NAME_LENGTH = 200;

export const nameSchema = buildTextSchema(MAX_NAME_LENGTH).required('Enter a name.');

export function buildNumberSchema(
  min: number,
  max: number,
  message = `Enter ${formatNumber(min)} to ${formatNumber(max)}.`,
): yup.NumberSchema<number> {
  return yup.number().typeError(message).min(min, message).max(max, message).required(message);
}

export function buildIntegerSchema(min: number, max: number): yup.NumberSchema<number> {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return buildNumberSchema(min, max, message).integer(message);
}

/** Also accepts the empty string. */
export const phoneNumberSchema = buildTextSchema(MAX_PHONE_NUMBER_LENGTH).matches(
  /^\(?\+?[ (]*(\d[ ()./-]*){2,}$/,
  { message: 'Use digits, as in +44 20 7946 0123.', excludeEmptyString: true },
);
