import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';

/** An ISO 8601 string, or milliseconds since the Unix epoch. Shown in the device's time zone. */
type Instant = string | number;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

export function formatTimeWithSeconds(instant: Instant): string {
  return format(instant, 'HH:mm:ss');
}

export function formatTimeRange(start: Instant, end: Instant): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

export function formatDate(instant: Instant): string {
  return format(instant, isThisYear(instant) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function formatRelativeDate(instant: Instant): string {
  if (isToday(instant)) {
    return 'Today';
  }
  if (isYesterday(instant)) {
    return 'Yesterday';
  }
  return isTomorrow(instant) ? 'Tomorrow' : formatDate(instant);
}

/** Returns "Today, 09:41". */
export function formatFullDateTime(instant: Instant): string {
  return `${formatRelativeDate(instant)}, ${formatTime(instant)}`;
}

/** Returns "09:41" for today, and otherwise "Yesterday, 09:41". */
export function formatDateTime(instant: Instant): string {
  return isToday(instant) ? formatTime(instant) : formatFullDateTime(instant);
}

/** Returns "43 min" or "3 h 05 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  return hours === 0
    ? `${totalMinutes} min`
    : `${hours} h ${padToTwoDigits(totalMinutes % 60)} min`;
}

/** Returns "18:24" or "1:18:24". */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padToTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes}:${seconds}`;
}
