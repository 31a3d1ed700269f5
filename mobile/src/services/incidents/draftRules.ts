import type { IncidentDraft, IncidentDraftState } from '../../stores/incidentDraftStore';
import type { Fix } from '../rules/fixes';
import { computeDistanceM } from '../rules/positions';

export const MAX_PHOTO_COUNT = 5;

export function hasUserInput({ fields, photos, location }: IncidentDraft): boolean {
  return (
    Boolean(fields.category || fields.title || fields.description) ||
    photos.length > 0 ||
    location?.source === 'map'
  );
}

export function countFreePhotoSlots({ draft, pendingPhotoCount }: IncidentDraftState): number {
  return MAX_PHOTO_COUNT - draft.photos.length - pendingPhotoCount;
}

/**
 * A draft keeps the position at which it was started, because the user may finish it elsewhere.
 * Only a more accurate measurement of that same position replaces it.
 */
export function shouldAdoptFix(draft: IncidentDraft, fix: Fix): boolean {
  const { location } = draft;
  if (location === null || !hasUserInput(draft)) {
    return true;
  }
  return (
    location.source === 'gps' &&
    fix.accuracyM < location.accuracyM &&
    computeDistanceM(location, fix) <= location.accuracyM
  );
}
