import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OutboxItem } from '../services/outbox/items';

export interface OutboxState {
  /** Oldest first. Includes the acknowledged items that the cache does not reflect yet. */
  items: OutboxItem[];
}

export interface PointQueueState {
  waitingCount: number;
  rejectedCount: number;
  /** True when the latest point is held in memory only. */
  isStorageFull: boolean;
}

export interface SyncState {
  /** The failure of the latest upload attempt, or null. */
  error: unknown;
}

export function createOutboxStore(): StoreApi<OutboxState> {
  return createStore<OutboxState>(() => ({ items: [] }));
}

export function createPointQueueStore(): StoreApi<PointQueueState> {
  return createStore<PointQueueState>(() => ({
    waitingCount: 0,
    rejectedCount: 0,
    isStorageFull: false,
  }));
}

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({ error: null }));
}
