import type { InvalidReason, VisitResponse } from '@beatline/api-client';

export const INVALID_REASON_TEXTS: Record<InvalidReason, string> = {
  not_on_route: 'the checkpoint is not on this route',
  qr_required: 'the QR code was not scanned',
  token_mismatch: 'the QR code was wrong or had been replaced',
  poor_accuracy: 'GPS was too imprecise',
  outside_radius: 'too far from the checkpoint',
  selfie_required: 'the selfie was missing',
  outside_patrol: 'the patrol was not running at that time',
};

export function getVisitedIds(visits: readonly VisitResponse[]): Set<string> {
  return new Set(visits.filter(visit => visit.valid).map(visit => visit.checkpointId));
}
