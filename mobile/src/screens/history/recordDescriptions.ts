import { formatDistance } from '../../formatting/quantities';
import { formatDuration, formatTime, formatTimeRange } from '../../formatting/time';
import type { AttendanceRecord } from '../../services/records/attendance';
import type { PatrolRecord } from '../../services/records/patrols';

export const ATTENDANCE_APPEARANCES = {
  in: { title: 'Checked in', icon: 'login', tone: 'success' },
  out: { title: 'Checked out', icon: 'logout', tone: 'neutral' },
} as const;

export const PATROL_STATUS_APPEARANCES = {
  active: { label: 'In progress', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  abandoned: { label: 'Abandoned', tone: 'warning' },
} as const;

export function formatShiftDuration({ at, checkInAt }: AttendanceRecord): string {
  return formatDuration(Date.parse(at) - Date.parse(checkInAt));
}

export function describeAttendance(record: AttendanceRecord): string {
  const details = [
    formatTime(record.at),
    record.type === 'in' ? record.siteName : `${formatShiftDuration(record)} on duty`,
  ];
  if (record.isCheckOutMissing) {
    details.push('No check-out');
  }
  return details.join(' · ');
}

export function describePatrol(patrol: PatrolRecord): string {
  const details = [
    patrol.endedAt ? formatTimeRange(patrol.at, patrol.endedAt) : formatTime(patrol.at),
  ];
  if (patrol.checkpointCount > 0) {
    details.push(`${patrol.visitedCount} of ${patrol.checkpointCount}`);
  }
  if (patrol.status !== 'completed') {
    details.push(PATROL_STATUS_APPEARANCES[patrol.status].label);
  } else if (patrol.distanceM !== null) {
    details.push(formatDistance(patrol.distanceM));
  }
  return details.join(' · ');
}
