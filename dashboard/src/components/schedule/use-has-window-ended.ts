import { addLocalDays } from '@/lib/date-range';
import { formatInstant } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { useTimeZone } from '@/lib/session';

import { endsNextDay, formatLocalTime, type LocalWindow } from './recurrence';

/** Whether the `window` that starts on `date` is over in the company's time zone. */
export function useHasWindowEnded(date: string | null, window: LocalWindow): boolean {
  const localNow = formatInstant(useNow(), useTimeZone(), 'yyyy-MM-dd HH:mm');
  if (!date) {
    return false;
  }
  const endDate = addLocalDays(date, endsNextDay(window) ? 1 : 0);
  return `${endDate} ${formatLocalTime(window.windowEnd)}` <= localNow;
}
