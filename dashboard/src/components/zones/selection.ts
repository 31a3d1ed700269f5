import type {
  CheckpointResponse,
  Position,
  SitePlanResponse,
  ZoneResponse,
} from '@beatline/api-client';

import { getSitePlanExtent, getZoneExtent } from '@/lib/map-geometry';

/** The open editor. Without `record`, it adds a new one. */
export type EditorSelection =
  | { tab: 'zones'; record?: ZoneResponse }
  | { tab: 'checkpoints'; record?: CheckpointResponse }
  | { tab: 'plans'; record?: SitePlanResponse };

export interface EditorSelectionProps {
  selection: EditorSelection | undefined;
  onSelect: (selection: EditorSelection | undefined) => void;
}

export const EDITOR_TABS: { value: EditorSelection['tab']; label: string; addLabel: string }[] = [
  { value: 'zones', label: 'Zones', addLabel: 'Add zone' },
  { value: 'checkpoints', label: 'Checkpoints', addLabel: 'Add checkpoint' },
  { value: 'plans', label: 'Plans', addLabel: 'Add site plan' },
];

export function getSelectionExtent({ tab, record }: EditorSelection): Position[] {
  if (!record) {
    return [];
  }
  if (tab === 'zones') {
    return getZoneExtent(record);
  }
  return tab === 'plans' ? getSitePlanExtent(record) : [record];
}
