import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceFix } from '../device/location';

export interface LocationState {
  /** Null once the latest fix is older than 30 s. */
  currentFix: DeviceFix | null;
  /** The latest fix, of any age. */
  lastFix: DeviceFix | null;
}

export function createLocationStore(): StoreApi<LocationState> {
  return createStore<LocationState>(() => ({ currentFix: null, lastFix: null }));
}
