import type { AuditAction, AuditEntryResponse } from '@beatline/api-client';

import type { Resource } from '@/lib/query/invalidation';

interface AuditedResource {
  value: Resource;
  label: string;
  /** Completes a sentence that starts with one of `ACTION_VERBS`. */
  noun: string;
}

export const AUDITED_RESOURCES: AuditedResource[] = [
  { value: 'users', label: 'Employees', noun: 'an employee' },
  { value: 'account-requests', label: 'Requests', noun: 'a request' },
  { value: 'zones', label: 'Zones', noun: 'a zone' },
  { value: 'checkpoints', label: 'Checkpoints', noun: 'a checkpoint' },
  { value: 'site-plans', label: 'Site plans', noun: 'a site plan' },
  { value: 'routes', label: 'Routes', noun: 'a route' },
  { value: 'schedules', label: 'Schedules', noun: 'a schedule' },
  { value: 'assignments', label: 'Rounds', noun: 'a round' },
  { value: 'incidents', label: 'Issues', noun: 'an issue' },
  { value: 'reports', label: 'Timesheets', noun: 'a shift' },
  { value: 'company', label: 'Settings', noun: 'the company settings' },
];

const ACTION_VERBS: Record<AuditAction, string> = {
  approved: 'Approved',
  archived: 'Archived',
  cancelled: 'Cancelled',
  created: 'Added',
  deactivated: 'Deactivated',
  deleted: 'Deleted',
  passwordReset: 'Reset the password of',
  reactivated: 'Reactivated',
  rejected: 'Rejected',
  tokenRotated: 'Replaced the QR code of',
  updated: 'Changed',
};

/** The verbs of the buttons that make these changes, by resource and action. */
const SPECIFIC_VERBS: Partial<Record<string, Partial<Record<AuditAction, string>>>> = {
  incidents: { created: 'Raised' },
  reports: { updated: 'Corrected', cancelled: 'Excluded' },
  schedules: { archived: 'Ended' },
};

export function describeChange({ action, resource }: AuditEntryResponse): string {
  const noun = AUDITED_RESOURCES.find(({ value }) => value === resource)?.noun ?? 'a record';
  return `${SPECIFIC_VERBS[resource]?.[action] ?? ACTION_VERBS[action]} ${noun}`;
}
