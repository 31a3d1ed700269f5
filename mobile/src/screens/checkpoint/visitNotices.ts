import { WAITING_FOR_GPS } from '../../components/capture/LocationSummary';
import { formatDistance } from '../../formatting/quantities';
import type { VisitAttempt } from '../../services/captures/visits';
import { computeDistanceM } from '../../services/rules/positions';
import { findInvalidReason } from '../../services/rules/visits';

export interface VisitNotice {
  tone: 'warning' | 'danger';
  title: string;
  message: string;
}

/** Returns why `attempt` does not count, or null if it lacks at most its selfie. */
export function describeFailedAttempt(attempt: VisitAttempt): VisitNotice | null {
  const { checkpoint, fix } = attempt;
  if (checkpoint.visit) {
    return {
      tone: 'warning',
      title: `You've already visited ${checkpoint.name}`,
      message: 'Go on to the next checkpoint.',
    };
  }
  const reason = findInvalidReason(checkpoint, { ...attempt, hasSelfie: true });
  if (reason === null) {
    return null;
  }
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
