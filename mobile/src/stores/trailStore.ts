import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TimedFix } from '../services/rules/fixes';

export interface TrailState {
  patrolId: string | null;
  /** In time order. */
  fixes: TimedFix[];
}

export function createTrailStore(): StoreApi<TrailState> {
  return createStore<TrailState>(() => ({ patrolId: null, fixes: [] }));
}
