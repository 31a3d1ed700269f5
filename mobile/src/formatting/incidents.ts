import type { IncidentCategory, IncidentSeverity, IncidentStatus } from '@beatline/api-client';

import type { IconName } from '../components/common';
import type { Tone } from '../theme';

export const CATEGORY_APPEARANCES: Record<IncidentCategory, { label: string; icon: IconName }> = {
  security: { label: 'Security', icon: 'gpp-maybe' },
  safety: { label: 'Safety', icon: 'engineering' },
  equipment: { label: 'Equipment', icon: 'build' },
  environment: { label: 'Environment', icon: 'eco' },
  other: { label: 'Other', icon: 'more-horiz' },
};

export const SEVERITY_APPEARANCES: Record<IncidentSeverity, { label: string; tone: Tone }> = {
  low: { label: 'Low', tone: 'info' },
  medium: { label: 'Medium', tone: 'warning' },
  high: { label: 'High', tone: 'danger' },
  critical: { label: 'Critical', tone: 'danger' },
};

export const STATUS_APPEARANCES: Record<IncidentStatus, { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'info' },
  assigned: { label: 'Assigned', tone: 'info' },
  resolved: { label: 'Resolved', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};
