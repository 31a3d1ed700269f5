import assert from 'node:assert';

/** At most 5 hours apart, and without daylight saving time. */
const CANDIDATE_TIMEZONES = [
  'Pacific/Honolulu',
  'America/Bogota',
  'Atlantic/Reykjavik',
  'Asia/Dubai',
  'Asia/Singapore',
  'Pacific/Tarawa',
];

function findMiddayTimezone(): string {
  const timeZone = CANDIDATE_TIMEZONES.find(candidate => {
    const time = new Date().toLocaleTimeString('en-GB', { timeZone: candidate });
    return time >= '10:00' && time < '15:00';
  });
  assert(timeZone, 'No zone in CANDIDATE_TIMEZONES has a local time between 10:00 and 15:00');
  return timeZone;
}

// Workers inherit the choice of the main process.
process.env.E2E_TIMEZONE ??= findMiddayTimezone();

/** A zone in which it is about midday, so that no test crosses midnight or a clock change. */
export const COMPANY_TIMEZONE = process.env.E2E_TIMEZONE;

/** Returns the instant `minutes` from now; a negative value is in the past. */
export function addMinutesToNow(minutes: number): Date {
  return new Date(Date.now() + minutes * 60_000);
}

/** Returns `YYYY-MM-DD` in the company's time zone. */
export function formatLocalDate(instant: Date): string {
  return instant.toLocaleDateString('sv-SE', { timeZone: COMPANY_TIMEZONE });
}

/** Returns `HH:mm` in the company's time zone. */
export function formatLocalTime(instant: Date): string {
  return instant.toLocaleTimeString('en-GB', { timeZone: COMPANY_TIMEZONE, timeStyle: 'short' });
}

/** Returns the instant of `localTime`, which is `YYYY-MM-DDTHH:mm` in the company's time zone. */
export function parseLocalTime(localTime: string): Date {
  const utcInstant = new Date(`${localTime}Z`);
  const shiftedMs = Date.parse(`${formatLocalDate(utcInstant)}T${formatLocalTime(utcInstant)}Z`);
  const offsetMs = shiftedMs - utcInstant.getTime();
  return new Date(utcInstant.getTime() - offsetMs);
}
