import { getLocalDate } from '../format';
import { useTimeZone } from '../session';
import { useNow } from './use-now';

/** Today's YYYY-MM-DD date in the company's time zone. */
export function useToday(): string {
  return getLocalDate(useNow(), useTimeZone());
}
