import type { AssignmentStatus, WeekAssignment } from '@beatline/api-client';
import { Ban, CircleCheck, CircleX, Clock, Footprints, type LucideIcon } from 'lucide-react';

import type { Tone } from '@/components/ui/tones';

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  /** Classes of one assignment's segment in a status bar. */
  segmentClasses: string;
}

export const STATUS_APPEARANCES: Record<AssignmentStatus, StatusAppearance> = {
  pending: {
    label: 'Upcoming',
    tone: 'neutral',
    icon: Clock,
    segmentClasses: 'bg-border-strong/55',
  },
  inProgress: {
    label: 'In progress',
    tone: 'info',
    icon: Footprints,
    segmentClasses: 'bg-blue-500',
  },
  done: { label: 'Done', tone: 'success', icon: CircleCheck, segmentClasses: 'bg-emerald-500' },
  missed: { label: 'Missed', tone: 'danger', icon: CircleX, segmentClasses: 'h-2.5 bg-red-500' },
  cancelled: {
    label: 'Cancelled',
    tone: 'neutral',
    icon: Ban,
    segmentClasses: 'h-0.5 bg-border-strong',
  },
};

type StatusFields = Pick<WeekAssignment, 'status' | 'cancellationReason'>;

export function getStatusLabel({ status, cancellationReason }: StatusFields): string {
  const isReassigned = status === 'cancelled' && cancellationReason === 'reassigned';
  return isReassigned ? 'Reassigned' : STATUS_APPEARANCES[status].label;
}

/** Return the status of `assignments` that most needs attention, with a short text for it. */
export function summarizeStatuses(assignments: StatusFields[]): {
  status: AssignmentStatus;
  text: string;
} {
  const countStatus = (status: AssignmentStatus): number =>
    assignments.filter(assignment => assignment.status === status).length;
  const missedCount = countStatus('missed');
  const doneCount = countStatus('done');
  const pendingCount = countStatus('pending');

  if (missedCount > 0) {
    return { status: 'missed', text: `${missedCount} missed` };
  }
  if (countStatus('inProgress') > 0) {
    return { status: 'inProgress', text: 'In progress' };
  }
  if (pendingCount > 0) {
    return { status: 'pending', text: `${pendingCount} upcoming` };
  }
  if (doneCount > 0) {
    return { status: 'done', text: `${doneCount} done` };
  }
  const areAllReassigned = assignments.every(
    ({ cancellationReason }) => cancellationReason === 'reassigned',
  );
  return { status: 'cancelled', text: areAllReassigned ? 'Reassigned' : 'Cancelled' };
}
