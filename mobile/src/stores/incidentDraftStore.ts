import type { IncidentCategory, IncidentSeverity } from '@beatline/api-client';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '../device/location';
import type { StoredPhoto } from '../services/photos/PhotoFiles';

export interface IncidentFields {
  category: IncidentCategory;
  severity: IncidentSeverity;
  title: string;
  description: string;
}

export type IncidentLocation = Position &
  ({ source: 'gps'; accuracyM: number; mocked: boolean } | { source: 'map' });

export interface IncidentDraft {
  /** Becomes the incident's id, so that the server stores a repeated submission once. */
  id: string;
  fields: Partial<IncidentFields>;
  photos: StoredPhoto[];
  location: IncidentLocation | null;
}

export interface IncidentDraftState {
  draft: IncidentDraft;
  /** Photos that are still being compressed. */
  pendingPhotoCount: number;
  /** The failure of the latest write of `draft`, or null. */
  saveError: unknown;
}

export function createEmptyDraft(): IncidentDraft {
  return {
    id: createUuid(),
    fields: { severity: 'medium', title: '', description: '' },
    photos: [],
    location: null,
  };
}

export function createIncidentDraftStore(): StoreApi<IncidentDraftState> {
  return createStore<IncidentDraftState>(() => ({
    draft: createEmptyDraft(),
    pendingPhotoCount: 0,
    saveError: null,
  }));
}
