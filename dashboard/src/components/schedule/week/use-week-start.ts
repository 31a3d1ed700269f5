import { getISODay, parseISO } from 'date-fns';

import { addLocalDays, isLocalDate } from '@/lib/date-range';
import { useToday } from '@/lib/hooks/use-today';
import { useUrlParam } from '@/lib/hooks/use-url-params';

export const DAYS_PER_WEEK = 7;

/** The Monday of the week that contains the URL parameter `week`, or else today. */
export function useWeekStart(): string {
  const today = useToday();
  const week = useUrlParam('week') ?? '';
  const date = isLocalDate(week) ? week : today;
  return addLocalDays(date, 1 - getISODay(parseISO(date)));
}

export function getWeekEnd(weekStart: string): string {
  return addLocalDays(weekStart, DAYS_PER_WEEK - 1);
}
