import type { Position } from '../../device/location';
import type { OutboxItem } from '../outbox/items';

/** A record that came from the server is `acknowledged`. */
export type DeliveryStatus = OutboxItem['status'];

/** What a screen shows of a server record or of an outbox item. */
export interface TimedRecord {
  id: string;
  at: string;
  deliveryStatus: DeliveryStatus;
}

export function compareNewestFirst(first: TimedRecord, second: TimedRecord): number {
  return Date.parse(second.at) - Date.parse(first.at) || second.id.localeCompare(first.id);
}

/** Returns the records of both lists. Where an id is in both, `preferredRecords` wins. */
export function mergeById<Item extends { id: string }>(
  preferredRecords: Item[],
  otherRecords: Item[],
): Item[] {
  const preferredIds = new Set(preferredRecords.map(record => record.id));
  return [...preferredRecords, ...otherRecords.filter(record => !preferredIds.has(record.id))];
}

export function readPosition({
  lat = null,
  lng = null,
}: {
  lat?: number | null;
  lng?: number | null;
}): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}
