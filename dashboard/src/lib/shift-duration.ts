import { millisecondsToMinutes } from 'date-fns';

import { formatDuration } from './format';

/** Ignores the seconds of both times, as the timesheet does. */
export function formatShiftDuration(checkInAt: string, checkOutAt: string): string {
  return formatDuration(
    millisecondsToMinutes(Date.parse(checkOutAt)) - millisecondsToMinutes(Date.parse(checkInAt)),
  );
}
