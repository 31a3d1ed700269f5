import type { Snapshot } from '@beatline/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnapshotState {
  /** Null until the first download after sign-in. */
  snapshot: Snapshot | null;
  /** The failure of the latest refresh, or null. */
  error: unknown;
  /** Device time minus server time. Zero while the server is unreachable. */
  clockSkewMs: number;
}

export function createSnapshotStore(): StoreApi<SnapshotState> {
  return createStore<SnapshotState>(() => ({ snapshot: null, error: null, clockSkewMs: 0 }));
}
