import type { ShiftSummary, Snapshot, SnapshotAssignment } from '@beatline/api-client';
import { addDays } from 'date-fns/addDays';
import { isAfter } from 'date-fns/isAfter';

import type { LocalNotification, ScheduledNotification } from '../../device/notifications';
import { formatCount } from '../../formatting/quantities';
import { formatDateTime, formatTime } from '../../formatting/time';
import type { Assignment, DutyState } from '../../stores/dutyStore';
import { SHIFT_END_WARNING_MS } from '../duty/DutyService';

/** Assignments beyond this horizon enter the 14-day snapshot merely because time passes. */
const SCHEDULE_HORIZON_DAYS = 12;

export function buildShiftEndedNotification(shift: ShiftSummary): ScheduledNotification {
  return {
    id: `shift-ended-${shift.id}`,
    title: 'Your shift ended without a check-out',
    body: 'Location sharing has stopped. If you are still working, check out when you finish.',
    timestampMs: Date.parse(shift.autoEndAt),
  };
}

function buildShiftEndWarning(shift: ShiftSummary): ScheduledNotification {
  return {
    id: `shift-end-warning-${shift.id}`,
    title: 'Your shift ends in 30 minutes',
    body: `Check out before ${formatTime(shift.autoEndAt)} so that your hours count.`,
    timestampMs: Date.parse(shift.autoEndAt) - SHIFT_END_WARNING_MS,
  };
}

function buildWindowNotification({
  id,
  route,
  startsAt,
  endsAt,
}: Assignment): ScheduledNotification {
  return {
    id: `assignment-window-${id}`,
    title: `Round due: ${route.name}`,
    body: `Start by ${formatTime(endsAt)} · ${formatCount(route.checkpointIds.length, 'checkpoint')}`,
    timestampMs: Date.parse(startsAt),
  };
}

export function buildSchedule({ shift, assignments }: DutyState): ScheduledNotification[] {
  return [
    ...(shift ? [buildShiftEndWarning(shift), buildShiftEndedNotification(shift)] : []),
    ...assignments
      .filter(assignment => assignment.status === 'pending')
      .map(buildWindowNotification),
  ];
}

function selectAdded<Entry extends { id: string }>(previous: Entry[], current: Entry[]): Entry[] {
  const previousIds = new Set(previous.map(entry => entry.id));
  return current.filter(entry => !previousIds.has(entry.id));
}

function isScheduleContinuation(assignment: SnapshotAssignment, previous: Snapshot): boolean {
  return (
    isAfter(assignment.startsAt, addDays(previous.snapshotAt, SCHEDULE_HORIZON_DAYS)) &&
    previous.routes.some(route => route.id === assignment.routeId)
  );
}

function buildAssignmentNotifications(previous: Snapshot, current: Snapshot): LocalNotification[] {
  const assignments = selectAdded(previous.assignments, current.assignments).filter(
    assignment => assignment.status === 'pending' && !isScheduleContinuation(assignment, previous),
  );
  const [first] = assignments;
  const route = current.routes.find(candidate => candidate.id === first?.routeId);
  if (!first || !route) {
    return [];
  }
  const title =
    assignments.length === 1
      ? 'New round assigned'
      : `${formatCount(assignments.length, 'new round')} assigned`;
  return [
    {
      id: `assignment-added-${first.id}`,
      title,
      body: `${route.name} · ${formatDateTime(first.startsAt)}`,
    },
  ];
}

/** Announces what `current` assigns to the user that `previous` did not. */
export function buildChangeNotifications(
  previous: Snapshot,
  current: Snapshot,
): LocalNotification[] {
  const issueNotifications = selectAdded(previous.assignedIssues, current.assignedIssues)
    .filter(issue => issue.status === 'assigned')
    .map(issue => ({
      id: `issue-assigned-${issue.id}`,
      title: 'Issue assigned to you',
      body: issue.title,
    }));
  return [...buildAssignmentNotifications(previous, current), ...issueNotifications];
}
