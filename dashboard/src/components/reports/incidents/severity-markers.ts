import type { IncidentSeverity } from '@beatline/api-client';

// `radiusPx` encodes the severity too, so that it does not depend on colour alone.
// A canvas cannot read CSS variables.
export const SEVERITY_MARKERS: Record<IncidentSeverity, { color: string; radiusPx: number }> = {
  critical: { color: '#991b1b', radiusPx: 10 },
  high: { color: '#ef4444', radiusPx: 8 },
  medium: { color: '#f59e0b', radiusPx: 6.5 },
  low: { color: '#64748b', radiusPx: 5 },
};
