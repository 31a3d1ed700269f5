import type {
  EvidenceFlag,
  IncidentResponse,
  PatrolDetailResponse,
  VisitResponse,
} from '@beatline/api-client';
import { Check, type LucideIcon, Play, Square, TriangleAlert, X } from 'lucide-react';

import type { Tone } from '@/components/ui/tones';
import { getIssuePath } from '@/lib/paths';
import { INVALID_REASON_TEXTS } from '@/lib/patrols/visits';

export interface TimelineEntry {
  id: string;
  at: string;
  syncedAt: string | null;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail?: string;
  href?: string;
  selfieUrl?: string | null;
  flags?: EvidenceFlag[];
}

function buildVisitEntry(visit: VisitResponse): TimelineEntry {
  const entry = { ...visit, title: visit.checkpointName };
  if (visit.invalidReason) {
    return {
      ...entry,
      icon: X,
      tone: 'danger',
      detail: `Not counted: ${INVALID_REASON_TEXTS[visit.invalidReason]}`,
    };
  }
  return {
    ...entry,
    icon: Check,
    tone: 'success',
    detail: visit.method === 'qr' ? 'QR code scanned' : 'Verified by GPS',
  };
}

function buildIncidentEntry(incident: IncidentResponse): TimelineEntry {
  return {
    ...incident,
    at: incident.createdAt,
    icon: TriangleAlert,
    tone: 'warning',
    detail: incident.isSos ? 'SOS sent' : 'Incident reported',
    href: getIssuePath(incident.id),
  };
}

/** Return the start, visits, `incidents` and end of `patrol`, oldest first. */
export function buildTimelineEntries(
  patrol: PatrolDetailResponse,
  incidents: IncidentResponse[],
): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    {
      id: 'start',
      at: patrol.startedAt,
      syncedAt: patrol.syncedAt,
      icon: Play,
      tone: 'info',
      title: 'Patrol started',
      selfieUrl: patrol.startSelfieUrl,
    },
    ...patrol.visits.map(buildVisitEntry),
    ...incidents.map(buildIncidentEntry),
  ];
  if (patrol.endedAt) {
    entries.push({
      id: 'end',
      at: patrol.endedAt,
      syncedAt: patrol.endSyncedAt,
      icon: Square,
      tone: 'info',
      title: 'Patrol ended',
      selfieUrl: patrol.endSelfieUrl,
    });
  }
  return entries.sort((left, right) => Date.parse(left.at) - Date.parse(right.at));
}
