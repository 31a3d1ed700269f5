import type { LocationPointCreate } from '@beatline/api-client';

import { createPointQueueStore } from '../../stores/outboxStores';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { JsonStorage } from '../storage/JsonStorage';
import { compareBySequence, isHeld, type QueueEntry } from './items';

const MAX_BATCH_SIZE = 500;

interface PointEntry extends QueueEntry {
  point: LocationPointCreate;
}

/**
 * The outbox's location points, one storage key each. Only their counts are published, so the cost
 * of adding a point or a capture does not depend on the queue's length.
 */
export class PointQueue {
  readonly store = createPointQueueStore();
  /** By point id, oldest first. */
  private readonly entries = new Map<string, PointEntry>();
  /** Not persisted, so a rejected point is sent once more after a restart. */
  private readonly rejectedPointIds = new Set<string>();

  constructor(private readonly storage: JsonStorage) {}

  /** Returns the highest stored sequence number, or 0. */
  async loadEntries(): Promise<number> {
    const entries = (await this.storage.readAllValues<PointEntry>()).sort(compareBySequence);
    entries.forEach(entry => this.entries.set(entry.point.id, entry));
    this.publishCounts();
    return entries.at(-1)?.sequence ?? 0;
  }

  /** A point that cannot be stored stays in memory, from where it can still be uploaded. */
  async addEntry(entry: PointEntry): Promise<void> {
    this.entries.set(entry.point.id, entry);
    try {
      await this.storage.writeValue(entry.point.id, entry);
      this.store.setState({ isStorageFull: false });
    } catch {
      this.store.setState({ isStorageFull: true });
    }
    this.publishCounts();
  }

  listPoints(): LocationPointCreate[] {
    return Array.from(this.entries.values(), entry => entry.point);
  }

  /** Returns the oldest points before `endSequence` that are neither rejected nor held. */
  selectBatch(endSequence: number, rejectedItemIds: Set<string>): LocationPointCreate[] {
    const points: LocationPointCreate[] = [];
    for (const entry of this.entries.values()) {
      if (entry.sequence >= endSequence || points.length === MAX_BATCH_SIZE) {
        break;
      }
      if (!this.rejectedPointIds.has(entry.point.id) && !isHeld(entry, rejectedItemIds)) {
        points.push(entry.point);
      }
    }
    return points;
  }

  async removePoints(pointIds: string[]): Promise<void> {
    // A key that survives is sent again after a restart, and the server ignores the duplicate.
    await ignoreFailure(this.storage.removeValues(pointIds));
    for (const pointId of pointIds) {
      this.entries.delete(pointId);
      this.rejectedPointIds.delete(pointId);
    }
    this.publishCounts();
  }

  removeHeldPoints(rejectedItemIds: Set<string>): Promise<void> {
    const heldEntries = [...this.entries.values()].filter(entry => isHeld(entry, rejectedItemIds));
    return this.removePoints(heldEntries.map(entry => entry.point.id));
  }

  rejectPoints(pointIds: string[]): void {
    pointIds.forEach(pointId => this.rejectedPointIds.add(pointId));
    this.publishCounts();
  }

  retryRejectedPoints(): void {
    this.rejectedPointIds.clear();
    this.publishCounts();
  }

  discardRejectedPoints(): Promise<void> {
    return this.removePoints([...this.rejectedPointIds]);
  }

  private publishCounts(): void {
    const rejectedCount = this.rejectedPointIds.size;
    this.store.setState({ waitingCount: this.entries.size - rejectedCount, rejectedCount });
  }
}
