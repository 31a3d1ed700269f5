import { addDays, differenceInCalendarDays, format, isValid, parseISO } from 'date-fns';

import { formatLocalDate } from './format';

/** Inclusive YYYY-MM-DD dates in the company's time zone. */
export type DateRange = { from: string; to: string };

const MAX_RANGE_DAYS = 366;

export const DATE_PRESETS = [
  { id: 'today', label: 'Today' },
  { id: 'yesterday', label: 'Yesterday' },
  { id: 'last7Days', label: 'Last 7 days' },
  { id: 'last14Days', label: 'Last 14 days' },
  { id: 'last30Days', label: 'Last 30 days' },
  { id: 'thisMonth', label: 'This month' },
  { id: 'lastMonth', label: 'Last month' },
] as const;

export type DatePreset = (typeof DATE_PRESETS)[number]['id'];

export function isLocalDate(text: string): boolean {
  return /^2\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return format(addDays(parseISO(localDate), dayCount), 'yyyy-MM-dd');
}

function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

function getMonthToDate(localDate: string): DateRange {
  return { from: formatLocalDate(localDate, 'yyyy-MM-01'), to: localDate };
}

export function getPresetRange(preset: DatePreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addLocalDays(today, -1), to: addLocalDays(today, -1) };
    case 'last7Days':
      return { from: addLocalDays(today, -6), to: today };
    case 'last14Days':
      return { from: addLocalDays(today, -13), to: today };
    case 'last30Days':
      return { from: addLocalDays(today, -29), to: today };
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addLocalDays(getMonthToDate(today).from, -1));
  }
}

export function getRangeError(range: DateRange): string | undefined {
  if (!isLocalDate(range.from) || !isLocalDate(range.to)) {
    return 'Enter both dates.';
  }
  if (range.to < range.from) {
    return "The last day can't be before the first.";
  }
  return countDays(range) > MAX_RANGE_DAYS ? `Choose ${MAX_RANGE_DAYS} days or fewer.` : undefined;
}

/** Format a range without repeating a shared month or year: "1 – 14 Jan 2027". */
export function formatDateRange({ from, to }: DateRange): string {
  const isPartEqual = (pattern: string): boolean =>
    formatLocalDate(from, pattern) === formatLocalDate(to, pattern);
  if (from === to) {
    return formatLocalDate(to);
  }
  if (!isPartEqual('yyyy')) {
    return `${formatLocalDate(from)} – ${formatLocalDate(to)}`;
  }
  return `${formatLocalDate(from, isPartEqual('MM') ? 'd' : 'd MMM')} – ${formatLocalDate(to)}`;
}
