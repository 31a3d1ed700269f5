import type {
  IncidentCategory,
  IncidentResponse,
  IncidentSeverity,
  IncidentStatus,
} from '@beatline/api-client';
import {
  ClipboardList,
  HardHat,
  Leaf,
  type LucideIcon,
  ShieldAlert,
  Siren,
  Wrench,
} from 'lucide-react';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/components/ui/tones';
import { INCIDENT_STATUS_LABELS, SEVERITY_LABELS } from '@/lib/incidents';

export const SEVERITY_TONES: Record<IncidentSeverity, Tone> = {
  critical: 'critical',
  high: 'danger',
  medium: 'warning',
  low: 'neutral',
};

const STATUS_TONES: Record<IncidentStatus, Tone> = {
  open: 'warning',
  assigned: 'info',
  resolved: 'success',
  closed: 'neutral',
};

const CATEGORY_ICONS: Record<IncidentCategory, LucideIcon> = {
  security: ShieldAlert,
  safety: HardHat,
  equipment: Wrench,
  environment: Leaf,
  other: ClipboardList,
};

export function SeverityBadge({ severity }: { severity: IncidentSeverity }): ReactNode {
  return <Badge tone={SEVERITY_TONES[severity]}>{SEVERITY_LABELS[severity]}</Badge>;
}

export function IssueStatusBadge({ status }: { status: IncidentStatus }): ReactNode {
  return <Badge tone={STATUS_TONES[status]}>{INCIDENT_STATUS_LABELS[status]}</Badge>;
}

export function IssueIcon({
  issue,
  className,
}: {
  issue: Pick<IncidentResponse, 'category' | 'isSos'>;
  className?: string;
}): ReactNode {
  return issue.isSos ? (
    <IconTile icon={Siren} tone="critical" className={className} />
  ) : (
    <IconTile icon={CATEGORY_ICONS[issue.category]} className={className} />
  );
}
