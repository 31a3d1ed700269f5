import type { InvalidReason } from '@beatline/api-client';

import { WAITING_FOR_GPS } from '../../components/capture/LocationSummary';
import { formatDistance } from '../../formatting/quantities';
import type { VisitAttempt } from '../../services/captures/visits';
import { computeDistanceM } from '../../services/rules/positions';

export interface VisitNotice {
  tone: 'warning' | 'danger';
  title: string;
  message: string;
}

export function describeRepeatedVisit(checkpointName: string): VisitNotice {
  return {
    tone: 'warning',
    title: `You've already visited ${checkpointName}`,
    message: 'Go on to the next checkpoint.',
  };
}

export function describeInvalidAttempt(
  { checkpoint, fix }: VisitAttempt,
  reason: InvalidReason,
): VisitNotice {
  if (reason === 'poor_accuracy') {
    return { tone: 'warning', title: WAITING_FOR_GPS.title, message: WAITING_FOR_GPS.message };
  }
  if (reason === 'outside_radius' && fix) {
    return {
      tone: 'danger',
      title: `You're ${formatDistance(computeDistanceM(fix, checkpoint))} from ${checkpoint.name}`,
      message: `This visit doesn't count. Try again when you're within ${formatDistance(checkpoint.radiusM)}.`,
    };
  }
  return {
    tone: 'danger',
    title: "That code isn't on this route",
    message: `Scan the code at ${checkpoint.name}. If you just did, tell your admin.`,
  };
}
