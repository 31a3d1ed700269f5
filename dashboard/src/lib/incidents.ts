import type { IncidentCategory, IncidentSeverity, IncidentStatus } from '@beatline/api-client';

export const SEVERITIES: IncidentSeverity[] = ['critical', 'high', 'medium', 'low'];
export const CATEGORIES: IncidentCategory[] = [
  'security',
  'safety',
  'equipment',
  'environment',
  'other',
];
export const INCIDENT_STATUSES: IncidentStatus[] = ['open', 'assigned', 'resolved', 'closed'];
export const UNRESOLVED_STATUSES: IncidentStatus[] = ['open', 'assigned'];

export const SEVERITY_LABELS: Record<IncidentSeverity, string> = {
  critical: 'Critical',
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

export const CATEGORY_LABELS: Record<IncidentCategory, string> = {
  security: 'Security',
  safety: 'Safety',
  equipment: 'Equipment',
  environment: 'Environment',
  other: 'Other',
};

export const INCIDENT_STATUS_LABELS: Record<IncidentStatus, string> = {
  open: 'Open',
  assigned: 'Assigned',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const SEVERITY_OPTIONS = SEVERITIES.map(value => ({ value, label: SEVERITY_LABELS[value] }));
export const CATEGORY_OPTIONS = CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value] }));
