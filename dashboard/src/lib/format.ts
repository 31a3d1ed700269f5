import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';

/** An ISO 8601 instant, or milliseconds since the epoch. */
export type Instant = string | number;

const LOCALE = 'en-GB';

/** Shown in place of a missing value. */
export const NO_VALUE = '–';

export function formatInstant(instant: Instant, timeZone: string, pattern: string): string {
  return format(new Date(instant), pattern, { in: tz(timeZone) });
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'HH:mm');
}

export function formatTimeWithSeconds(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'HH:mm:ss');
}

export function formatLongDate(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'EEEE d MMMM yyyy');
}

export function formatDate(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'd MMM yyyy');
}

export function formatDateTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'd MMM yyyy, HH:mm');
}

/** Return the calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, 'yyyy-MM-dd');
}

/** Format the time, and the day too unless it is that of `reference`: "09:39" or "8 Jan, 23:10". */
export function formatShortDateTime(
  instant: Instant,
  timeZone: string,
  reference: Instant,
): string {
  const isSameDay = getLocalDate(instant, timeZone) === getLocalDate(reference, timeZone);
  return formatInstant(instant, timeZone, isSameDay ? 'HH:mm' : 'd MMM, HH:mm');
}

/** Format a YYYY-MM-DD date, which has no time zone. */
export function formatLocalDate(localDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(localDate), pattern);
}

export function formatDuration(durationMinutes: number): string {
  const roundedMinutes = Math.max(0, Math.round(durationMinutes));
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

export function formatElapsed(start: Instant, end: Instant): string {
  return formatDuration((new Date(end).getTime() - new Date(start).getTime()) / 60_000);
}

export function formatAge(ageMs: number): string {
  const seconds = Math.max(0, Math.floor(ageMs / 1000));
  return seconds < 60 ? `${seconds} s` : formatDuration(Math.floor(seconds / 60));
}

export function formatNumber(value: number, fractionDigits = 0): string {
  return value.toLocaleString(LOCALE, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceM: number): string {
  return Math.round(distanceM) < 1000
    ? `${formatNumber(distanceM)} m`
    : `${formatNumber(distanceM / 1000, 1)} km`;
}

export function formatAccuracy(accuracyM: number): string {
  return `±${Math.round(accuracyM)} m`;
}

export function formatTimeZoneId(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function getInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word).at(0));
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}

export function formatOptionalDuration(durationMinutes: number | null): string {
  return durationMinutes === null ? NO_VALUE : formatDuration(durationMinutes);
}
