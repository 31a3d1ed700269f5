import type { AssignmentGroup, WeekAssignment } from '@beatline/api-client';

import { formatTime } from '@/lib/format';

/** Return a key that is unique among one user's groups. */
export function getGroupKey(group: AssignmentGroup): string {
  return `${group.occurrenceDate}/${group.routeId}/${group.scheduleId}`;
}

/** Format consecutive windows as one span ("19:00 – 07:00"), and others by their start times. */
export function formatWindows(assignments: WeekAssignment[], timeZone: string): string {
  const startTimes = assignments.map(({ startsAt }) => formatTime(startsAt, timeZone));
  const endTimes = assignments.map(({ endsAt }) => formatTime(endsAt, timeZone));
  const areConsecutive = startTimes.slice(1).every((time, index) => time === endTimes[index]);
  return areConsecutive ? `${startTimes.at(0)} – ${endTimes.at(-1)}` : startTimes.join(', ');
}
