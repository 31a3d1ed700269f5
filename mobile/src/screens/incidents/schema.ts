import type { IncidentCategory } from '@beatline/api-client';
import { object, string, type ObjectSchema } from 'yup';

import { SEVERITIES } from '../../services/records/issues';
import type { IncidentFields } from '../../stores/incidentDraftStore';

export const CATEGORIES: IncidentCategory[] = [
  'security',
  'safety',
  'equipment',
  'environment',
  'other',
];

export const incidentSchema: ObjectSchema<IncidentFields> = object({
  category: string().oneOf(CATEGORIES).required('Choose a category'),
  severity: string().oneOf(SEVERITIES).required(),
  title: string().trim().required('Enter a short title'),
  description: string().trim().defined(),
});
