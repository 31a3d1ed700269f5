import type { AssignmentGroup, WeekAssignment } from '@beatline/api-client';

import { formatTime } from '@/lib/format';

/** Return a key that is unique among one user's groups. */
export function getGroupKey(group: AssignmentGroup): string {
  return `${group.occurrenceDate}/${group.routeId}/${group.scheduleId}`;
}

/** Format the times from the earliest start to the latest end of `assignments`. */
export function formatTimeSpan(assignments: WeekAssignment[], timeZone: string): string {
  const startMs = Math.min(...assignments.map(({ startsAt }) => Date.parse(startsAt)));
  const endMs = Math.max(...assignments.map(({ endsAt }) => Date.parse(endsAt)));
  return `${formatTime(startMs, timeZone)} – ${formatTime(endMs, timeZone)}`;
}
