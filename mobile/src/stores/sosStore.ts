import { createStore, type StoreApi } from 'zustand/vanilla';

export type SosStage = 'sending' | 'rejected' | 'delivered' | 'acknowledged';

export interface Sos {
  incidentId: string;
  createdAt: string;
  hasPosition: boolean;
  stage: SosStage;
  /** When an admin acknowledged the SOS. */
  acknowledgedAt: string | null;
}

export interface SosState {
  /** The user's latest SOS, until they dismiss it. */
  sos: Sos | null;
}

export function createSosStore(): StoreApi<SosState> {
  return createStore<SosState>(() => ({ sos: null }));
}
