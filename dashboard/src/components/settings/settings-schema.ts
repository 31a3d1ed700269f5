import type { CompanyResponse } from '@beatline/api-client';
import * as yup from 'yup';

import { buildIntegerSchema, buildTextSchema, phoneNumberSchema } from '@/lib/field-schemas';

function isTileUrl(text: string): boolean {
  return /^https?:\/\/\S+$/.test(text) && ['{z}', '{x}', '{y}'].every(part => text.includes(part));
}

export const settingsSchema = yup.object({
  name: buildTextSchema(200).required("Enter your company's name."),
  timezone: yup.string().required(),
  maxShiftHours: buildIntegerSchema(1, 48),
  signalLostMinutes: buildIntegerSchema(1, 240),
  emergencyPhone: phoneNumberSchema,
  tileUrl: buildTextSchema(500).test(
    'tileUrl',
    'Enter an http or https address that contains {z}, {x} and {y}.',
    text => text === '' || isTileUrl(text),
  ),
});

export type SettingsValues = yup.InferType<typeof settingsSchema>;

export function getSettingsValues(company: CompanyResponse): SettingsValues {
  return {
    name: company.name,
    timezone: company.timezone,
    maxShiftHours: company.maxShiftHours,
    signalLostMinutes: company.signalLostMinutes,
    emergencyPhone: company.emergencyPhone ?? '',
    tileUrl: company.tileUrl ?? '',
  };
}
