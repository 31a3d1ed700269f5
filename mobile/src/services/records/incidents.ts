import type { IncidentResponse } from '@beatline/api-client';

import type { Position } from '../../device/location';
import type { OutboxItem } from '../outbox/items';
import { mergeById, readPosition, type TimedRecord } from './records';

type IncidentContent = Pick<
  IncidentResponse,
  | 'category'
  | 'severity'
  | 'title'
  | 'description'
  | 'photoUrls'
  | 'isSos'
  | 'status'
  | 'assigneeId'
  | 'assigneeName'
  | 'siteName'
>;

export interface IncidentRecord extends TimedRecord, IncidentContent {
  kind: 'incident';
  position: Position | null;
  /** Null for the user's own report while it is in the outbox. */
  reporterName: string | null;
}

export function isUnresolved({ status }: Pick<IncidentResponse, 'status'>): boolean {
  return status === 'open' || status === 'assigned';
}

/** A resolution in `items` takes effect at once, unless the server has rejected it. */
export function convertIncident(incident: IncidentResponse, items: OutboxItem[]): IncidentRecord {
  const hasResolution = items.some(
    item =>
      item.kind === 'issueResolution' && item.issueId === incident.id && item.status !== 'rejected',
  );
  return {
    ...incident,
    kind: 'incident',
    at: incident.createdAt,
    deliveryStatus: 'acknowledged',
    position: readPosition(incident),
    status: hasResolution && isUnresolved(incident) ? 'resolved' : incident.status,
  };
}

export function listIncidentRecords(
  incidents: IncidentResponse[],
  items: OutboxItem[],
): IncidentRecord[] {
  const localRecords = items
    .filter(item => item.kind === 'incident' || item.kind === 'sos')
    .map(({ kind, payload, status }): IncidentRecord => ({
      ...payload,
      kind: 'incident',
      at: payload.createdAt,
      deliveryStatus: status,
      position: readPosition(payload),
      photoUrls: payload.photoUrls ?? [],
      isSos: kind === 'sos',
      status: 'open',
      reporterName: null,
      assigneeId: null,
      assigneeName: null,
      siteName: null,
    }));
  return mergeById(
    incidents.map(incident => convertIncident(incident, items)),
    localRecords,
  );
}
