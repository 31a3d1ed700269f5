import type { LocationPointCreate } from '@beatline/api-client';
import { v4 as createUuid } from 'uuid';

import { createOutboxStore } from '../../stores/outboxStores';
import type { PhotoFiles, StoredPhoto } from '../photos/PhotoFiles';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { JsonStorage } from '../storage/JsonStorage';
import {
  collectRejectedIds,
  compareBySequence,
  filterByStatus,
  isHeld,
  type Capture,
  type DeliveryState,
  type OutboxItem,
} from './items';
import { PointQueue } from './PointQueue';

export type Upload = OutboxItem | { kind: 'locationBatch'; points: LocationPointCreate[] };

interface EnqueueOptions {
  photos?: StoredPhoto[];
  dependencyIds?: string[];
}

/** One user's captures and location points. Each has a storage key of its own. */
export class Outbox {
  readonly store = createOutboxStore();
  readonly points: PointQueue;
  private readonly itemStorage: JsonStorage;
  private lastSequence = 0;

  constructor(
    storage: JsonStorage,
    private readonly photos: PhotoFiles,
  ) {
    this.itemStorage = storage.createNamespace('outbox');
    this.points = new PointQueue(storage.createNamespace('points'));
  }

  get items(): OutboxItem[] {
    return this.store.getState().items;
  }

  get isEmpty(): boolean {
    return this.items.length === 0 && this.points.listPoints().length === 0;
  }

  async loadItems(): Promise<void> {
    const items = (await this.itemStorage.readAllValues<OutboxItem>()).sort(compareBySequence);
    this.lastSequence = Math.max(items.at(-1)?.sequence ?? 0, await this.points.loadEntries());
    this.store.setState({ items });
    await ignoreFailure(
      this.photos.deleteOrphanedPhotos(
        'selfie',
        items.flatMap(item => item.photos),
      ),
    );
  }

  /** Resolves once the capture is durable. Rejects with `StorageWriteError` otherwise. */
  async enqueueCapture(
    capture: Capture,
    { photos = [], dependencyIds = [] }: EnqueueOptions = {},
  ): Promise<void> {
    const item: OutboxItem = {
      ...capture,
      id: 'id' in capture.payload ? capture.payload.id : createUuid(),
      sequence: ++this.lastSequence,
      createdAt: new Date().toISOString(),
      status: 'pending',
      attempts: 0,
      rejectionCode: null,
      photos,
      dependencyIds,
    };
    const write = this.itemStorage.writeValue(item.id, item);
    // Full storage must not stop an SOS, which is then sent from memory.
    await (capture.kind === 'sos' ? ignoreFailure(write) : write);
    const otherItems = this.items.filter(other => other.id !== item.id);
    this.store.setState({ items: [...otherItems, item].sort(compareBySequence) });
  }

  enqueuePoint(point: LocationPointCreate, dependencyIds: string[]): Promise<void> {
    return this.points.addEntry({ point, dependencyIds, sequence: ++this.lastSequence });
  }

  listPendingSos(): OutboxItem[] {
    return this.items.filter(item => item.kind === 'sos' && item.status === 'pending');
  }

  /** Returns the oldest capture that can be sent, or the batch of points that precedes it. */
  findNextUpload(): Upload | null {
    const rejectedIds = collectRejectedIds(this.items);
    const nextItem = filterByStatus(this.items, 'pending').find(item => !isHeld(item, rejectedIds));
    const points = this.points.selectBatch(nextItem?.sequence ?? Infinity, rejectedIds);
    return points.length > 0 ? { kind: 'locationBatch', points } : (nextItem ?? null);
  }

  async updateDeliveryState(itemId: string, changes: Partial<DeliveryState>): Promise<void> {
    const items = this.items.map(item => (item.id === itemId ? { ...item, ...changes } : item));
    const updatedItem = items.find(item => item.id === itemId);
    if (!updatedItem) {
      return;
    }
    // If this write fails, the stored item is sent again after a restart, which is idempotent.
    const write = ignoreFailure(this.itemStorage.writeValue(itemId, updatedItem));
    this.store.setState({ items });
    await write;
  }

  retryItem(itemId: string): Promise<void> {
    return this.updateDeliveryState(itemId, { status: 'pending', rejectionCode: null });
  }

  /** Also deletes the items' photo files. */
  async removeItems(items: OutboxItem[]): Promise<void> {
    if (items.length === 0) {
      return;
    }
    const itemIds = new Set(items.map(item => item.id));
    await this.itemStorage.removeValues([...itemIds]);
    this.store.setState({ items: this.items.filter(item => !itemIds.has(item.id)) });
    await this.photos.deletePhotos(items.flatMap(item => item.photos));
  }
}
