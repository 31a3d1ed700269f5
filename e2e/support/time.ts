export const COMPANY_TIMEZONE = 'Europe/London';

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
